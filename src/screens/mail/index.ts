import {CONFIRM_EMAIL, EMAIL_RECEIPTS} from '../../routes/mail';
import {defineScreen} from '../../routes/route';
import ConfirmEmailScreen from './ConfirmEmailScreen';
import EmailReceiptsScreen from './EmailReceiptsScreen';

export const mailScreens = [
  defineScreen(EMAIL_RECEIPTS, EmailReceiptsScreen),
  defineScreen(CONFIRM_EMAIL, ConfirmEmailScreen),
];
