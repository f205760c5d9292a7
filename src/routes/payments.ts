import type {Payment} from '../../domain/payments/schemas';
import {defineRoute} from './route';

export const PAY = defineRoute<{payment: Payment}>('Pay', 'verified');
export const PAYMENT_HISTORY = defineRoute('PaymentHistory', 'verified');
export const RECEIPT = defineRoute<{id: string}>('Receipt', 'verified');
