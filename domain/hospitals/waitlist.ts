import type {AppError} from '../errors';
import {
  addDays,
  addMilliseconds,
  HOUR,
  parseRegionalTime,
  toRegionalDate,
  type LocalDate,
} from '../time';
import {
  findEligibilityError,
  findLimitError,
  type BookingState,
} from './booking';
import {createSlotError} from './errors';
import {MAX_WAITLIST_ENTRIES} from './limits';
import {getCancelDeadline} from './rules';

const OFFER_LIFETIME = 2 * HOUR;
const NIGHT_START = '22:00';
const NIGHT_END = '07:00';

/** The timer pauses at night, so nobody loses an offer while asleep. */
export const getOfferExpiry = (offeredAt: Date): Date => {
  const date = toRegionalDate(offeredAt);
  const startsAt = Math.max(+offeredAt, +parseRegionalTime(date, NIGHT_END));
  const timeBeforeNight = Math.max(
    0,
    +parseRegionalTime(date, NIGHT_START) - startsAt,
  );
  return timeBeforeNight >= OFFER_LIFETIME
    ? new Date(startsAt + OFFER_LIFETIME)
    : addMilliseconds(
        parseRegionalTime(addDays(date, 1), NIGHT_END),
        OFFER_LIFETIME - timeBeforeNight,
      );
};

export const isWaitlistOpen = (visitDate: LocalDate, now: Date) =>
  now < getCancelDeadline(visitDate);

/** One of the patient's open waitlist entries, made by any account. */
export interface OtherEntry {
  isVisible: boolean;
  isSameSlot: boolean;
}

const findExceededWaitlistLimit = (entries: OtherEntry[]) =>
  entries.length >= MAX_WAITLIST_ENTRIES ||
  entries.some(entry => entry.isSameSlot)
    ? 'waitlist_limit'
    : undefined;

/** A patient who could not book the slot may not wait for it, since no offer would reach them. */
export const findWaitlistError = (
  state: BookingState,
  otherEntries: OtherEntry[],
): AppError | undefined => {
  const eligibilityError = findEligibilityError(state);
  if (eligibilityError) {
    return eligibilityError;
  }
  if (state.remaining > 0) {
    return createSlotError('slot_available');
  }
  if (!isWaitlistOpen(state.date, state.now)) {
    return createSlotError('waitlist_closed');
  }
  return findLimitError(otherEntries, findExceededWaitlistLimit);
};
