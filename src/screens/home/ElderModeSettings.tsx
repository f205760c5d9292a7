import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import ToggleRow from '../../components/ToggleRow';
import {preferencesChanged} from '../../shared/redux/preferences';
import {useTheme} from '../../styles/ThemeProvider';

const ElderModeSettings = () => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const theme = useTheme();
  return (
    <ToggleRow
      role="switch"
      icon="human-cane"
      label={t('home.display.elderMode')}
      caption={t('home.display.elderModeCaption')}
      checked={theme.elder}
      onChange={elder => dispatch(preferencesChanged({elder}))}
    />
  );
};

export default ElderModeSettings;
