import {requireFound} from '../../domain/errors';
import {isLimitError} from '../../domain/hospitals/errors';
import {getBookingWindow, HOLD_LIFETIME} from '../../domain/hospitals/rules';
import type {BookingRequest} from '../../domain/hospitals/schemas';
import {addMilliseconds, toRegionalDate} from '../../domain/time';
import type {Db} from '../db/connect';
import type {RequestContext} from '../http/api';
import type {CoreServices} from '../services';
import {
  selectBookingState,
  type BookingStateRow,
  type Reservation,
} from './bookingStatements';
import {incrementDailyCounts} from './dailyCounts';

/** `requestId` becomes the appointment id, so a retried request finds the row that it created. */
export const buildReservation = (
  {clock, settings}: CoreServices,
  {slotId, patientId}: BookingRequest,
  {resident, requestId}: RequestContext,
): Reservation => {
  const now = clock.now();
  const {firstDate, lastDate} = getBookingWindow(now, settings.slotReleaseTime);
  return {
    slotId,
    patientId,
    appointmentId: requestId,
    userId: resident.id,
    now,
    today: firstDate,
    lastOpenDate: lastDate,
    holdExpiresAt: addMilliseconds(now, HOLD_LIFETIME),
  };
};

export const toBookingState = (
  row: BookingStateRow | undefined,
  {now, lastOpenDate}: Reservation,
) => ({now, lastOpenDate, ...requireFound(row)});

export const getBookingState = async (db: Db, reservation: Reservation) => {
  const [row] = await selectBookingState(db, reservation);
  return toBookingState(row, reservation);
};

/** Limit errors reveal something about a patient's bookings, so an account gets only a few each day. */
export const countLimitErrors =
  <Input, Output>(
    {db, clock}: CoreServices,
    handler: (input: Input, context: RequestContext) => Promise<Output>,
  ) =>
  async (input: Input, context: RequestContext): Promise<Output> => {
    try {
      return await handler(input, context);
    } catch (error) {
      if (isLimitError(error)) {
        await incrementDailyCounts(db, {
          userIds: [context.resident.id],
          date: toRegionalDate(clock.now()),
          expiredHoldCount: 0,
          limitErrorCount: 1,
        });
      }
      throw error;
    }
  };
