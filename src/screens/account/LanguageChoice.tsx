import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import Choices from '../../components/Choices';
import {useLanguage} from '../../language/useLanguage';
import {preferencesChanged} from '../../shared/redux/preferences';

// The labels are not translated, so that a user can find their language from the other one.
const LANGUAGE_OPTIONS = [
  {value: 'zh', label: '简体中文'},
  {value: 'en', label: 'English'},
] as const;

const LanguageChoice = () => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  return (
    <Choices
      label={t('account.profile.language')}
      options={LANGUAGE_OPTIONS}
      value={useLanguage()}
      onChange={language => dispatch(preferencesChanged({language}))}
    />
  );
};

export default LanguageChoice;
