import type {PersonalDataHandler} from '../privacy/privacy';
import type {BillAccounts} from './accounts';
import {queryBillPayments} from './rows';

/** Both tables cascade from `users`, so there is no `erase`. */
export const createBillDataHandler = (
  accounts: BillAccounts,
): PersonalDataHandler => ({
  export: async ({id}) => ({billAccounts: await accounts.listAccounts(id)}),

  async findDeletionBlocker(trx, {id}) {
    const pendingCredit = await queryBillPayments(trx)
      .where({user_id: id, credit_status: 'pending'})
      .first('payment_id');
    return (
      pendingCredit && {
        en: 'A bill payment hasn’t been credited yet.',
        zh: '有一笔缴费尚未到账。',
      }
    );
  },
});
