import {useTranslation} from 'react-i18next';
import type {Slot} from '../../../domain/hospitals/schemas';
import AppText from '../../components/AppText';
import {useVisitFormatter} from './useVisitFormatter';

const LOW_COUNT = 3;

const SlotFeeAndCount = ({slot: {feeFen, remaining: count}}: {slot: Slot}) => {
  const {t} = useTranslation();
  const formatter = useVisitFormatter();
  return (
    <AppText kind="caption">
      {`${formatter.formatFee(feeFen)} · `}
      <AppText
        kind="caption"
        color={count > LOW_COUNT ? 'secondary' : 'warning'}>
        {count > 0
          ? t('hospitals.slots.left', {count})
          : t('hospitals.slots.full')}
      </AppText>
    </AppText>
  );
};

export default SlotFeeAndCount;
