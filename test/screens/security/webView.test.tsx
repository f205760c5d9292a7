import {act, screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {WebView} from 'react-native-webview';
import {generateIdNumber, generatePhone} from '../../../dev/samples/people';
import PhoneWebView from '../../../src/shared/services/phone/PhoneWebView';
import {
  advanceTimers,
  renderApp,
  tapControl,
  typeText,
} from '../../support/renderApp';

jest.mock('react-native-webview', () => ({WebView: jest.fn(() => null)}));

beforeEach(() => {
  WebView.mockClear();
  jest.spyOn(Linking, 'openURL').mockReset().mockResolvedValue(undefined);
});

/** Starts a face check with the phone's web view adapter and returns the session token. */
const startFaceCheck = async (pageUrl?) => {
  let signIn;
  const app = await renderApp({
    devices: {WebView: PhoneWebView},
    decorateApi: api => {
      signIn = jest.spyOn(api.account, 'signIn');
      if (pageUrl) {
        jest.spyOn(api.account, 'openCheck').mockResolvedValue({url: pageUrl});
      }
      return api;
    },
  });
  await app.signInFromHome(generatePhone());
  await tapControl(/Identity not verified/);
  await typeText('Full name', '林晓东');
  await typeText('ID number', generateIdNumber());
  await tapControl(/I agree to a face check/, 'checkbox');
  await tapControl('Start face check');
  await advanceTimers(100);
  return (await signIn.mock.results[0].value).token;
};

const getNativeProps = () => WebView.mock.lastCall[0];

/** Navigates to each of `urls` and returns those that the web view may load. */
const filterLoadedUrls = async urls => {
  const {onShouldStartLoadWithRequest} = getNativeProps();
  let loadedUrls;
  await act(async () => {
    loadedUrls = urls.filter(url => onShouldStartLoadWithRequest({url}));
  });
  return loadedUrls;
};

test('loads only URLs on an allowed origin', async () => {
  await startFaceCheck();
  const {origin, host} = new URL(getNativeProps().source.uri);

  const loadedUrls = await filterLoadedUrls([
    `${origin}/next?step=2`,
    `${origin}.other.example/`,
    `${origin}@other.example/`,
    `${origin}:8443/`,
    `${origin}\\@other.example/`,
    `http://${host}/`,
    `https://other.example/${origin}/`,
    `blob:${origin}/page`,
    'data:text/html,page',
    'file:///data/data/com.linban.app/',
    'alipays://platformapi/startapp',
  ]);

  expect(loadedUrls).toEqual([`${origin}/next?step=2`]);
});

test('passes only listed wallet schemes to the system', async () => {
  await startFaceCheck();
  const walletUrls = ['alipays://platformapi/startapp', 'weixin://wap/pay'];

  await filterLoadedUrls([
    ...walletUrls,
    'weixin.other://wap/pay',
    'intent://pay#Intent;scheme=weixin;end',
    'https://other.example/?next=weixin://wap/pay',
    'tel:12345',
    'sms:10690000?body=text',
  ]);

  expect(Linking.openURL.mock.calls.flat()).toEqual(walletUrls);
  // The library itself would pass every URL outside this list to the system.
  expect(getNativeProps().originWhitelist).toEqual(['*']);
});

test('does not open a page that the server names on another origin', async () => {
  await startFaceCheck('https://other.example/check');

  expect(
    await screen.findByText('Service temporarily unavailable'),
  ).toBeVisible();
  expect(WebView).not.toHaveBeenCalled();
});

test('never receives the session token', async () => {
  const token = await startFaceCheck();

  const serializedProps = JSON.stringify(WebView.mock.calls);

  expect(serializedProps).toContain('"uri":"https://');
  expect(serializedProps).not.toContain(token);
});
