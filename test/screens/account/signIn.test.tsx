import {screen} from '@testing-library/react-native';
import {generatePhone} from '../../../dev/samples/people';
import {renderApp, tapControl} from '../../support/renderApp';

test('a cold start requires signing in again, with the phone number prefilled', async () => {
  const app = await renderApp();
  const phoneNumber = generatePhone();
  await app.signInFromHome(phoneNumber);

  await app.restartApp();
  await tapControl(/^Sign in/);

  expect(await screen.findByLabelText('Mobile number')).toHaveDisplayValue(
    phoneNumber,
  );
});
