import {screen} from '@testing-library/react-native';
import {wrapApi} from '../../../src/network/api';
import {advanceTimers, renderApp, tapControl} from '../../support/renderApp';

const renderWithRequestLog = async (options?) => {
  const endpoints = [];
  const app = await renderApp({
    ...options,
    decorateApi: api =>
      wrapApi(api, (send, endpoint) => (input, requestOptions) => {
        endpoints.push(endpoint);
        return send(input, requestOptions);
      }),
  });
  return {app, endpoints};
};

describe('first run', () => {
  const renderFirstRun = () =>
    renderWithRequestLog({persistedState: {privacy: {}}});

  test('shows the notice and sends no request', async () => {
    const {endpoints} = await renderFirstRun();
    await advanceTimers(1000);

    expect(screen.getByText('Welcome to Linban')).toBeVisible();
    expect(endpoints).toEqual([]);
  });

  test('declining opens Home, also after a restart', async () => {
    const {app} = await renderFirstRun();

    await tapControl('Just browse');
    await app.restartApp();

    expect(await screen.findByRole('button', {name: /^Buses/})).toBeVisible();
  });

  test('a guest who declined must agree before the sign-in form appears', async () => {
    await renderFirstRun();
    await tapControl('Just browse');
    await tapControl(/^Sign in/);
    expect(screen.queryByLabelText('Mobile number')).toBeNull();

    await tapControl('Agree and continue');

    expect(await screen.findByLabelText('Mobile number')).toBeVisible();
  });

  test('agreeing on the full notice counts as the answer', async () => {
    await renderFirstRun();
    await tapControl('Read the privacy notice');

    await tapControl('Agree');
    await tapControl(/^Sign in/);

    expect(await screen.findByLabelText('Mobile number')).toBeVisible();
  });
});

describe('health data consent', () => {
  const openMedicalInsuranceWithoutConsent = async () => {
    const {app, endpoints} = await renderWithRequestLog();
    const resident = await app.createResident();
    await resident.api.privacy.withdrawConsent({kind: 'health_data'});
    await app.signInFromHome(resident.phone);
    await tapControl(/^My Records/);
    await tapControl(/^Medical insurance/);
    await screen.findByText('May we use your health data?');
    return {endpoints, resident};
  };

  test('no health data is requested before the user agrees', async () => {
    const {endpoints} = await openMedicalInsuranceWithoutConsent();

    expect(endpoints.filter(({consent}) => consent)).toEqual([]);
  });

  test('agreeing records the consent and loads the screen', async () => {
    const {endpoints, resident} = await openMedicalInsuranceWithoutConsent();

    await tapControl('Agree and continue');
    await advanceTimers(100);

    const {consents} = await resident.api.account.getCurrentUser({});
    expect(consents).toContain('health_data');
    expect(endpoints.map(({path}) => path)).toContain(
      '/records/medical-insurance',
    );
  });
});

describe('privacy rights', () => {
  const openPrivacy = async () => {
    const app = await renderApp();
    const resident = await app.createResident();
    await app.signInFromHome(resident.phone);
    await tapControl('Profile');
    await tapControl('Privacy');
    return {app, resident};
  };

  test('a withdrawn consent can be given again', async () => {
    await openPrivacy();
    await tapControl('Withdraw consent: Health data');
    await tapControl('Withdraw');
    await screen.findByText(/^Withdrawn /);

    await tapControl('Give consent: Health data');
    await tapControl('Agree and continue');

    expect(
      await screen.findByRole('button', {
        name: 'Withdraw consent: Health data',
      }),
    ).toBeVisible();
  });

  test('withdrawing agreement to the notice signs out and requires agreeing again', async () => {
    await openPrivacy();
    await tapControl(/^Privacy notice/);

    await tapControl('Withdraw my agreement');
    await tapControl('Withdraw');
    await tapControl(/^Sign in/);

    expect(await screen.findByText('Before you sign in')).toBeVisible();
  });

  test('the export is shared as JSON', async () => {
    const {app, resident} = await openPrivacy();

    await tapControl(/^Export my data/);
    await tapControl('Prepare my copy');
    await tapControl('Save or share');

    expect(JSON.parse(app.phone.sharedTexts[0]).user.phone).toBe(
      resident.phone,
    );
  });

  test('deleting the account also clears the phone', async () => {
    const {app, resident} = await openPrivacy();
    await tapControl(/^Delete account/);
    await screen.findByText('This can’t be undone');

    await tapControl('Delete my account');
    await tapControl('Yes, delete');
    await advanceTimers(1000);

    expect(screen.getByText('Your account is deleted')).toBeVisible();
    expect([...app.phone.storedItems.values()].join()).not.toContain(
      resident.phone,
    );
  });
});

test('About shows a guest the version, operator, filing number and hotlines', async () => {
  await renderApp();

  await tapControl('Profile');
  await tapControl('About Linban');

  for (const text of [
    /^Version \d/,
    'Qinghe Government Services Centre',
    '清ICP备00000000号-1A',
    'Call 12345',
    'Call 12393',
  ]) {
    expect(await screen.findByText(text)).toBeVisible();
  }
});

test('Profile does not offer email receipts when the deployment has no mail server', async () => {
  let getEmailSettings;
  const app = await renderApp({
    decorateApi: api => {
      getEmailSettings = jest
        .spyOn(api.mail, 'getEmailSettings')
        .mockResolvedValue({available: false});
      return api;
    },
  });
  await app.signInFromHome((await app.createResident()).phone);

  await tapControl('Profile');
  await advanceTimers(100);

  expect(getEmailSettings).toHaveBeenCalled();
  expect(screen.queryByText('Email receipts')).toBeNull();
});
