import type {BookingState} from '../../domain/hospitals/booking';
import type {BookingRequest} from '../../domain/hospitals/schemas';
import type {LocalDate} from '../../domain/time';
import {createBatchedLookup} from '../db/batchedLookup';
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
 * Defines `place`: the slot with one place taken, or no row. The conditions only avoid failed
 * writes; under concurrency the constraints enforce the limits.
 */
const buildPlaceReservation = (patientQuery: string, filter: string) => `
  patient as (${patientQuery}),
  free_seat as (select number from patient, lateral (${buildFreeSeatQuery(filter)}) seats),
  place as (
    update slots set taken = taken + 1, remaining = remaining - 1
    from patient, free_seat, departments
    where slots.id = :slotId and departments.id = slots.department_id
      and remaining > 0 and ends_at > :now and date <= :lastOpenDate
      and ${buildEligibilityCondition(filter)}
      and not exists (select from waitlist_entries entry where ${PATIENT_WAITLIST_ENTRY})
    returning slots.*)`;

export const insertAppointment = prepareStatement<
  AppointmentRow & {updated_remaining: number},
  Reservation
>(`
  with ${buildPlaceReservation(PATIENT, 'true')},
  inserted as (
    insert into appointments (id, user_id, patient_id, person_hash, slot_id, department_id, date,
      seat, status, fee_fen, created_at, hold_expires_at)
    select :appointmentId, user_id, patient.id, id_hash, place.id, department_id, date,
      number, case when fee_fen = 0 then 'booked' else 'pending_payment' end,
      fee_fen, :now, :holdExpiresAt
    from place, patient, free_seat
    returning *,
      case when fee_fen = 0 then enqueue_job('${HOSPITAL_SYNC_JOB}', cast(id as text)) end as job)
  select details.*, place.remaining as updated_remaining
  from (${buildAppointmentQuery('inserted')}) details, place`);

export const moveAppointment = prepareStatement<{id: string}, Reservation>(`
  with ${buildPlaceReservation(PATIENT_OF_APPOINTMENT, OTHER_APPOINTMENT)}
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
  createBatchedLookup<
    BookingStateRow,
    Omit<Reservation, 'lastOpenDate' | 'holdExpiresAt'>
  >(
    db,
    {
      slotId: 'uuid',
      patientId: 'uuid',
      appointmentId: 'uuid',
      userId: 'uuid',
      now: 'timestamptz',
      today: 'date',
    },
    BOOKING_STATE,
  );
