import {screen} from '@testing-library/react-native';
import {MINUTE} from '../../../domain/time';
import {wrapApi} from '../../../src/network/api';
import {unavailable} from '../../../src/network/apiError';
import {PROBE_TIMEOUT} from '../../../src/network/signInOutage';
import {advanceTimers} from '../../support/renderApp';
import {
  expectNoText,
  expectText,
  renderAsResident,
  tapControls,
} from '../records/recordsDriver';

const failRequest = () => Promise.reject(unavailable());
const hangRequest = () => new Promise(() => {});

/** Caches a booking and the records, then restarts with `interceptRequest` replacing every request. */
const restartWithCache = async (interceptRequest?) => {
  const network = {interceptRequest: undefined};
  const app = await renderAsResident({
    decorateApi: api =>
      wrapApi(
        api,
        send =>
          (...args) =>
            (network.interceptRequest ?? send)(...args),
      ),
  });
  await app.createPaidBooking(app.resident, await app.createSlot());
  await app.phone.setOnline(false);
  await app.phone.setOnline(true);
  await tapControls(/My Records/);
  await expectText(app.fundBalance);
  await app.advanceClock(MINUTE);
  network.interceptRequest = interceptRequest;
  await app.restartApp();
  await advanceTimers(PROBE_TIMEOUT);
  return {...app, network};
};

test.each([
  ['the server is down', failRequest],
  ['the network has no internet', hangRequest],
])(
  'the check-in code opens after a cold start when %s',
  async (_, interceptRequest) => {
    await restartWithCache(interceptRequest);

    await tapControls(/General Practice/);

    expect(await screen.findByLabelText(/Check-in QR code/)).toBeOnTheScreen();
  },
);

test('records open from Sign-in when no code can be sent', async () => {
  const app = await restartWithCache();
  await app.setFault('sms', 'down');

  await tapControls(/My Records/, 'Send code', 'Show what’s saved');

  await expectText(app.fundBalance);
});

test('an open check-in code stays on screen when the outage ends', async () => {
  const {network} = await restartWithCache(failRequest);
  await tapControls(/General Practice/);

  network.interceptRequest = undefined;
  await advanceTimers(2 * MINUTE);

  expect(screen.getByLabelText(/Check-in QR code/)).toBeOnTheScreen();
});

test('sign-in is required again when the outage ends', async () => {
  const {network, fundBalance} = await restartWithCache(failRequest);

  network.interceptRequest = undefined;
  await advanceTimers(MINUTE);
  await tapControls(/My Records/);

  await expectText('Send code');
  expectNoText(fundBalance);
});
