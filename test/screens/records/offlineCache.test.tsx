import {screen} from '@testing-library/react-native';
import {DAY, HOUR, MINUTE} from '../../../domain/time';
import {advanceTimers} from '../../support/renderApp';
import {
  expectNoText,
  expectText,
  renderAsResident,
  tapControls,
} from './recordsDriver';

const OFFLINE_EMPTY_TEXT = /Nothing is saved for this page/;
const SLOW_REPLY_SECONDS = 10;

const openFund = () => tapControls(/My Records/, /Provident fund/);

const isStored = (app, text) =>
  [...app.phone.storedItems.values()].some(value => value.includes(text));

const isFundStored = app =>
  isStored(app, `"balanceFen":${app.fund.balanceFen}`);

const shiftPhoneClock = milliseconds =>
  jest.setSystemTime(Date.now() + milliseconds);

const restartOffline = async app => {
  await app.phone.setOnline(false);
  await app.restartApp();
};

const renderWithCachedFund = async () => {
  const app = await renderAsResident();
  await tapControls(/My Records/);
  await expectText(app.fundBalance);
  await tapControls('Back');
  expect(isFundStored(app)).toBe(true);
  return app;
};

test('a check-in code opens offline after a cold start without having been opened before', async () => {
  const app = await renderAsResident();
  await app.createPaidBooking(app.resident, await app.createSlot());
  await app.phone.setOnline(false);
  await app.phone.setOnline(true);

  await restartOffline(app);
  await tapControls(/General Practice/);

  expect(await screen.findByLabelText(/Check-in QR code/)).toBeOnTheScreen();
});

test('a cached record is displayed while the refresh is in flight', async () => {
  const app = await renderWithCachedFund();
  await app.advanceClock(2 * MINUTE);
  await app.restartApp();
  await app.signInFromHome(app.resident.phone);
  await app.setFault('records', 'slow', SLOW_REPLY_SECONDS);

  await openFund();

  await expectText(app.fundBalance);
});

test('an online cold start requires sign-in before the cache is displayed', async () => {
  const app = await renderWithCachedFund();

  await app.restartApp();
  await tapControls(/My Records/);

  await expectText('Send code');
  expectNoText(app.fundBalance);
});

test('a brief connection after a cold start does not hide the cache', async () => {
  const app = await renderWithCachedFund();
  await restartOffline(app);
  await openFund();
  await app.phone.setOnline(true);
  await expectText('Send code');

  await app.phone.setOnline(false);
  await tapControls('Back');

  await expectText(app.fundBalance);
});

describe('the 7-day limit', () => {
  test('a cold start after 7 days deletes the cache', async () => {
    const app = await renderWithCachedFund();
    shiftPhoneClock(7 * DAY);

    await restartOffline(app);

    expect(isFundStored(app)).toBe(false);
  });

  test('a record left open is displayed until the limit and then cleared', async () => {
    const app = await renderWithCachedFund();
    shiftPhoneClock(7 * DAY - HOUR);
    await restartOffline(app);
    await openFund();
    await expectText(app.fundBalance);

    shiftPhoneClock(HOUR);
    await advanceTimers(MINUTE);

    await expectText(OFFLINE_EMPTY_TEXT);
    expect(isFundStored(app)).toBe(false);
  });

  test('setting the phone’s clock back a year does not extend it', async () => {
    const app = await renderWithCachedFund();
    shiftPhoneClock(-365 * DAY);

    await restartOffline(app);

    expect(isFundStored(app)).toBe(false);
  });
});

describe('wiping', () => {
  test('after a sign-out with a refresh in flight, the next resident sees none of it offline', async () => {
    const app = await renderWithCachedFund();
    const nextResident = await app.createResident();
    await app.setFault('records', 'slow', SLOW_REPLY_SECONDS);
    shiftPhoneClock(2 * MINUTE);
    await tapControls(/My Records/, 'Back');

    await tapControls('Profile', 'Sign out', 'Sign out');
    await app.signInFromHome(nextResident.phone);
    await advanceTimers(SLOW_REPLY_SECONDS * 1000);
    await app.phone.setOnline(false);
    await openFund();

    await expectText(OFFLINE_EMPTY_TEXT);
    expect(isFundStored(app)).toBe(false);
  });

  test('"Remove saved data" deletes the cache and the phone number', async () => {
    const app = await renderWithCachedFund();
    await app.restartApp();

    await tapControls(/^Sign in/, 'Remove saved data', 'Remove');

    expect(isFundStored(app)).toBe(false);
    expect(isStored(app, app.resident.phone)).toBe(false);
  });

  test('another person signing in deletes the cache', async () => {
    const app = await renderWithCachedFund();
    const nextResident = await app.createResident();
    await app.restartApp();

    await app.signInFromHome(nextResident.phone);

    expect(isFundStored(app)).toBe(false);
  });

  test('signing in after health consent was withdrawn deletes cached medical spending', async () => {
    const app = await renderWithCachedFund();
    expect(isStored(app, '"category":')).toBe(true);
    await app.resident.api.privacy.withdrawConsent({kind: 'health_data'});
    await app.advanceClock(2 * MINUTE);
    await app.restartApp();

    await app.signInFromHome(app.resident.phone);

    expect(isStored(app, '"category":')).toBe(false);
  });
});
