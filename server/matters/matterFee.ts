import {FEE_DUE_STATUSES} from '../../domain/matters/applicationRecord';
import {getFeeQuote, requireUnpaidFee} from '../../domain/matters/rules';
import type {Payments} from '../payments';
import type {Payable} from '../payments/payable';
import type {Services} from '../services';
import type {PortalJobs} from './portalJobs';
import type {ApplicationRepository} from './repository';

export const createMatterFeePayable = (
  {db}: Services,
  repository: ApplicationRepository,
  portalJobs: PortalJobs,
  payments: Payments,
): Payable => ({
  async getQuote(resident, {refId}) {
    const key = {id: refId, user_id: resident.id};
    return {
      ...getFeeQuote(await repository.getRecord(db, key)),
      async onCreated(trx, paymentId) {
        requireUnpaidFee(await repository.lockRecord(trx, key));
        await trx('applications').where(key).update({payment_id: paymentId});
      },
    };
  },

  async onPaid(trx, payment) {
    const id = payment.ref_id;
    const row: {payment_id: string} | undefined = await trx('applications')
      .where({id, fee_unpaid: true})
      .whereIn('status', FEE_DUE_STATUSES)
      .forNoKeyUpdate()
      .first('payment_id');
    if (!row) {
      return 'rejected';
    }
    await trx('applications').where({id}).update({
      payment_id: payment.id,
      fee_unpaid: false,
      fee_report_pending: true,
    });
    if (row.payment_id !== payment.id) {
      // A payment that the bank reported as failed succeeded after a newer one was opened.
      await payments.release(trx, row.payment_id);
    }
    await portalJobs.delivery.enqueue(trx, id);
    return 'accepted';
  },
});
