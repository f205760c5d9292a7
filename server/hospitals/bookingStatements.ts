import {
  MAX_ACTIVE_BOOKINGS,
  MAX_DAILY_LAPSES,
  MAX_DAILY_REFUSALS,
  type BookingFacts,
} from '../../domain/hospitals/rules';
import type {BookingRequest} from '../../domain/hospitals/schemas';
import type {LocalDate} from '../../domain/time';
import {prepareStatement} from '../db/statements';
import {selectAppointments, type AppointmentRow} from './appointments';
import {TELL_HOSPITAL} from './hospitalUpdates';

interface Attempt extends BookingRequest {
  id: string;
  userId: string;
  now: Date;
  today: LocalDate;
  lastOpenDate: LocalDate;
}

const PATIENT = `
  select * from patients where id = :patientId and user_id = :userId and not removed`;

const SAME_DEPARTMENT_AND_DAY = `
  person_hash = patient.id_hash and department_id = slots.department_id and date = slots.date
  and status in ('pending_payment', 'booked', 'attended')`;

/**
 * Takes a place and makes its appointment in one statement, or returns no row. The guards only
 * spare work: under a race it is the constraints that hold the limits.
 */
export const takePlace = prepareStatement<
  AppointmentRow & {remaining_now: number},
  Attempt & {checkInCode: string; holdExpiresAt: Date}
>(`
  with patient as (${PATIENT}),
  free as (
    select number from patient, generate_series(1, ${MAX_ACTIVE_BOOKINGS}) number
    where not exists (
      select from appointments where person_hash = patient.id_hash and seat = number)
    limit 1),
  place as (
    update slots set taken = taken + 1, remaining = remaining - 1
    from patient, free, departments
    where slots.id = :slotId and departments.id = slots.department_id
      and remaining > 0 and ends_at > :now and date <= :lastOpenDate
      and extract(year from age(date, birth_date))
        between coalesce(min_age, 0) and coalesce(max_age, 1000)
      and not exists (select from appointments where ${SAME_DEPARTMENT_AND_DAY})
      and not exists (
        select from booking_strikes where user_id = :userId and date = :today
          and (lapses >= ${MAX_DAILY_LAPSES} or refusals >= ${MAX_DAILY_REFUSALS}))
    returning slots.*),
  made as (
    insert into appointments (id, user_id, patient_id, person_hash, slot_id, department_id, date,
      seat, status, fee_fen, check_in_code, created_at, hold_expires_at)
    select :id, user_id, patient.id, id_hash, place.id, department_id, date,
      number, case when fee_fen = 0 then 'booked' else 'pending_payment' end,
      fee_fen, :checkInCode, :now, :holdExpiresAt
    from place, patient, free
    returning *, case when fee_fen = 0 then enqueue_job('${TELL_HOSPITAL}', cast(id as text)) end as told)
  select details.*, place.remaining as remaining_now
  from (${selectAppointments('made')}) details, place`);

/** Everything that the rules need to say why no place was taken. */
export const readBookingFacts = prepareStatement<
  Omit<BookingFacts, 'now' | 'lastOpenDate'> & {
    isRepeat: boolean;
    hasSpentSeat: boolean;
  },
  Attempt
>(`
  with patient as (${PATIENT})
  select slots.date, ends_at as "endsAt", remaining, min_age as "minAge", max_age as "maxAge",
    birth_date as "birthDate", others.*,
    coalesce(lapses, 0) as "lapsesToday", coalesce(refusals, 0) as "refusalsToday",
    exists (select from appointments where id = :id) as "isRepeat"
  from patient
  join slots on slots.id = :slotId
  join departments on departments.id = slots.department_id
  left join booking_strikes strikes on strikes.user_id = :userId and strikes.date = :today
  cross join lateral (
    select
      coalesce(json_agg(json_build_object(
        'visible', other.user_id = patient.user_id or patient.relation = 'self',
        'active', seat is not null and other.date >= :today,
        'sameDepartmentAndDay', (other.department_id, other.date) = (slots.department_id, slots.date)
      )), '[]') as others,
      coalesce(bool_or(seat is not null and other.date < :today), false) as "hasSpentSeat"
    from appointments other
    where (person_hash = patient.id_hash and seat is not null) or (${SAME_DEPARTMENT_AND_DAY})
  ) others`);

/** Visits whose day has passed give their seats back, reported or not. */
export const freeSpentSeats = prepareStatement<never, Attempt>(`
  update appointments set seat = null
  where person_hash = (select id_hash from patients where id = :patientId)
    and seat is not null and date < :today`);
