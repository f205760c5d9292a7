import {requireFound} from '../../domain/errors';
import {createHoldEndedError} from '../../domain/hospitals/errors';
import {requirePayable} from '../../domain/hospitals/rules';
import {describeVisitFee} from '../../domain/hospitals/visitFee';
import type {Db} from '../db/connect';
import type {Payments} from '../payments';
import type {Payable} from '../payments/payable';
import {queryPayments} from '../payments/rows';
import type {Services} from '../services';
import {queryAppointmentDetails} from './appointments';
import type {HospitalSync} from './hospitalSync';
import {NOTIFICATIONS, toAppointmentRecipient} from './notifications';

const queryHold = (trx: Db, id: string) =>
  trx('appointments').where({id, status: 'pending_payment'});

/** The receipt names the visit's date, so a reschedule must update it. */
export const updateReceipt = async (trx: Db, appointmentId: string) => {
  const row = requireFound(
    await queryAppointmentDetails(trx).where({id: appointmentId}).first(),
  );
  if (row.payment_id) {
    await queryPayments(trx)
      .where({id: row.payment_id})
      .update(describeVisitFee(row.hospital.name, row.patient_name, row.date));
  }
};

/** Quotes a hold's fee, and turns the hold into a booking when it is paid in time. */
export const createVisitFeePayable = (
  {db, clock, notifier}: Services,
  payments: Payments,
  hospitalSync: HospitalSync,
): Payable => ({
  async getQuote(resident, {refId}) {
    const row = requireFound(
      await queryAppointmentDetails(db)
        .where({id: refId, user_id: resident.id})
        .first(),
    );
    requirePayable(row.status, row.hold_expires_at, clock.now());
    return {
      ...describeVisitFee(row.hospital.name, row.patient_name, row.date),
      amountFen: row.fee_fen,
      subjectKey: row.id,
      payBy: row.hold_expires_at,
      async onCreated(trx, paymentId) {
        const rowCount = await queryHold(trx, row.id).update({
          payment_id: paymentId,
        });
        if (rowCount === 0) {
          throw createHoldEndedError();
        }
      },
    };
  },

  async onPaid(trx, payment) {
    const row: {id: string; user_id: string; payment_id: string} | undefined =
      await queryHold(trx, payment.ref_id)
        .where('hold_expires_at', '>=', payment.paid_at)
        .forNoKeyUpdate()
        .first('id', 'user_id', 'payment_id');
    if (!row) {
      return 'rejected';
    }
    await queryHold(trx, row.id).update({
      status: 'booked',
      payment_id: payment.id,
    });
    if (row.payment_id !== payment.id) {
      // The bank reported `payment` as failed, then completed it after a second one was opened.
      await payments.release(trx, row.payment_id);
    }
    await hospitalSync.enqueue(trx, row.id);
    await notifier.notify(
      trx,
      NOTIFICATIONS.booked,
      toAppointmentRecipient(row),
    );
    return 'accepted';
  },
});
