import {screen} from '@testing-library/react-native';
import {generateIdNumber, generatePhone} from '../../../dev/samples/people';
import {createUnverifiedError} from '../../../domain/errors';
import {ApiError} from '../../../src/network/apiError';
import {finishCheck} from '../../support/accountSteps';
import {
  advanceTimers,
  renderApp,
  tapControl,
  typeText,
} from '../../support/renderApp';

const ID_NUMBER = generateIdNumber();

const fillInIdentity = async (options?) => {
  const app = await renderApp(options);
  await app.signInFromHome(generatePhone());
  await tapControl(/Identity not verified/);
  await typeText('Full name', '林晓东');
  await typeText('ID number', ID_NUMBER);
  return app;
};

const agreeToFaceCheck = () =>
  tapControl(/I agree to a face check/, 'checkbox');

const runFaceCheck = async outcome => {
  await tapControl('Start face check');
  await tapControl(outcome);
  await advanceTimers(100);
};

test('the face check does not start without consent', async () => {
  await fillInIdentity();

  await tapControl('Start face check');

  expect(await screen.findByText(/^Tick “I agree/)).toBeVisible();
  expect(screen.queryByText('Face matches')).toBeNull();
});

test('a failed check shows the reason and the service counter, and keeps the input', async () => {
  await fillInIdentity();
  await agreeToFaceCheck();

  await runFaceCheck('Face does not match');

  expect(await screen.findByText(/The face did not match/)).toBeVisible();
  expect(screen.getByText(/Counter 3 at the Civic Centre/)).toBeVisible();
  expect(screen.getByLabelText('ID number')).toHaveDisplayValue(ID_NUMBER);
});

test('going back from the face check returns to the filled-in form', async () => {
  await fillInIdentity();
  await agreeToFaceCheck();
  await tapControl('Start face check');
  await screen.findByText('Face matches');

  await tapControl('Back');

  expect(await screen.findByLabelText('ID number')).toHaveDisplayValue(
    ID_NUMBER,
  );
});

test('the locked screen changes to verified when the counter completes the check', async () => {
  const app = await fillInIdentity();
  await agreeToFaceCheck();
  for (let index = 0; index < 3; index++) {
    await runFaceCheck('Face does not match');
  }
  await screen.findByText(/You can try again on .*, 09:00\./);

  await finishCheck(app, ID_NUMBER, {passed: true, atCounter: true});
  await advanceTimers(15_000);

  expect(await screen.findByText(/^You can now book/)).toBeVisible();
});

test('neither the ID number nor the token is stored on the phone', async () => {
  let signIn;
  const app = await fillInIdentity({
    decorateApi: api => {
      signIn = jest.spyOn(api.account, 'signIn');
      return api;
    },
  });
  await agreeToFaceCheck();

  await runFaceCheck('Face matches');
  await advanceTimers(1000);

  const {token} = await signIn.mock.results[0].value;
  const storedText = [...app.phone.storedItems.values()].join();
  expect(storedText).toContain('林晓东');
  expect(storedText).not.toMatch(new RegExp(`${ID_NUMBER}|${token}`));
});

test('a 403 opens Verify, which returns to the form with its input', async () => {
  const app = await renderApp({
    decorateApi: api => {
      jest
        .spyOn(api.patients, 'addPatient')
        .mockRejectedValueOnce(
          new ApiError(403, createUnverifiedError().toResponse('en')),
        );
      return api;
    },
  });
  await app.signInFromHome((await app.createResident()).phone);
  await tapControl('Profile');
  await tapControl('Saved patients');
  await tapControl('Add a patient');
  await typeText('Full name', '刘䶮');
  await typeText('ID number', ID_NUMBER);

  await tapControl('Save');
  await screen.findByRole('heading', {name: 'Verify identity'});
  await tapControl('Continue');

  expect(await screen.findByLabelText('Full name')).toHaveDisplayValue('刘䶮');
});

test('a render error shows the fallback, which returns to Home with the session intact', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const WebView = () => {
    throw new Error('WebView failed to render');
  };
  await fillInIdentity({devices: {WebView}});
  await agreeToFaceCheck();

  await tapControl('Start face check');
  await screen.findByText('Something went wrong');
  await tapControl('Back to Home');

  expect(await screen.findByText('Identity not verified')).toBeVisible();
  consoleError.mockRestore();
});
