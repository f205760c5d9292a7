import {defineRoute} from './route';

export const EMAIL_RECEIPTS = defineRoute('EmailReceipts', 'verified');
export const CONFIRM_EMAIL = defineRoute('ConfirmEmail', 'verified');
