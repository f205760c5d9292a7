import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {createMemoryBackend} from '../../dev/memory/backend';
import App from '../../src/App';
import {testDevices} from './devices';
import {createApiDriver} from './apiDriver';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

export const tap = async (name, role = 'button') =>
  fireEvent.press((await screen.findAllByRole(role, {name})).at(-1));

export const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

export const pass = milliseconds =>
  act(() => jest.advanceTimersByTimeAsync(milliseconds));

/** The whole app on the in-memory Api. `restart` kills it and keeps only the phone's storage. */
export const renderApp = async ({wrap = api => api, ...overrides} = {}) => {
  const {api, callBackOffice, WebView} = createMemoryBackend();
  const driver = createApiDriver(api, callBackOffice);
  const phone = testDevices();
  await driver.nextMorning();

  const start = async () => {
    render(
      <App
        api={wrap(api)}
        devices={{...phone.devices, WebView, ...overrides}}
      />,
    );
    await screen.findByText(/^(Linban|邻办)$/);
  };
  await start();

  const signIn = async number => {
    await type('Mobile number', number);
    await tap('Send code');
    await screen.findByText(/^Sent to/);
    await type('6-digit code', await driver.codeSentTo(number));
    await tap('Sign in');
    await pass(100);
  };

  return {
    ...driver,
    phone,
    signIn,

    async signInFromHome(number) {
      await tap(/^Sign in/);
      await signIn(number);
    },

    async restart() {
      await pass(1000);
      screen.unmount();
      await start();
    },
  };
};
