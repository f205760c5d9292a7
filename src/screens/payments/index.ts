import * as routes from '../../routes/payments';
import {defineScreen} from '../../routes/route';
import PaymentHistoryScreen from './PaymentHistoryScreen';
import PayScreen from './PayScreen';
import ReceiptScreen from './ReceiptScreen';

export const paymentScreens = [
  defineScreen(routes.PAY, PayScreen),
  defineScreen(routes.PAYMENT_HISTORY, PaymentHistoryScreen),
  defineScreen(routes.RECEIPT, ReceiptScreen),
];
