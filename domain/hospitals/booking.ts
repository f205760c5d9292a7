import type {AppError} from '../errors';
import type {LocalDate} from '../time';
import {
  createAgeLimitError,
  createDailyLimitError,
  createLimitError,
  createSlotError,
  type LimitCode,
} from './errors';
import {
  MAX_ACTIVE_BOOKINGS,
  MAX_DAILY_EXPIRED_HOLDS,
  MAX_DAILY_LIMIT_ERRORS,
} from './limits';
import {getAgeOn} from './patients';

/** One of the patient's other appointments, made by any account. */
export interface OtherBooking {
  /** Whether the requesting account may see it. */
  isVisible: boolean;
  isActive: boolean;
  isSameDepartmentAndDay: boolean;
}

/** The state of the slot, the patient and the account that the booking rules read. */
export interface BookingState {
  now: Date;
  lastOpenDate: LocalDate;
  date: LocalDate;
  endsAt: Date;
  isListed: boolean;
  remaining: number;
  /** The patient holds a waitlist offer for this slot, which `remaining` excludes. */
  hasOffer: boolean;
  minAge?: number | null;
  maxAge?: number | null;
  birthDate: LocalDate;
  otherBookings: OtherBooking[];
  /** The account's counts for the current day. */
  expiredHoldCount: number;
  limitErrorCount: number;
}

/**
 * Names the exceeded limit only if the visible `items` exceed it. Naming one that another account's
 * booking caused would reveal where the patient is going.
 */
export const findLimitError = <Item extends {isVisible: boolean}>(
  items: Item[],
  findExceededLimit: (items: Item[]) => LimitCode | undefined,
): AppError | undefined =>
  findExceededLimit(items) &&
  createLimitError(
    findExceededLimit(items.filter(item => item.isVisible)) ?? 'booking_limit',
  );

const findExceededBookingLimit = (bookings: OtherBooking[]) => {
  if (bookings.some(booking => booking.isSameDepartmentAndDay)) {
    return 'department_limit';
  }
  const activeCount = bookings.filter(booking => booking.isActive).length;
  return activeCount >= MAX_ACTIVE_BOOKINGS ? 'active_limit' : undefined;
};

/** Every booking rule except availability. */
export const findEligibilityError = (
  state: BookingState,
): AppError | undefined => {
  const {now, date, minAge, maxAge} = state;
  if (
    state.expiredHoldCount >= MAX_DAILY_EXPIRED_HOLDS ||
    state.limitErrorCount >= MAX_DAILY_LIMIT_ERRORS
  ) {
    return createDailyLimitError(now);
  }
  if (now >= state.endsAt) {
    return createSlotError('slot_closed');
  }
  if (!state.isListed && !state.hasOffer) {
    return createSlotError('slot_withdrawn');
  }
  if (date > state.lastOpenDate) {
    return createSlotError('slot_not_open');
  }
  const age = getAgeOn(state.birthDate, date);
  if (age < (minAge ?? 0) || age > (maxAge ?? Infinity)) {
    return createAgeLimitError(minAge ?? 0, maxAge ?? undefined);
  }
  return findLimitError(state.otherBookings, findExceededBookingLimit);
};

/** The rules shared by holds, accepted offers and reschedules. */
export const findBookingError = (state: BookingState): AppError | undefined => {
  const isAvailable = state.remaining > 0 || state.hasOffer;
  return (
    findEligibilityError(state) ??
    (isAvailable ? undefined : createSlotError('slot_taken'))
  );
};
