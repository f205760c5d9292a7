import {screen} from '@testing-library/react-native';
import {AccessibilityInfo, Dimensions} from 'react-native';
import {unavailable} from '../../../src/network/apiError';
import {
  advanceTimers,
  renderApp,
  tapControl,
  typeText,
} from '../../support/renderApp';

const SEARCH_LABEL = 'Search services, doctors, bus lines';

const setSystemFontScale = fontScale =>
  Dimensions.set({window: {width: 390, height: 844, scale: 3, fontScale}});

const searchFor = async query => {
  await tapControl(SEARCH_LABEL, 'link');
  await typeText(SEARCH_LABEL, query);
  await advanceTimers(300);
};

const renderWithSearch = search =>
  renderApp({decorateApi: api => ({...api, home: {...api.home, search}})});

beforeEach(() => setSystemFontScale(1));

describe('display', () => {
  test('one tap on Home turns on elder mode, which survives a restart', async () => {
    const app = await renderApp();

    await tapControl('Elder mode');
    await app.restartApp();

    expect(screen.getByText('Sign in')).toHaveStyle({fontSize: 20});
  });

  test('the largest text size renders body text at 32 points', async () => {
    await renderApp({persistedState: {preferences: {elder: true}}});
    await tapControl('Profile');
    await tapControl('Display and text size');

    await tapControl('Largest', 'radio');

    expect(screen.getByText('Largest')).toHaveStyle({fontSize: 32});
  });

  test('the system font scale is applied exactly once', async () => {
    setSystemFontScale(1.5);

    await renderApp();

    expect(screen.getByText('Sign in')).toHaveStyle({fontSize: 24});
    expect(screen.getByText('Sign in')).toHaveProp('allowFontScaling', false);
  });
});

describe('search', () => {
  test('a locked feature sends a guest to Sign-in', async () => {
    await renderApp();
    await searchFor('gjj');

    await tapControl('Opens after you sign in');

    expect(await screen.findByLabelText('Mobile number')).toBeVisible();
  });

  test('typing sends one request, for the final text', async () => {
    const search = jest.fn(async () => ({items: [], partial: false}));
    await renderWithSearch(search);
    await tapControl(SEARCH_LABEL, 'link');

    for (const text of ['j', 'jz', ' jzz ']) {
      await typeText(SEARCH_LABEL, text);
    }
    await advanceTimers(300);

    expect(search.mock.calls.map(([input]) => input)).toEqual([{q: 'jzz'}]);
  });

  test('features are still listed when the server is unavailable', async () => {
    await renderWithSearch(() => Promise.reject(unavailable()));

    await searchFor('关怀版');

    expect(
      await screen.findByText('Service temporarily unavailable'),
    ).toBeVisible();
    expect(screen.getByRole('button', {name: 'Elder mode'})).toBeVisible();
  });

  test('an empty partial response is not reported as nothing found', async () => {
    await renderWithSearch(async () => ({items: [], partial: true}));

    await searchFor('28');

    expect(
      await screen.findByText(/^Some results couldn’t be loaded/),
    ).toBeVisible();
    expect(screen.queryByText('Nothing found')).toBeNull();
  });

  test('offline, the previous query’s hits are not shown for a new query', async () => {
    const hit = {kind: 'busLine', id: '28', title: 'Line 28', subtitle: ''};
    const app = await renderWithSearch(async () => ({
      items: [hit],
      partial: false,
    }));
    await searchFor('28');
    await screen.findByText('Line 28');
    await app.phone.setOnline(false);

    await typeText(SEARCH_LABEL, '104');
    await advanceTimers(300);

    expect(screen.queryByText('Line 28')).toBeNull();
  });

  test('a query over the length limit gets a message that names the limit', async () => {
    await renderApp();

    await searchFor('q'.repeat(101));

    expect(await screen.findByText(/100 characters/)).toBeVisible();
  });

  test('the result count is announced to screen readers', async () => {
    await renderApp();

    await searchFor('亲情版');
    await advanceTimers(100);

    expect(
      AccessibilityInfo.announceForAccessibilityWithOptions,
    ).toHaveBeenLastCalledWith('1 result', {queue: true});
  });
});
