import {
  MAX_ACTIVE_BOOKINGS,
  MAX_DAILY_EXPIRED_HOLDS,
  MAX_DAILY_LIMIT_ERRORS,
} from '../../domain/hospitals/limits';

// These fragments expect the relations `patient`, `slots` and `departments` and the value `:today`.
// Their `filter` parameter selects which of the patient's appointments, aliased `other`, count.

export const SAME_DEPARTMENT_AND_DAY = `
  other.department_id = slots.department_id and other.date = slots.date
  and other.person_hash = patient.id_hash
  and other.status in ('pending_payment', 'booked', 'attended')`;

/** Whether the account that saved `patient` may see the appointment or waitlist entry `alias`. */
export const buildVisibilityCondition = (alias: string) =>
  `(${alias}.user_id = patient.user_id or patient.relation = 'self')`;

/** Each active booking occupies one of a patient's numbered seats, which a unique index enforces. */
export const buildFreeSeatQuery = (filter: string) => `
  select number from generate_series(1, ${MAX_ACTIVE_BOOKINGS}) number
  where not exists (
    select from appointments other
    where other.person_hash = patient.id_hash and other.seat = number and ${filter})
  limit 1`;

export const buildEligibilityCondition = (filter: string) => `
  extract(year from age(slots.date, patient.birth_date))
    between coalesce(departments.min_age, 0) and coalesce(departments.max_age, 1000)
  and not exists (select from appointments other where ${SAME_DEPARTMENT_AND_DAY} and ${filter})
  and not exists (
    select from daily_booking_counts counts
    where counts.user_id = patient.user_id and counts.date = :today
      and (expired_hold_count >= ${MAX_DAILY_EXPIRED_HOLDS}
        or limit_error_count >= ${MAX_DAILY_LIMIT_ERRORS}))`;
