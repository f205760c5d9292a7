import {render} from '@testing-library/react-native';
import {WebView} from 'react-native-webview';
import PhoneWebView from '../../src/shared/services/phone/PhoneWebView';

jest.mock('react-native-webview', () => ({WebView: jest.fn(() => null)}));

const ALLOWED_URL = 'https://bank.example.org/cashier';
const BLOCKED_URL = 'https://other.example.org/';

const renderWebView = () => {
  const callbacks = {
    onLoaded: jest.fn(),
    onFailed: jest.fn(),
    onMessage: jest.fn(),
  };
  render(
    <PhoneWebView
      url={ALLOWED_URL}
      title="Payment"
      shouldLoadUrl={url => url === ALLOWED_URL}
      {...callbacks}
    />,
  );
  const [nativeProps] = WebView.mock.lastCall;
  return {nativeProps, ...callbacks};
};

test('loads the URL without request headers', () => {
  expect(renderWebView().nativeProps.source).toEqual({uri: ALLOWED_URL});
});

test.each([
  [ALLOWED_URL, true],
  [BLOCKED_URL, false],
])('answers a navigation to %s with %s', (url, expected) => {
  expect(renderWebView().nativeProps.onShouldStartLoadWithRequest({url})).toBe(
    expected,
  );
});

test('fails if a blocked URL starts loading without the navigation check', () => {
  const {nativeProps, onFailed} = renderWebView();

  nativeProps.onLoadStart({nativeEvent: {url: BLOCKED_URL}});

  expect(onFailed).toHaveBeenCalled();
});

test('does not fail when an allowed URL starts loading', () => {
  const {nativeProps, onFailed} = renderWebView();

  nativeProps.onLoadStart({nativeEvent: {url: ALLOWED_URL}});

  expect(onFailed).not.toHaveBeenCalled();
});

test('forwards the data of a posted message', () => {
  const {nativeProps, onMessage} = renderWebView();

  nativeProps.onMessage({nativeEvent: {data: 'finished'}});

  expect(onMessage).toHaveBeenCalledWith('finished');
});
