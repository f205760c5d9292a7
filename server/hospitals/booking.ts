import {randomInt} from 'node:crypto';
import {
  bookingRefusal,
  bookingWindow,
  HOLD_LIFETIME,
  isLimitRefusal,
  makeCheckInCode,
  slotTaken,
} from '../../domain/hospitals/rules';
import type {Appointment, BookingRequest} from '../../domain/hospitals/schemas';
import {requireFound} from '../../domain/errors';
import {addMilliseconds} from '../../domain/time';
import type {CoreServices} from '../services';
import {isConstraintViolation} from '../db/statements';
import type {RequestContext} from '../http/api';
import type {Appointments} from './appointments';
import {freeSpentSeats, readBookingFacts, takePlace} from './bookingStatements';
import {addStrikes} from './places';

/** A try is lost only to another booking of the same person, and few of those can succeed. */
const TRIES = 8;

const lostRace = (error: unknown) => {
  if (
    !isConstraintViolation(
      error,
      'one_per_seat',
      'one_per_department_and_day',
      'appointments_pkey',
    )
  ) {
    throw error;
  }
  return [];
};

export const createBooking =
  ({db, clock, settings}: CoreServices, appointments: Appointments) =>
  async (
    request: BookingRequest,
    context: RequestContext,
  ): Promise<Appointment> => {
    const now = clock.now();
    const window = bookingWindow(now, settings.slotReleaseTime);
    const attempt = {
      ...request,
      id: context.requestId,
      userId: context.resident.id,
      now,
      today: window.firstDate,
      lastOpenDate: window.lastDate,
      checkInCode: makeCheckInCode(randomInt),
      holdExpiresAt: addMilliseconds(now, HOLD_LIFETIME),
    };

    for (let tries = 0; tries < TRIES; tries++) {
      const [made] = await takePlace(db, attempt).catch(lostRace);
      if (made) {
        return appointments.present(
          {...made, remaining: made.remaining_now},
          context,
        );
      }

      const facts = requireFound((await readBookingFacts(db, attempt))[0]);
      if (facts.isRepeat) {
        return appointments.read(attempt.id, context);
      }
      const refusal = bookingRefusal({...attempt, ...facts});
      if (refusal) {
        if (isLimitRefusal(refusal)) {
          await addStrikes(db, {
            userIds: [attempt.userId],
            date: attempt.today,
            lapses: 0,
            refusals: 1,
          });
        }
        throw refusal;
      }
      if (facts.hasSpentSeat) {
        await freeSpentSeats(db, attempt);
      }
    }
    throw slotTaken();
  };
