import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type LayoutChangeEvent, type ScrollView} from 'react-native';
import type {BillAccount, BillType} from '../../../domain/bills/schemas';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import {ErrorCard} from '../../components/errorStates';
import Page from '../../components/Page';
import {
  QueryFallback,
  StaleDataBanner,
  usePullToRefresh,
} from '../../components/queryStates';
import Screen from '../../components/Screen';
import {useDiscardConfirmation} from '../../components/useDiscardConfirmation';
import {getClientError} from '../../network/apiError';
import {useBillDue} from '../../network/bills';
import AccountFields from './AccountFields';
import {AmountDueCard, TopUpCard} from './BillCard';
import PayBillButton from './PayBillButton';
import RecentPaymentBanner from './RecentPaymentBanner';
import {useAccountForm} from './useAccountForm';

interface Props {
  title: string;
  type: BillType;
  savedAccounts: BillAccount[];
  initialAccountNo: string;
}

const BillForm = ({title, type, savedAccounts, initialAccountNo}: Props) => {
  const {t} = useTranslation();
  const form = useAccountForm(type, savedAccounts, initialAccountNo);
  const {selectedAccount, lookup} = form;
  const {discardDialog} = useDiscardConfirmation(form.hasUnsavedInput);
  const dueQuery = useBillDue(selectedAccount?.id);
  const refreshControl = usePullToRefresh({
    refetch: async () => selectedAccount && dueQuery.refetch(),
  });
  const [selectedTopUpFen, setSelectedTopUpFen] = useState<number>();
  const pageRef = useRef<ScrollView>(null);

  const isTopUp = type === 'mobile';
  // A cached amount is hidden once its refresh fails, because it may be out of date.
  const due = dueQuery.error ? undefined : dueQuery.data;
  const inProgressPayment = due?.recentPayment?.paidAt
    ? undefined
    : due?.recentPayment;
  const isAwaitingCredit = !isTopUp && due?.creditPending;
  const topUpFen = selectedTopUpFen ?? inProgressPayment?.amountFen;
  const amountFen = isTopUp ? topUpFen : due?.dueFen;
  const payableFen = due && !isAwaitingCredit ? amountFen : undefined;
  const hasLookupFailed =
    lookup.isError && getClientError(lookup.error)?.code !== 'unknown_account';
  const errorText = t(`bills.unavailable.${type}`);

  // With large text, the error card is below the viewport.
  const scrollToError = ({nativeEvent}: LayoutChangeEvent) =>
    pageRef.current?.scrollTo({y: nativeEvent.layout.y});

  const isSettled = !isTopUp && due?.dueFen === 0;
  const recentPaymentBanner = due?.recentPayment && (
    <RecentPaymentBanner payment={due.recentPayment} />
  );

  const footer = selectedAccount ? (
    <PayBillButton
      key={selectedAccount.id}
      accountId={selectedAccount.id}
      amountFen={payableFen}
      disabledLabel={t(
        isTopUp && due ? 'bills.chooseAmount' : 'payments.title',
      )}
      inProgressPaymentId={inProgressPayment?.id}
      onBillStale={dueQuery.refetch}
    />
  ) : (
    <Button
      label={t(isTopUp ? 'bills.checkNumber' : 'bills.checkBill')}
      busy={lookup.isPending}
      onPress={form.submit}
    />
  );

  return (
    <Screen title={title} footer={footer}>
      {due && <StaleDataBanner query={dueQuery} />}
      <Page ref={pageRef} refreshControl={refreshControl}>
        <AccountFields form={form} />
        {hasLookupFailed && (
          <View onLayout={scrollToError}>
            <ErrorCard
              error={lookup.error}
              text={errorText}
              onRetry={form.submit}
            />
          </View>
        )}
        {selectedAccount && !due && (
          <QueryFallback query={dueQuery} errorText={errorText} />
        )}
        {isAwaitingCredit && (
          <Banner tone="info" text={t('bills.creditPending')} />
        )}
        {!isSettled && recentPaymentBanner}
        {due && !isTopUp && <AmountDueCard due={due} />}
        {isSettled && recentPaymentBanner}
        {due && isTopUp && (
          <TopUpCard
            due={due}
            selectedFen={topUpFen}
            onSelect={setSelectedTopUpFen}
          />
        )}
        {payableFen ? (
          <AppText kind="caption" align="center">
            {t('bills.checkHolder')}
          </AppText>
        ) : null}
      </Page>
      {discardDialog}
    </Screen>
  );
};

export default BillForm;
