import {createAlreadyPaidError} from '../payments/rules';
import {
  addDays,
  HOUR,
  MINUTE,
  parseRegionalTime,
  subtractMilliseconds,
  toRegionalDate,
  type LocalDate,
} from '../time';
import {createHoldEndedError, createRescheduleError} from './errors';
import type {
  Appointment,
  AppointmentStatus,
  BookingWindow,
  Slot,
} from './schemas';

export const HOLD_LIFETIME = 15 * MINUTE;
export const DAYS_AHEAD = 7;

/** Excludes 0, 1, I, L and O, which are confused when spoken or copied by hand. */
const CHECK_IN_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const CHECK_IN_CODE_LENGTH = 8;

export const encodeCheckInCode = (randomBytes: Uint8Array): string =>
  Array.from(randomBytes.subarray(0, CHECK_IN_CODE_LENGTH), byte =>
    CHECK_IN_ALPHABET.charAt(byte % CHECK_IN_ALPHABET.length),
  ).join('');

export const getBookingWindow = (
  now: Date,
  releaseTime: string,
): BookingWindow => {
  const today = toRegionalDate(now);
  const lastReleaseDate =
    now >= parseRegionalTime(today, releaseTime) ? today : addDays(today, -1);
  return {
    firstDate: today,
    lastDate: addDays(lastReleaseDate, DAYS_AHEAD),
    nextReleaseAt: parseRegionalTime(
      addDays(lastReleaseDate, 1),
      releaseTime,
    ).toISOString(),
  };
};

/** Every date from `firstDate` to `lastDate`, inclusive. */
export const listDates = (
  firstDate: LocalDate,
  lastDate: LocalDate,
): LocalDate[] =>
  firstDate > lastDate
    ? []
    : [firstDate, ...listDates(addDays(firstDate, 1), lastDate)];

/** Hospitals print the next day's lists in the evening, so cancellation closes then. */
export const getCancelDeadline = (visitDate: LocalDate): Date =>
  parseRegionalTime(addDays(visitDate, -1), '18:00');

export const getReminderTimes = (slot: Pick<Slot, 'date' | 'startsAt'>) => ({
  dayBefore: subtractMilliseconds(getCancelDeadline(slot.date), 3 * HOUR),
  visitDay: subtractMilliseconds(new Date(slot.startsAt), HOUR),
});

const canReschedule = (
  status: AppointmentStatus,
  visitDate: LocalDate,
  now: Date,
) => status === 'booked' && now < getCancelDeadline(visitDate);

export const canCancel = (
  status: AppointmentStatus,
  visitDate: LocalDate,
  now: Date,
) => status === 'pending_payment' || canReschedule(status, visitDate, now);

/** A visit whose date has passed is inactive, whether or not the hospital reported it. */
export const isActive = (
  status: AppointmentStatus,
  visitDate: LocalDate,
  now: Date,
) =>
  (status === 'pending_payment' || status === 'booked') &&
  visitDate >= toRegionalDate(now);

export const canCheckIn = ({status, slot}: Appointment, now: Date) =>
  status === 'booked' && isActive(status, slot.date, now);

/** A visit that the hospital cancelled stays upcoming until its date, so the patient does not travel to it. */
export const isUpcoming = (
  {status, slot, cancelledByHospital}: Appointment,
  now: Date,
) =>
  isActive(status, slot.date, now) ||
  (cancelledByHospital && slot.date >= toRegionalDate(now));

export const requirePayable = (
  status: AppointmentStatus,
  holdExpiresAt: Date,
  now: Date,
): void => {
  if (status !== 'pending_payment' || now >= holdExpiresAt) {
    throw status === 'booked'
      ? createAlreadyPaidError()
      : createHoldEndedError();
  }
};

type DepartmentAndFee = Pick<Slot, 'departmentId' | 'feeFen'>;

/** The rules specific to rescheduling. `findBookingError` also applies to `targetSlot`. */
export const requireReschedulable = (
  booking: DepartmentAndFee & {status: AppointmentStatus; date: LocalDate},
  targetSlot: DepartmentAndFee,
  now: Date,
): void => {
  if (!canReschedule(booking.status, booking.date, now)) {
    throw createRescheduleError(
      booking.status === 'booked' ? 'too_late_to_reschedule' : 'not_booked',
    );
  }
  if (targetSlot.departmentId !== booking.departmentId) {
    throw createRescheduleError('different_department');
  }
  if (targetSlot.feeFen !== booking.feeFen) {
    throw createRescheduleError('different_fee');
  }
};
