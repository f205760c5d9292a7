import {useTranslation} from 'react-i18next';
import {formatMoney} from '../../../domain/money';
import Button from '../../components/Button';
import {ErrorBanner} from '../../components/errorStates';
import {useStartPayment} from '../../components/payment/useStartPayment';
import {getClientError} from '../../network/apiError';

const STALE_BILL_CODES = ['amount_changed', 'no_balance_due', 'already_paid'];

interface Props {
  accountId: string;
  /** Zero or undefined disables the button. */
  amountFen: number | undefined;
  disabledLabel: string;
  inProgressPaymentId: string | undefined;
  onBillStale(): void;
}

const PayBillButton = ({
  accountId,
  amountFen,
  disabledLabel,
  inProgressPaymentId,
  onBillStale,
}: Props) => {
  const {t} = useTranslation();
  const {start, error, isPending} = useStartPayment(startError => {
    if (STALE_BILL_CODES.includes(getClientError(startError)?.code ?? '')) {
      onBillStale();
    }
  });
  const payBill = () =>
    start({
      purpose: 'bill',
      refId: accountId,
      amountFen,
      resumeId: inProgressPaymentId,
    });

  return amountFen ? (
    <>
      <ErrorBanner error={error} onRetry={payBill} />
      <Button
        label={t('payments.pay', {amount: formatMoney(amountFen)})}
        busy={isPending}
        onPress={payBill}
      />
    </>
  ) : (
    <Button disabled label={disabledLabel} onPress={payBill} />
  );
};

export default PayBillButton;
