import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  paymentPurpose,
  paymentStatus,
  type PaymentStatus,
} from '../../../domain/payments/schemas';
import Button from '../../components/Button';
import Choices from '../../components/Choices';
import Dialog from '../../components/Dialog';
import type {HistoryFilter} from '../../network/payments';

interface Props {
  filter: HistoryFilter;
  onChange(filter: HistoryFilter): void;
}

const HistoryFilters = ({filter, onChange}: Props) => {
  const {t} = useTranslation();
  const [isStatusDialogOpen, setIsStatusDialogOpen] = useState(false);
  const getStatusLabel = (status?: PaymentStatus) =>
    status ? t(`payments.status.${status}`) : t('payments.history.anyStatus');

  return (
    <>
      <Choices
        label={t('payments.history.purposeFilter')}
        options={[undefined, ...paymentPurpose.options].map(value => ({
          value,
          label: value
            ? t(`payments.history.purpose.${value}`)
            : t('common.all'),
        }))}
        value={filter.purpose}
        onChange={purpose => onChange({...filter, purpose})}
      />
      <Button
        kind="plain"
        icon="filter-variant"
        label={t('payments.history.changeStatusFilter', {
          status: getStatusLabel(filter.status),
        })}
        onPress={() => setIsStatusDialogOpen(true)}
      />
      {isStatusDialogOpen && (
        <Dialog
          title={t('payments.history.statusFilter')}
          onClose={() => setIsStatusDialogOpen(false)}>
          <Choices
            label={t('payments.history.statusFilter')}
            options={[undefined, ...paymentStatus.options].map(value => ({
              value,
              label: getStatusLabel(value),
            }))}
            value={filter.status}
            onChange={status => {
              setIsStatusDialogOpen(false);
              onChange({...filter, status});
            }}
          />
        </Dialog>
      )}
    </>
  );
};

export default HistoryFilters;
