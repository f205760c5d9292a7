import {WebView} from 'react-native-webview';
import type {WebViewProps} from '../devices';

const PhoneWebView = ({
  url,
  title,
  mayLoad,
  onLoaded,
  onFailed,
  onMessage,
}: WebViewProps) => (
  <WebView
    source={{uri: url}}
    accessibilityLabel={title}
    // The library hands whatever is off this list to the system, so `mayLoad` must see everything.
    originWhitelist={['*']}
    onShouldStartLoadWithRequest={request => mayLoad(request.url)}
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
