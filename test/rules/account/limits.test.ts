import fc from 'fast-check';
import {requireUnlocked} from '../../../domain/account/checkRules';
import {
  formatSignInMessage,
  requireCodeAllowed,
} from '../../../domain/account/codeRules';
import {LANGUAGES} from '../../../domain/language';
import {
  addMilliseconds,
  DAY,
  MINUTE,
  parseRegionalTime,
} from '../../../domain/time';
import {formatSms} from '../../../server/notifications/notifier';

fc.configureGlobal({seed: 20270108, numRuns: 100});

const MIDNIGHT = parseRegionalTime('2027-01-08', '00:00');
const getTime = minutes => addMilliseconds(MIDNIGHT, minutes * MINUTE);

const catchError = action => {
  try {
    action();
  } catch (error) {
    return error;
  }
};

describe('code caps', () => {
  const NOON = getTime(720);
  const createCodes = (count, overrides?) =>
    Array.from({length: count}, (_, index) => ({
      sentAt: getTime(index),
      requester: 'owner',
      used: false,
      attemptCount: 0,
      ...overrides,
    }));
  const getRejection = (codes, requester, now = NOON) =>
    catchError(() => requireCodeAllowed(codes, requester, now));

  test('one requester may have 10 unused codes a day', () => {
    expect(getRejection(createCodes(9), 'owner')).toBeUndefined();
    expect(getRejection(createCodes(10), 'owner').status).toBe(429);
  });

  test('all requesters together may have 30 unused codes a day', () => {
    expect(getRejection(createCodes(29), 'other')).toBeUndefined();
    expect(getRejection(createCodes(30), 'other').status).toBe(429);
  });

  test('used codes do not count', () => {
    expect(
      getRejection(createCodes(40, {used: true}), 'owner'),
    ).toBeUndefined();
  });

  test('the caps reset at regional midnight', () => {
    const codes = createCodes(30);
    expect(getRejection(codes, 'owner').details.retryAfterSeconds).toBe(43_200);
    expect(getRejection(codes, 'owner', getTime(1440))).toBeUndefined();
  });

  test('no request schedule of one third party exhausts the owner’s cap', () => {
    const schedules = fc.array(fc.nat(719), {minLength: 40, maxLength: 80});
    fc.assert(
      fc.property(schedules, minutes => {
        const codes = [];
        for (const sentAt of minutes.sort((a, b) => a - b).map(getTime)) {
          if (!getRejection(codes, 'other', sentAt)) {
            codes.push({sentAt, requester: 'other', used: false});
          }
        }
        expect(getRejection(codes, 'owner')).toBeUndefined();
      }),
    );
  });
});

test.each(LANGUAGES)('the %s sign-in message fits one SMS', language => {
  expect(
    formatSms(formatSignInMessage('123456'), language).length,
  ).toBeLessThanOrEqual(70);
});

describe('verification lock', () => {
  const getLock = (failureTimes, now) =>
    catchError(() => requireUnlocked(failureTimes, now));

  test('lasts exactly 24 hours from the third failure in a day', () => {
    const schedules = fc.array(fc.nat(1439), {minLength: 3, maxLength: 3});
    fc.assert(
      fc.property(schedules, minutes => {
        const failureTimes = minutes.map(getTime);
        const unlockAt = addMilliseconds(getTime(Math.max(...minutes)), DAY);
        expect(
          getLock(failureTimes, addMilliseconds(unlockAt, -1)),
        ).toMatchObject({
          status: 423,
          details: {unlockAt},
        });
        expect(getLock(failureTimes, unlockAt)).toBeUndefined();
      }),
    );
  });

  test('failures on either side of regional midnight do not add up', () => {
    expect(getLock([-2, -1, 1].map(getTime), getTime(2))).toBeUndefined();
  });
});
