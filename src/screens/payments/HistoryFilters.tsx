import {useTranslation} from 'react-i18next';
import {paymentPurpose, paymentStatus} from '../../../domain/payments/schemas';
import FilterButton from '../../components/FilterButton';
import SegmentedControl from '../../components/SegmentedControl';
import type {HistoryFilter} from '../../network/payments';

interface Props {
  filter: HistoryFilter;
  onChange(filter: HistoryFilter): void;
}

const HistoryFilters = ({filter, onChange}: Props) => {
  const {t} = useTranslation();

  return (
    <>
      <SegmentedControl
        label={t('payments.history.purposeFilter')}
        values={[undefined, ...paymentPurpose.options]}
        selectedValue={filter.purpose}
        getLabel={purpose =>
          t(purpose ? `payments.history.purpose.${purpose}` : 'common.all')
        }
        onChange={purpose => onChange({...filter, purpose})}
      />
      <FilterButton
        icon="filter-variant"
        label={t('payments.history.statusFilter')}
        unsetLabel={t('payments.history.anyStatus')}
        options={paymentStatus.options.map(value => ({
          value,
          label: t(`payments.status.${value}`),
        }))}
        value={filter.status}
        onChange={status => onChange({...filter, status})}
      />
    </>
  );
};

export default HistoryFilters;
