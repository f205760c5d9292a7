import {useTranslation} from 'react-i18next';
import type {RecentPayment} from '../../../domain/bills/schemas';
import {formatMoney} from '../../../domain/money';
import Banner from '../../components/Banner';
import {useDateFormat} from '../../language/useLanguage';
import {RECEIPT} from '../../routes/payments';
import {useRouter} from '../../routes/useRouter';

/** Guards against paying twice by mistake, which the server cannot detect for top-ups. */
const RecentPaymentBanner = ({payment}: {payment: RecentPayment}) => {
  const {id, paidAt} = payment;
  const {t} = useTranslation();
  const formatDate = useDateFormat();
  const router = useRouter();
  const amount = formatMoney(payment.amountFen);
  return (
    <Banner
      tone={paidAt ? 'good' : 'info'}
      text={
        paidAt
          ? t('bills.paidRecently', {
              amount,
              time: formatDate(paidAt, 'moment'),
            })
          : t('bills.paymentInProgress', {amount})
      }
      action={{
        label: t(paidAt ? 'bills.viewReceipt' : 'bills.viewPayment'),
        onPress: () => router.open(RECEIPT, {id}),
      }}
    />
  );
};

export default RecentPaymentBanner;
