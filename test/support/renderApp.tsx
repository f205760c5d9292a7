import {
  act,
  fireEventAsync,
  renderAsync,
  screen,
} from '@testing-library/react-native';
import {createMemoryBackend} from '../../dev/memory/backend';
import App from '../../src/App';
import {createApiDriver} from './apiDriver';
import {createFakePhone} from './devices';
import {
  INITIAL_PERSISTED_STATE,
  serializePersistedState,
} from './persistedState';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

export const tapControl = async (name, role = 'button') =>
  fireEventAsync.press((await screen.findAllByRole(role, {name})).at(-1));

export const typeText = async (label, text) =>
  fireEventAsync.changeText(await screen.findByLabelText(label), text);

export const advanceTimers = milliseconds =>
  act(() => jest.advanceTimersByTimeAsync(milliseconds));

/** Renders the whole app on the in-memory `Api`. `decorateApi` can intercept its requests. */
export const renderApp = async ({
  decorateApi = api => api,
  persistedState = {},
  devices = {},
} = {}) => {
  const {api, callBackOffice, WebView} = createMemoryBackend();
  const driver = createApiDriver(api, callBackOffice);
  const phone = createFakePhone();
  phone.storedItems.set(
    'persist:linban',
    serializePersistedState({...INITIAL_PERSISTED_STATE, ...persistedState}),
  );
  await driver.resetToNextMorning();

  const mountApp = async () => {
    await renderAsync(
      <App
        api={decorateApi(api)}
        devices={{...phone.devices, WebView, ...devices}}
      />,
    );
    await screen.findAllByText(/Linban|邻办/, {includeHiddenElements: true});
  };
  await mountApp();

  const signIn = async phoneNumber => {
    await typeText('Mobile number', phoneNumber);
    await tapControl('Send code');
    await screen.findByText(/^Sent to/);
    await typeText('6-digit code', await driver.getLatestCode(phoneNumber));
    await tapControl('Sign in');
    await advanceTimers(100);
  };

  return {
    ...driver,
    phone,
    signIn,

    async signInFromHome(phoneNumber) {
      await tapControl(/^Sign in/);
      await signIn(phoneNumber);
    },

    /** Simulates a cold start: only the phone's storage survives. */
    async restartApp() {
      await advanceTimers(1000);
      await screen.unmountAsync();
      await mountApp();
    },
  };
};
