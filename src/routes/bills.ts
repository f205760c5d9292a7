import type {BillType} from '../../domain/bills/schemas';
import {defineRoute} from './route';

export const BILLS = defineRoute('Bills', 'verified');
/** Without `accountNo`, the first saved account of that type is selected. */
export const BILL = defineRoute<{type: BillType; accountNo?: string}>(
  'Bill',
  'verified',
);
export const BILL_ACCOUNTS = defineRoute('BillAccounts', 'verified');
