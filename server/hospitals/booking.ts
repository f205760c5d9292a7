import {LRUCache} from 'lru-cache';
import {requireFound} from '../../domain/errors';
import {
  findBookingError,
  type BookingState,
} from '../../domain/hospitals/booking';
import {requireReschedulable} from '../../domain/hospitals/rules';
import type {
  Appointment,
  BookingRequest,
  RescheduleRequest,
} from '../../domain/hospitals/schemas';
import {batchCalls} from '../db/batchedLookup';
import type {Db} from '../db/connect';
import type {RequestContext} from '../http/api';
import type {Services} from '../services';
import {lockAppointment, type Appointments} from './appointments';
import {
  consumeWaitlistEntry,
  createBookingStateLookup,
  insertAppointment,
  insertAppointments,
  moveAppointment,
  releasePastSeats,
  type BookingStateRow,
  type Reservation,
} from './bookingStatements';
import {lockSlots, type Capacity} from './capacity';
import {
  isWriteConflict,
  runTransactionWithRetry,
  WriteConflictError,
} from './conflicts';
import type {HospitalSync} from './hospitalSync';
import {NOTIFICATIONS, toAppointmentRecipient} from './notifications';
import {
  buildReservation,
  getBookingState,
  toBookingState,
} from './reservations';
import {updateReceipt} from './visitFee';

const MAX_SOLD_OUT_SLOTS = 10_000;

const requireBookable = (state: BookingState) => {
  const error = findBookingError(state);
  if (error) {
    throw error;
  }
};

/** False for a repeated request. Throws if a rule rejects the booking. */
const shouldInsert = (state: BookingState & BookingStateRow) => {
  if (state.appointmentExists) {
    return false;
  }
  requireBookable(state);
  return true;
};

/** Takes the patient's offered place, or else a public one. `trx` must have locked the slot. */
const reservePlace = async (
  trx: Db,
  writeAppointment: (trx: Db, reservation: Reservation) => Promise<unknown[]>,
  reservation: Reservation,
) => {
  await consumeWaitlistEntry(trx, reservation);
  const rows = await writeAppointment(trx, reservation);
  if (rows.length === 0) {
    throw new WriteConflictError(
      `Reservation of slot ${reservation.slotId} passed validation but wrote no row`,
    );
  }
};

export const createBooking = (
  services: Services,
  appointments: Appointments,
  capacity: Capacity,
  hospitalSync: HospitalSync,
) => {
  const {db, notifier} = services;
  const insertInBatch = batchCalls(db, insertAppointments);
  const findBookingState = createBookingStateLookup(db);

  // Only decides which statement runs first. The database decides every outcome.
  const soldOutSlotIds = new LRUCache<string, true>({max: MAX_SOLD_OUT_SLOTS});

  const getStateWithoutLock = async (reservation: Reservation) => {
    const state = toBookingState(
      await findBookingState(reservation),
      reservation,
    );
    if (state.remaining === 0) {
      soldOutSlotIds.set(reservation.slotId, true);
    } else {
      soldOutSlotIds.delete(reservation.slotId);
    }
    return state;
  };

  /** The common case: one statement and one commit, shared with concurrent bookings. */
  const tryInsert = async (reservation: Reservation) => {
    try {
      return await insertInBatch(reservation);
    } catch (error) {
      if (!isWriteConflict(error)) {
        throw error;
      }
      return undefined;
    }
  };

  /** For a patient with a waitlist entry, a seat held by a past visit, or a concurrent booking. */
  const insertWithLock = (reservation: Reservation) =>
    runTransactionWithRetry(db, async trx => {
      await releasePastSeats(trx, reservation);
      await lockSlots(trx, [reservation.slotId]);
      if (shouldInsert(await getBookingState(trx, reservation))) {
        await reservePlace(trx, insertAppointment, reservation);
      }
    });

  const moveWithLock = (reservation: Reservation) =>
    runTransactionWithRetry(db, async trx => {
      const {appointmentId, slotId, userId, now} = reservation;
      const row = await lockAppointment(trx, appointmentId);
      if (row.slot_id === slotId && row.status === 'booked') {
        return;
      }
      const slots = await lockSlots(trx, [row.slot_id, slotId]);
      const target = requireFound(slots.find(({id}) => id === slotId));
      requireReschedulable(
        {...row, departmentId: row.department_id, feeFen: row.fee_fen},
        {departmentId: target.department_id, feeFen: target.fee_fen},
        now,
      );
      requireBookable(await getBookingState(trx, reservation));

      await reservePlace(trx, moveAppointment, reservation);
      await capacity.releasePlaces(trx, [row.slot_id]);
      await updateReceipt(trx, row.id);
      await hospitalSync.enqueue(trx, row.id);
      if (row.user_id !== userId) {
        await notifier.notify(
          trx,
          NOTIFICATIONS.rescheduledByPatient,
          toAppointmentRecipient(row),
        );
      }
    });

  return {
    async createAppointment(
      request: BookingRequest,
      context: RequestContext,
    ): Promise<Appointment> {
      const reservation = buildReservation(services, request, context);
      const row = soldOutSlotIds.has(reservation.slotId)
        ? undefined
        : await tryInsert(reservation);
      if (row) {
        return appointments.toAppointment(
          {...row, remaining: row.updated_remaining},
          context,
        );
      }
      // Validating before locking keeps rejected requests off a contended slot's row lock.
      if (shouldInsert(await getStateWithoutLock(reservation))) {
        await insertWithLock(reservation);
      }
      return appointments.getAppointment(reservation.appointmentId, context);
    },

    async rescheduleAppointment(
      {id, slotId}: RescheduleRequest,
      context: RequestContext,
    ): Promise<Appointment> {
      const {patientId} = await appointments.getAppointment(id, context);
      // PostgreSQL returns UUIDs in lower case, and `moveWithLock` compares them as strings.
      const request = {slotId: slotId.toLowerCase(), patientId};
      await moveWithLock({
        ...buildReservation(services, request, context),
        appointmentId: id,
      });
      return appointments.getAppointment(id, context);
    },
  };
};
