import fc from 'fast-check';
import {
  canCancel,
  getBookingWindow,
  getReminderTimes,
  isActive,
} from '../../../domain/hospitals/rules';
import {getOfferExpiry} from '../../../domain/hospitals/waitlist';
import {
  addDays,
  addMilliseconds,
  MINUTE,
  parseRegionalTime,
} from '../../../domain/time';

const SEED = {seed: 6};

const parseTime = text => parseRegionalTime(...text.split(' '));

const minuteArbitrary = fc
  .nat(2 * 366 * 24 * 60)
  .map(minutes =>
    addMilliseconds(parseTime('2027-01-01 00:00'), minutes * MINUTE),
  );

const countDaytimeMinutes = (start, end) => {
  let count = 0;
  for (let time = +start; time < +end; time += MINUTE) {
    const regionalHour = (new Date(time).getUTCHours() + 8) % 24;
    count += Number(regionalHour >= 7 && regionalHour < 22);
  }
  return count;
};

test.each([
  ['2027-01-07 09:00', '2027-01-07 11:00'],
  ['2027-01-07 20:00', '2027-01-07 22:00'],
  ['2027-01-07 21:30', '2027-01-08 08:30'],
  ['2027-01-07 22:00', '2027-01-08 09:00'],
  ['2027-01-08 03:00', '2027-01-08 09:00'],
])('an offer made at %s expires at %s', (offeredAt, expected) => {
  expect(getOfferExpiry(parseTime(offeredAt))).toEqual(parseTime(expected));
});

test('every offer spans exactly 120 minutes between 07:00 and 22:00', () => {
  fc.assert(
    fc.property(minuteArbitrary, offeredAt => {
      expect(countDaytimeMinutes(offeredAt, getOfferExpiry(offeredAt))).toBe(
        120,
      );
    }),
    SEED,
  );
});

test('the booking window gains one date exactly at `nextReleaseAt`', () => {
  fc.assert(
    fc.property(
      minuteArbitrary,
      fc.constantFrom('00:00', '07:00', '20:30'),
      (now, releaseTime) => {
        const {lastDate, nextReleaseAt} = getBookingWindow(now, releaseTime);
        const getLastDate = offset =>
          getBookingWindow(
            addMilliseconds(new Date(nextReleaseAt), offset),
            releaseTime,
          ).lastDate;

        expect([getLastDate(-1), getLastDate(0)]).toEqual([
          lastDate,
          addDays(lastDate, 1),
        ]);
      },
    ),
    SEED,
  );
});

test.each([
  ['booked', '2027-02-28 17:59', true],
  ['booked', '2027-02-28 18:00', false],
  ['pending_payment', '2027-03-01 09:00', true],
  ['attended', '2027-02-20 09:00', false],
])(
  'cancelling a %s visit of 1 March at %s is allowed: %s',
  (status, now, expected) => {
    expect(canCancel(status, '2027-03-01', parseTime(now))).toBe(expected);
  },
);

test('a booking is active until regional midnight after its date', () => {
  expect(isActive('booked', '2027-01-07', parseTime('2027-01-07 23:59'))).toBe(
    true,
  );
  expect(isActive('booked', '2027-01-07', parseTime('2027-01-08 00:00'))).toBe(
    false,
  );
});

test('reminders fall 3 hours before the cancellation deadline and 1 hour before the clinic', () => {
  const slot = {
    date: '2027-01-11',
    startsAt: parseTime('2027-01-11 08:00').toISOString(),
  };

  expect(getReminderTimes(slot)).toEqual({
    dayBefore: parseTime('2027-01-10 15:00'),
    visitDay: parseTime('2027-01-11 07:00'),
  });
});
