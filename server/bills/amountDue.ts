import {maskBill} from '../../domain/bills/descriptions';
import type {BillDue, RecentPayment} from '../../domain/bills/schemas';
import {DAY, subtractMilliseconds} from '../../domain/time';
import type {RequestContext} from '../http/api';
import {queryPayments} from '../payments/rows';
import type {Services} from '../services';
import {getSubjectKey, type BillAccounts} from './accounts';
import {findLastAcceptedPayment, type BillAccountRow} from './rows';

export const createAmountDueHandler = (
  {db, clock}: Services,
  accounts: BillAccounts,
) => {
  const findRecentPayment = async (
    account: BillAccountRow,
  ): Promise<RecentPayment | undefined> => {
    const row = await queryPayments(db)
      .where({user_id: account.user_id, subject_key: getSubjectKey(account)})
      .whereIn('status', ['created', 'paid'])
      .where({refund_pending: false})
      .where('created_at', '>', subtractMilliseconds(clock.now(), DAY))
      .orderBy('sequence', 'desc')
      .first('id', 'amount_fen', 'paid_at');
    return (
      row && {
        id: row.id,
        amountFen: row.amount_fen,
        paidAt: row.paid_at?.toISOString(),
      }
    );
  };

  return async (
    {id}: {id: string},
    {resident, language}: RequestContext,
  ): Promise<BillDue> => {
    const account = await accounts.getRow(resident.id, id);
    const [bill, lastAccepted, recentPayment] = await Promise.all([
      accounts.fetchBill(account),
      findLastAcceptedPayment(db, account.account_hash),
      findRecentPayment(account),
    ]);
    return {
      ...maskBill(bill, language),
      creditPending: lastAccepted?.credit_status === 'pending',
      recentPayment,
      asOf: clock.now().toISOString(),
    };
  };
};
