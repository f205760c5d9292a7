import {formatAccountNumber} from '../../../domain/bills/accountNumber';
import type {BillAccount} from '../../../domain/bills/schemas';

export const getAccountName = ({type, accountNo, label}: BillAccount) =>
  label || formatAccountNumber(type, accountNo);
