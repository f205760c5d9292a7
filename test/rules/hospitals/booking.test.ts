import fc from 'fast-check';
import {findBookingError} from '../../../domain/hospitals/booking';
import {getAgeOn} from '../../../domain/hospitals/patients';
import {findWaitlistError} from '../../../domain/hospitals/waitlist';
import {parseRegionalTime} from '../../../domain/time';

const SEED = {seed: 6};

const BOOKABLE_STATE = {
  now: parseRegionalTime('2027-01-07', '09:00'),
  lastOpenDate: '2027-01-14',
  date: '2027-01-11',
  endsAt: parseRegionalTime('2027-01-11', '12:00'),
  isListed: true,
  remaining: 1,
  hasOffer: false,
  birthDate: '1948-09-02',
  otherBookings: [],
  expiredHoldCount: 0,
  limitErrorCount: 0,
};

const findErrorCode = changes =>
  findBookingError({...BOOKABLE_STATE, ...changes})?.code;

const otherBookingsArbitrary = fc.array(
  fc.record({
    isVisible: fc.boolean(),
    isActive: fc.boolean(),
    isSameDepartmentAndDay: fc.constantFrom(false, false, false, true),
  }),
  {maxLength: 5},
);

test.each([
  [{}, undefined],
  [{remaining: 0}, 'slot_taken'],
  [{remaining: 0, hasOffer: true}, undefined],
  [{isListed: false, remaining: 0}, 'slot_withdrawn'],
  [{now: BOOKABLE_STATE.endsAt}, 'slot_closed'],
  [{lastOpenDate: '2027-01-10'}, 'slot_not_open'],
  [{minAge: 78, maxAge: 78}, undefined],
  [{minAge: 79}, 'age_limit'],
  [{maxAge: 0}, 'age_limit'],
  [{expiredHoldCount: 9, limitErrorCount: 19}, undefined],
  [{expiredHoldCount: 10}, 'too_many_tries'],
  [{limitErrorCount: 20}, 'too_many_tries'],
])('booking with %j gives the error %s', (changes, expectedCode) => {
  expect(findErrorCode(changes)).toBe(expectedCode);
});

test('the daily limit asks for a retry at regional midnight', () => {
  const error = findBookingError({...BOOKABLE_STATE, limitErrorCount: 20});

  expect(error.details.retryAfterSeconds).toBe(15 * 3600);
});

test('visibility never changes whether a booking is allowed', () => {
  fc.assert(
    fc.property(otherBookingsArbitrary, otherBookings => {
      const allVisible = otherBookings.map(booking => ({
        ...booking,
        isVisible: true,
      }));

      expect(Boolean(findErrorCode({otherBookings}))).toBe(
        Boolean(findErrorCode({otherBookings: allVisible})),
      );
    }),
    SEED,
  );
});

test('a named limit is always explained by the visible bookings alone', () => {
  fc.assert(
    fc.property(otherBookingsArbitrary, otherBookings => {
      const visibleBookings = otherBookings.filter(
        booking => booking.isVisible,
      );

      expect([
        findErrorCode({otherBookings: visibleBookings}),
        'booking_limit',
      ]).toContain(findErrorCode({otherBookings}));
    }),
    SEED,
  );
});

test('a patient may join a waitlist exactly when booking fails only with "slot taken"', () => {
  fc.assert(
    fc.property(
      otherBookingsArbitrary,
      fc.nat(1),
      fc.nat(100),
      (otherBookings, remaining, minAge) => {
        const state = {...BOOKABLE_STATE, otherBookings, remaining, minAge};

        expect(findWaitlistError(state, []) === undefined).toBe(
          findErrorCode(state) === 'slot_taken',
        );
      },
    ),
    SEED,
  );
});

test.each([
  ['2009-01-12', '2027-01-11', 17],
  ['2009-01-11', '2027-01-11', 18],
  ['2008-02-29', '2026-02-28', 17],
  ['2008-02-29', '2026-03-01', 18],
])('a person born on %s is, on %s, aged %i', (birthDate, date, expectedAge) => {
  expect(getAgeOn(birthDate, date)).toBe(expectedAge);
});
