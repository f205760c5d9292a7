import {useState} from 'react';
import type {Payment} from '../../../domain/payments/schemas';
import OpenPayment from '../../components/payment/OpenPayment';
import PaymentFlow from '../../components/payment/PaymentFlow';
import {RECEIPT, type PAY} from '../../routes/payments';
import type {ScreenProps} from '../../routes/route';
import {useRouter} from '../../routes/useRouter';

const PayScreen = ({route}: ScreenProps<typeof PAY>) => {
  const {payment} = route.params;
  const router = useRouter();
  const [isRetry, setIsRetry] = useState(false);
  const showReceipt = ({id}: Payment) => router.finishAt(RECEIPT, {id});

  return isRetry ? (
    <PaymentFlow
      purpose={payment.purpose}
      refId={payment.refId}
      amountFen={payment.amountFen}
      onPaid={showReceipt}
    />
  ) : (
    <OpenPayment
      initialPayment={payment}
      onPaid={showReceipt}
      onRetry={() => setIsRetry(true)}
    />
  );
};

export default PayScreen;
