import {useQueryClient} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {formatMoney} from '../../../domain/money';
import Chip from '../../components/Chip';
import Page from '../../components/Page';
import {
  QueryFallback,
  StaleDataBanner,
  usePullToRefresh,
} from '../../components/queryStates';
import Row from '../../components/Row';
import Rows from '../../components/Rows';
import Screen from '../../components/Screen';
import SectionTitle from '../../components/SectionTitle';
import {BILL_DUE_KEY, useBillAccounts, useBillDue} from '../../network/bills';
import {BILL_ACCOUNTS} from '../../routes/bills';
import {PAYMENT_HISTORY} from '../../routes/payments';
import {useRouter} from '../../routes/useRouter';
import BillAccountRow from './BillAccountRow';
import BillTypeTiles from './BillTypeTiles';

const AmountDueChip = ({accountId}: {accountId: string}) => {
  const {t} = useTranslation();
  const {data: due, error, isLoading} = useBillDue(accountId);
  if (!due || error) {
    const label = t(isLoading ? 'common.loading' : 'bills.amountUnavailable');
    return <Chip tone="secondary" label={label} />;
  }
  if (due.creditPending) {
    return <Chip tone="info" label={t('bills.awaitingCredit')} />;
  }
  return due.dueFen > 0 ? (
    <Chip
      tone="warning"
      label={t('bills.amountDueShort', {amount: formatMoney(due.dueFen)})}
    />
  ) : (
    <Chip tone="good" label={t('bills.noBalanceDue')} />
  );
};

const BillsScreen = () => {
  const {t} = useTranslation();
  const router = useRouter();
  const queryClient = useQueryClient();
  const query = useBillAccounts();
  const accounts = query.data;
  const refreshControl = usePullToRefresh({
    refetch: () =>
      Promise.all([
        query.refetch(),
        queryClient.invalidateQueries({queryKey: BILL_DUE_KEY}),
      ]),
  });

  return (
    <Screen title={t('bills.title')}>
      <StaleDataBanner query={query} />
      <Page refreshControl={refreshControl}>
        <BillTypeTiles />
        {!accounts && <QueryFallback query={query} />}
        {accounts && accounts.length > 0 && (
          <>
            <SectionTitle title={t('bills.savedAccounts')} />
            <Rows>
              {accounts.map(account => (
                <BillAccountRow key={account.id} account={account}>
                  {account.type !== 'mobile' && (
                    <AmountDueChip accountId={account.id} />
                  )}
                </BillAccountRow>
              ))}
            </Rows>
          </>
        )}
        <Rows>
          <Row
            icon="receipt-text-outline"
            title={t('payments.history.title')}
            caption={t('payments.history.caption')}
            onPress={() => router.open(PAYMENT_HISTORY)}
          />
          <Row
            icon="card-account-details-outline"
            title={t('bills.accounts.title')}
            caption={t(
              accounts?.length === 0
                ? 'bills.accounts.emptyHelp'
                : 'bills.accounts.caption',
            )}
            onPress={() => router.open(BILL_ACCOUNTS)}
          />
        </Rows>
      </Page>
    </Screen>
  );
};

export default BillsScreen;
