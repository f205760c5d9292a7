import {useTranslation} from 'react-i18next';
import AppText from '../../components/AppText';

const LOW_COUNT = 3;

const RemainingCount = ({count}: {count: number}) => {
  const {t} = useTranslation();
  return (
    <AppText kind="caption" color={count > LOW_COUNT ? 'secondary' : 'warning'}>
      {count > 0
        ? t('hospitals.slots.left', {count})
        : t('hospitals.slots.full')}
    </AppText>
  );
};

export default RemainingCount;
