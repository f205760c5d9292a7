import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import QueryList from '../../components/QueryList';
import Screen from '../../components/Screen';
import type {StateCardProps} from '../../components/StateCard';
import {useDateFormat} from '../../language/useLanguage';
import {usePaymentHistory, type HistoryFilter} from '../../network/payments';
import {BILLS} from '../../routes/bills';
import {useRouter} from '../../routes/useRouter';
import HistoryFilters from './HistoryFilters';
import PaymentRow from './PaymentRow';

const PaymentHistoryScreen = () => {
  const {t} = useTranslation();
  const formatDate = useDateFormat();
  const router = useRouter();
  const [filter, setFilter] = useState<HistoryFilter>({});
  const history = usePaymentHistory(filter);
  const isFiltered = Boolean(filter.purpose ?? filter.status);

  const emptyState: StateCardProps = isFiltered
    ? {
        icon: 'filter-variant',
        title: t('payments.history.noMatches'),
        action: {
          label: t('payments.history.clearFilters'),
          onPress: () => setFilter({}),
        },
      }
    : {
        icon: 'receipt-text-outline',
        title: t('payments.history.empty'),
        text: t('payments.history.emptyHelp'),
        action: {
          label: t('payments.history.payBill'),
          onPress: () => router.backTo(BILLS),
        },
      };

  return (
    <Screen title={t('payments.history.title')}>
      <QueryList
        query={history}
        items={history.data}
        header={
          (isFiltered || Boolean(history.data?.length)) && (
            <HistoryFilters filter={filter} onChange={setFilter} />
          )
        }
        getSection={({createdAt}) => ({title: formatDate(createdAt, 'month')})}
        empty={emptyState}>
        {payment => <PaymentRow payment={payment} />}
      </QueryList>
    </Screen>
  );
};

export default PaymentHistoryScreen;
