import {WebView} from 'react-native-webview';
import type {WebViewProps} from '../devices';

const PhoneWebView = ({
  url,
  title,
  shouldLoadUrl,
  onLoaded,
  onFailed,
  onMessage,
}: WebViewProps) => (
  <WebView
    source={{uri: url}}
    accessibilityLabel={title}
    // The library passes URLs outside `originWhitelist` to the OS, bypassing `shouldLoadUrl`.
    originWhitelist={['*']}
    onShouldStartLoadWithRequest={request => shouldLoadUrl(request.url)}
    // Android skips that check for POST requests, and allows the load if the check times out.
    onLoadStart={({nativeEvent}) => {
      if (
        nativeEvent.url.startsWith('http') &&
        !shouldLoadUrl(nativeEvent.url)
      ) {
        onFailed();
      }
    }}
    setSupportMultipleWindows={false}
    incognito
    allowsInlineMediaPlayback
    mediaPlaybackRequiresUserAction={false}
    onLoad={onLoaded}
    onError={onFailed}
    onHttpError={onFailed}
    onMessage={event => onMessage(event.nativeEvent.data)}
  />
);

export default PhoneWebView;
