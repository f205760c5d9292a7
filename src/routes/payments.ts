import {defineRoute} from './route';

export const PAYMENT_HISTORY = defineRoute('PaymentHistory', 'verified');
export const RECEIPT = defineRoute<{id: string}>('Receipt', 'verified');
