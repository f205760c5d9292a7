import {canCancel, tooLateToCancel} from '../../domain/hospitals/rules';
import {createNotFoundError, requireFound} from '../../domain/errors';
import {toRegionalDate} from '../../domain/time';
import type {VerifiedResident} from '../account/sessions';
import type {Services} from '../services';
import type {Db} from '../db/connect';
import {prepareStatement} from '../db/statements';
import type {Payments} from '../payments';
import {appointmentDetails, type AppointmentRow} from './appointments';
import type {HospitalUpdates} from './hospitalUpdates';
import {bookerOf, NOTIFICATIONS} from './notices';
import {addStrikes, givePlacesBack} from './places';

type Row = Pick<
  AppointmentRow,
  'id' | 'user_id' | 'slot_id' | 'status' | 'date' | 'payment_id'
>;

const EXPIRY_BATCH = 1000;

// A hold with a payment in progress waits until the bank has said whether it took the money.
const expireBatch = prepareStatement<Row, {now: Date}>(`
  update appointments set status = 'expired', seat = null
  where id = any (array(
    select id from appointments
    where status = 'pending_payment' and hold_expires_at <= :now
      and not exists (select from payments where id = payment_id and status = 'created')
    order by hold_expires_at limit ${EXPIRY_BATCH} for no key update skip locked))
  returning id, user_id, slot_id`);

const locked = async (trx: Db, id: string): Promise<Row> =>
  requireFound(await trx('appointments').where({id}).forNoKeyUpdate().first());

/** The ways an appointment ends: cancelled, lapsed, or reported by the hospital. */
export const createEndings = (
  {db, clock, notifier}: Services,
  payments: Payments,
  hospitalUpdates: HospitalUpdates,
) => ({
  cancel: (id: string, by: VerifiedResident) =>
    db.transaction(async trx => {
      const row = await locked(trx, id);
      if (row.status === 'cancelled' || row.status === 'expired') {
        return;
      }
      if (!canCancel(row.status, row.date, clock.now())) {
        throw tooLateToCancel();
      }
      await trx('appointments')
        .where({id})
        .update({status: 'cancelled', seat: null});
      if (row.payment_id) {
        await payments.release(trx, row.payment_id);
      }
      if (row.status === 'booked') {
        await hospitalUpdates.enqueue(trx, row.id);
      }
      if (row.user_id !== by.id) {
        await notifier.notify(
          trx,
          NOTIFICATIONS.cancelledByPatient,
          bookerOf(row),
        );
      }
      await givePlacesBack(trx, {slotIds: [row.slot_id]});
    }),

  async expireHolds() {
    let expired: Row[];
    do {
      expired = await db.transaction(async trx => {
        const now = clock.now();
        const rows = await expireBatch(trx, {now});
        if (rows.length > 0) {
          await notifier.notify(
            trx,
            NOTIFICATIONS.expired,
            ...rows.map(bookerOf),
          );
          await addStrikes(trx, {
            userIds: rows.map(row => row.user_id),
            date: toRegionalDate(now),
            lapses: 1,
            refusals: 0,
          });
          await givePlacesBack(trx, {slotIds: rows.map(row => row.slot_id)});
        }
        return rows;
      });
    } while (expired.length === EXPIRY_BATCH);
  },

  reportVisit: (
    hospitalId: string,
    id: string,
    outcome: 'attended' | 'missed',
  ) =>
    db.transaction(async trx => {
      if (
        !(await appointmentDetails(trx)
          .where({id, hospital_id: hospitalId})
          .first())
      ) {
        throw createNotFoundError();
      }
      const row = await locked(trx, id);
      if (row.status === 'booked') {
        await trx('appointments')
          .where({id})
          .update({status: outcome, seat: null});
        await notifier.notify(trx, NOTIFICATIONS[outcome], bookerOf(row));
      }
    }),
});
