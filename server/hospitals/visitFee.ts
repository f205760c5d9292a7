import {holdEnded, requirePayable} from '../../domain/hospitals/rules';
import {visitFeeWording} from '../../domain/hospitals/visitFee';
import {requireFound} from '../../domain/errors';
import type {Services} from '../services';
import type {Db} from '../db/connect';
import type {Payments} from '../payments';
import type {Payable} from '../payments/payable';
import {appointmentDetails} from './appointments';
import type {HospitalUpdates} from './hospitalUpdates';
import {bookerOf, NOTIFICATIONS} from './notices';

const hold = (trx: Db, id: string) =>
  trx('appointments').where({id, status: 'pending_payment'});

/** How a hold is paid for and becomes a booking. */
export const visitFee = (
  {db, clock, notifier}: Services,
  payments: Payments,
  hospitalUpdates: HospitalUpdates,
): Payable => ({
  async getQuote(resident, {refId}) {
    const row = requireFound(
      await appointmentDetails(db)
        .where({id: refId, user_id: resident.id})
        .first(),
    );
    requirePayable(row.status, row.hold_expires_at, clock.now());
    return {
      ...visitFeeWording(row.hospital.name, row.patient_name, row.date),
      amountFen: row.fee_fen,
      subjectKey: row.id,
      payBy: row.hold_expires_at,
      async onCreated(trx, paymentId) {
        if (!(await hold(trx, row.id).update({payment_id: paymentId}))) {
          throw holdEnded();
        }
      },
    };
  },

  async onPaid(trx, payment) {
    const row: {id: string; user_id: string; payment_id: string} | undefined =
      await hold(trx, payment.ref_id)
        .where('hold_expires_at', '>=', payment.paid_at)
        .forNoKeyUpdate()
        .first('id', 'user_id', 'payment_id');
    if (!row) {
      return 'rejected';
    }
    await hold(trx, row.id).update({status: 'booked', payment_id: payment.id});
    if (row.payment_id !== payment.id) {
      // One that the bank had called failed went through after another was opened.
      await payments.release(trx, row.payment_id);
    }
    await hospitalUpdates.enqueue(trx, row.id);
    await notifier.notify(trx, NOTIFICATIONS.booked, bookerOf(row));
    return 'accepted';
  },
});
