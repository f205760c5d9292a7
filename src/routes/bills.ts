import {defineRoute} from './route';

export const BILLS = defineRoute('Bills', 'verified');
export const BILL = defineRoute<{type: 'water' | 'gas' | 'cable' | 'mobile'}>(
  'Bill',
  'verified',
);
export const BILL_ACCOUNTS = defineRoute('BillAccounts', 'verified');
