import type {BookingState} from '../../domain/hospitals/booking';
import type {BookingRequest} from '../../domain/hospitals/schemas';
import type {LocalDate} from '../../domain/time';
import {buildBatchQuery, createBatchedLookup} from '../db/batchedLookup';
import type {Db} from '../db/connect';
import {prepareStatement} from '../db/statements';
import {buildAppointmentQuery, type AppointmentRow} from './appointments';
import {
  buildEligibilityCondition,
  buildFreeSeatQuery,
  buildVisibilityCondition,
  SAME_DEPARTMENT_AND_DAY,
} from './eligibilitySql';
import {HOSPITAL_SYNC_JOB} from './hospitalSync';

export interface Reservation extends BookingRequest {
  appointmentId: string;
  userId: string;
  now: Date;
  today: LocalDate;
  lastOpenDate: LocalDate;
  holdExpiresAt: Date;
}

const RESERVATION_TYPES = {
  slotId: 'uuid',
  patientId: 'uuid',
  appointmentId: 'uuid',
  userId: 'uuid',
  now: 'timestamptz',
  today: 'date',
  lastOpenDate: 'date',
  holdExpiresAt: 'timestamptz',
};

const PATIENT = `
  select * from patients where id = :patientId and user_id = :userId and not removed`;

/** Removing a saved patient keeps their existing appointments usable. */
const PATIENT_OF_APPOINTMENT = `
  select * from patients where id = :patientId and user_id = :userId and not blocked
    and (not removed or exists (select from appointments where id = :appointmentId))`;

const OTHER_APPOINTMENT = 'other.id <> :appointmentId';

const PATIENT_WAITLIST_ENTRY = `
  entry.person_hash = patient.id_hash and entry.slot_id = :slotId and entry.expires_at > :now
  and ${buildVisibilityCondition('entry')}`;

/**
 * Selects one row if the reservation is allowed. The conditions only avoid failed writes; under
 * concurrency the constraints enforce the limits.
 */
const buildCandidateQuery = (patientQuery: string, filter: string) => `
  select slots.id as slot_id, remaining, patient.id as patient_id, user_id, id_hash, free_seat.number as seat
  from (${patientQuery}) patient, lateral (${buildFreeSeatQuery(filter)}) free_seat,
    slots join departments on departments.id = slots.department_id
  where slots.id = :slotId and remaining > 0 and ends_at > :now and date <= :lastOpenDate
    and ${buildEligibilityCondition(filter)}
    and not exists (select from waitlist_entries entry where ${PATIENT_WAITLIST_ENTRY})`;

const NEW_APPOINTMENT = `
  select :appointmentId as id, :now as created_at, :holdExpiresAt as hold_expires_at, candidate.*
  from (${buildCandidateQuery(PATIENT, 'true')}) candidate`;

/**
 * Books a JSON array of reservations in one commit. Each slot's places go to its first reservations.
 * One that is not allowed, finds no place or conflicts with another gets no row and takes no place.
 *
 * `least` is needed because PostgreSQL first checks `never_oversold` on the row as it was before the lock.
 */
export const insertAppointments = prepareStatement<
  AppointmentRow & {inputIndex: number; updated_remaining: number},
  {inputs: string}
>(`
  with candidates as (
    select *, row_number() over (partition by slot_id order by "inputIndex") as place_number
    from (${buildBatchQuery(RESERVATION_TYPES, NEW_APPOINTMENT)}) allowed),
  locked as (
    select id, department_id, date, fee_fen, remaining from slots
    where id = any (array(select slot_id from candidates)) order by id for no key update),
  inserted as (
    insert into appointments (id, user_id, patient_id, person_hash, slot_id, department_id, date,
      seat, status, fee_fen, created_at, hold_expires_at)
    select candidates.id, user_id, patient_id, id_hash, slot_id, department_id, date,
      seat, case when fee_fen = 0 then 'booked' else 'pending_payment' end,
      fee_fen, created_at, hold_expires_at
    from candidates join locked on locked.id = slot_id
    where place_number <= least(locked.remaining, candidates.remaining)
    order by id_hash, "inputIndex"
    on conflict do nothing
    returning *,
      case when fee_fen = 0 then enqueue_job('${HOSPITAL_SYNC_JOB}', cast(id as text)) end as job),
  updated as (
    update slots set taken = taken + place_count, remaining = remaining - place_count
    from (select slot_id, count(*) as place_count from inserted group by slot_id) counts
    where slots.id = slot_id
    returning slot_id, remaining)
  select details.*, "inputIndex", updated.remaining as updated_remaining
  from (${buildAppointmentQuery('inserted')}) details
  join updated using (slot_id)
  join candidates on candidates.id = details.id`);

export const insertAppointment = (trx: Db, reservation: Reservation) =>
  insertAppointments(trx, {inputs: JSON.stringify([reservation])});

/** The transaction must have locked the target slot. */
export const moveAppointment = prepareStatement<{id: string}, Reservation>(`
  with place as (
    update slots set taken = taken + 1, remaining = slots.remaining - 1
    from (${buildCandidateQuery(PATIENT_OF_APPOINTMENT, OTHER_APPOINTMENT)}) candidate
    where slots.id = candidate.slot_id
    returning slots.id, slots.date)
  update appointments
  set slot_id = place.id, date = place.date, revision = appointments.revision + 1
  from place where appointments.id = :appointmentId
  returning appointments.id`);

/** An offered place returns to `remaining`, where only the transaction that locks the slot can take it. */
export const consumeWaitlistEntry = prepareStatement<never, Reservation>(`
  with patient as (${PATIENT_OF_APPOINTMENT}),
  deleted as (
    delete from waitlist_entries entry using patient where ${PATIENT_WAITLIST_ENTRY}
    returning entry.slot_id, entry.status)
  update slots set taken = taken - 1, remaining = remaining + 1
  from deleted where slots.id = deleted.slot_id and deleted.status = 'offered'`);

/** A visit whose date has passed releases its seat, whether or not the hospital reported it. */
export const releasePastSeats = prepareStatement<never, Reservation>(`
  update appointments set seat = null
  where person_hash = (select id_hash from patients where id = :patientId)
    and seat is not null and date < :today`);

export interface BookingStateRow extends Omit<
  BookingState,
  'now' | 'lastOpenDate'
> {
  appointmentExists: boolean;
}

const BOOKING_STATE = `
  with patient as (${PATIENT_OF_APPOINTMENT})
  select slots.date, ends_at as "endsAt", slots.listed as "isListed", remaining,
    min_age as "minAge", max_age as "maxAge", birth_date as "birthDate",
    coalesce(expired_hold_count, 0) as "expiredHoldCount",
    coalesce(limit_error_count, 0) as "limitErrorCount",
    exists (select from appointments where id = :appointmentId) as "appointmentExists",
    exists (
      select from waitlist_entries entry
      where ${PATIENT_WAITLIST_ENTRY} and entry.status = 'offered') as "hasOffer",
    (select coalesce(json_agg(json_build_object(
        'isVisible', ${buildVisibilityCondition('other')},
        'isActive', other.seat is not null and other.date >= :today,
        'isSameDepartmentAndDay', ${SAME_DEPARTMENT_AND_DAY})), '[]')
      from appointments other
      where ${OTHER_APPOINTMENT} and (
        (other.person_hash = patient.id_hash and other.seat is not null)
        or (${SAME_DEPARTMENT_AND_DAY}))) as "otherBookings"
  from patient
  join slots on slots.id = :slotId
  join departments on departments.id = slots.department_id
  left join daily_booking_counts counts on counts.user_id = :userId and counts.date = :today`;

export const selectBookingState = prepareStatement<
  BookingStateRow,
  Reservation
>(BOOKING_STATE);

/** `selectBookingState` for use outside a transaction. */
export const createBookingStateLookup = (db: Db) =>
  createBatchedLookup<BookingStateRow, Reservation>(
    db,
    RESERVATION_TYPES,
    BOOKING_STATE,
  );
