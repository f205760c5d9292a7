import {screen} from '@testing-library/react-native';
import {generateIdNumber, generatePhone} from '../../../dev/samples/people';
import {DAY} from '../../../domain/time';
import {getWrongCode} from '../../support/accountSteps';
import {
  advanceTimers,
  renderApp,
  tapControl,
  typeText,
} from '../../support/renderApp';

const renderSignedIn = async () => {
  const app = await renderApp();
  const resident = await app.createResident();
  await app.signInFromHome(resident.phone);
  return {app, resident};
};

const readStorage = async app => {
  await advanceTimers(1000);
  return [...app.phone.storedItems.values()].join();
};

test('a cold start requires signing in again, with the phone number prefilled', async () => {
  const {app, resident} = await renderSignedIn();

  await app.restartApp();
  await tapControl(/^Sign in/);

  expect(await screen.findByLabelText('Mobile number')).toHaveDisplayValue(
    resident.phone,
  );
});

test('a landline is rejected with the cause', async () => {
  await renderApp();
  await tapControl(/^Sign in/);

  await typeText('Mobile number', '0571 8842 6610');
  await tapControl('Send code');

  expect(await screen.findByText(/looks like a landline/)).toBeVisible();
});

test('a wrong code shows the reason', async () => {
  const app = await renderApp();
  const phoneNumber = generatePhone();
  await tapControl(/^Sign in/);
  await typeText('Mobile number', phoneNumber);
  await tapControl('Send code');
  await screen.findByText(/^Sent to/);

  await typeText(
    '6-digit code',
    getWrongCode(await app.getLatestCode(phoneNumber)),
  );
  await tapControl('Sign in');

  expect(await screen.findByText(/^That code is wrong/)).toBeVisible();
});

test('an SMS outage keeps the number and offers a retry', async () => {
  const app = await renderApp();
  const phoneNumber = generatePhone();
  await app.setFault('sms', 'down');
  await tapControl(/^Sign in/);
  await typeText('Mobile number', phoneNumber);
  await tapControl('Send code');
  await screen.findByText('Service temporarily unavailable');

  await app.setFault('sms', 'ok');
  await tapControl('Retry');

  await screen.findByText(/^Sent to/);
  expect(await app.getMessages(phoneNumber)).toHaveLength(1);
});

test('a 401 opens Sign-in, which returns to the form with its input', async () => {
  const {app, resident} = await renderSignedIn();
  await tapControl('Profile');
  await tapControl('Saved patients');
  await tapControl('Add a patient');
  await typeText('Full name', '刘䶮');
  await typeText('ID number', generateIdNumber());
  await app.advanceClock(7 * DAY);

  await tapControl('Save');
  await app.signIn(resident.phone);

  expect(await screen.findByLabelText('Full name')).toHaveDisplayValue('刘䶮');
});

describe('the previous user’s data is removed from the phone', () => {
  let app, resident;

  beforeEach(async () => {
    ({app, resident} = await renderSignedIn());
    expect(await readStorage(app)).toContain(resident.phone);
  });

  test('by signing out', async () => {
    await tapControl('Profile');
    await tapControl('Sign out');
    await tapControl('Sign out');

    expect(await readStorage(app)).not.toContain(resident.phone);
  });

  test('by “Remove saved data”', async () => {
    await app.restartApp();

    await tapControl(/^Sign in/);
    await tapControl('Remove saved data');
    await tapControl('Remove');

    expect(await readStorage(app)).not.toContain(resident.phone);
  });

  test('by another person signing in', async () => {
    await app.restartApp();

    await app.signInFromHome(generatePhone());

    expect(await screen.findByText('Identity not verified')).toBeVisible();
    expect(await readStorage(app)).not.toContain(resident.phone);
  });
});
