import {requireFound} from '../../domain/errors';
import {createCancelDeadlineError} from '../../domain/hospitals/errors';
import {canCancel} from '../../domain/hospitals/rules';
import {toRegionalDate} from '../../domain/time';
import type {VerifiedResident} from '../account/sessions';
import type {Db} from '../db/connect';
import {prepareStatement} from '../db/statements';
import type {Payments} from '../payments';
import type {Services} from '../services';
import {
  ACTIVE_STATUSES,
  lockAppointment,
  queryAppointmentDetails,
  selectAffectedAccounts,
  type AppointmentRecord,
} from './appointments';
import type {Capacity} from './capacity';
import {runTransactionWithRetry} from './conflicts';
import {incrementDailyCounts} from './dailyCounts';
import type {HospitalSync} from './hospitalSync';
import {
  createStopNotifications,
  NOTIFICATIONS,
  toAppointmentRecipient,
  toWaitlistRecipient,
} from './notifications';
import type {Waitlist} from './waitlist';

const EXPIRY_BATCH_SIZE = 1000;

// A hold with an open order, declined ones included, expires only after the bank has closed it.
// With `not exists`, statistics from before a rush make PostgreSQL scan every open order for each hold.
const markHoldsExpired = prepareStatement<
  Pick<AppointmentRecord, 'id' | 'user_id' | 'slot_id'>,
  {now: Date}
>(`
  update appointments set status = 'expired', seat = null
  where id = any (array(
    select id from appointments
    where status = 'pending_payment' and hold_expires_at <= :now
      and (select status from payments where id = payment_id) is distinct from 'created'
      and (select count(*) from payments where ref_id = appointments.id and is_retryable) = 0
    order by hold_expires_at limit ${EXPIRY_BATCH_SIZE} for no key update skip locked))
  returning id, user_id, slot_id`);

interface Dependencies {
  payments: Payments;
  capacity: Capacity;
  waitlist: Waitlist;
  hospitalSync: HospitalSync;
}

/** The transitions of an appointment to a final status. */
export const createTransitions = (
  {db, clock, notifier}: Services,
  {payments, capacity, waitlist, hospitalSync}: Dependencies,
) => {
  /** `trx` must have locked `rows`. */
  const cancelAndRefund = async (
    trx: Db,
    rows: AppointmentRecord[],
    {byHospital}: {byHospital: boolean},
  ) => {
    await trx('appointments')
      .whereRaw('id = any (?)', [rows.map(({id}) => id)])
      .update({
        status: 'cancelled',
        seat: null,
        cancelled_by_hospital: byHospital,
      });
    for (const {payment_id: paymentId} of rows) {
      if (paymentId) {
        await payments.release(trx, paymentId);
      }
    }
    await hospitalSync.enqueue(
      trx,
      rows.filter(({status}) => status === 'booked').map(({id}) => id),
    );
    await capacity.releasePlaces(
      trx,
      rows.map(row => row.slot_id),
    );
  };

  /** Resolves to the number of holds expired. */
  const expireHoldBatch = () =>
    runTransactionWithRetry(db, async trx => {
      const now = clock.now();
      const rows = await markHoldsExpired(trx, {now});
      if (rows.length === 0) {
        return 0;
      }
      await notifier.notify(
        trx,
        NOTIFICATIONS.holdExpired,
        ...rows.map(toAppointmentRecipient),
      );
      await incrementDailyCounts(trx, {
        userIds: rows.map(row => row.user_id),
        date: toRegionalDate(now),
        expiredHoldCount: 1,
        limitErrorCount: 0,
      });
      await capacity.releasePlaces(
        trx,
        rows.map(row => row.slot_id),
      );
      return rows.length;
    });

  return {
    cancelAppointment: (id: string, resident: VerifiedResident) =>
      runTransactionWithRetry(db, async trx => {
        const row = await lockAppointment(trx, id);
        if (row.status === 'cancelled' || row.status === 'expired') {
          return;
        }
        if (!canCancel(row.status, row.date, clock.now())) {
          throw createCancelDeadlineError();
        }
        if (row.user_id !== resident.id) {
          await notifier.notify(
            trx,
            NOTIFICATIONS.cancelledByPatient,
            toAppointmentRecipient(row),
          );
        }
        await cancelAndRefund(trx, [row], {byHospital: false});
      }),

    async expireHolds() {
      while ((await expireHoldBatch()) === EXPIRY_BATCH_SIZE) {}
    },

    stopSlot: (slotId: string) =>
      runTransactionWithRetry(db, async trx => {
        const slot: Pick<AppointmentRecord, 'department_id' | 'date'> =
          requireFound(
            await trx('slots')
              .where({id: slotId})
              .first('department_id', 'date'),
          );
        const lockActiveAppointments = (): Promise<AppointmentRecord[]> =>
          trx('appointments')
            .where({...slot, slot_id: slotId})
            .whereIn('status', ACTIVE_STATUSES)
            .orderBy('id')
            .forNoKeyUpdate();

        await lockActiveAppointments();
        await trx('slots')
          .where({id: slotId})
          .update({stopped: true, listed: false, capacity: 0, remaining: 0});
        // The second query includes holds that were committed before the slot was locked.
        const rows = await lockActiveAppointments();
        await cancelAndRefund(trx, rows, {byHospital: true});
        const entries = await waitlist.deleteEntries(trx, query =>
          query.where({slot_id: slotId}),
        );

        const notifications = createStopNotifications(slot.date);
        const accounts = await selectAffectedAccounts(trx, {
          ids: rows.map(({id}) => id),
        });
        await notifier.notify(
          trx,
          notifications.appointment,
          ...accounts.map(toAppointmentRecipient),
        );
        await notifier.notify(
          trx,
          notifications.waitlist,
          ...entries.map(toWaitlistRecipient),
        );
      }),

    reportVisit: (
      hospitalId: string,
      id: string,
      outcome: 'attended' | 'missed',
    ) =>
      db.transaction(async trx => {
        requireFound(
          await queryAppointmentDetails(trx)
            .where({id, hospital_id: hospitalId})
            .first(),
        );
        const row = await lockAppointment(trx, id);
        if (row.status === 'booked') {
          await trx('appointments')
            .where({id})
            .update({status: outcome, seat: null});
          await notifier.notify(
            trx,
            NOTIFICATIONS[outcome],
            toAppointmentRecipient(row),
          );
        }
      }),
  };
};

export type Transitions = ReturnType<typeof createTransitions>;
