import {StyleSheet} from 'react-native';
import {WebView, type WebViewMessageEvent} from 'react-native-webview';
import {type CardEntryViewProps, parseCardEntryMessage} from '../cardEntry';
import {isNavigationAllowed, isSameOrigin} from './cardFormNavigation';

export function CardEntryView({
  url,
  onMessage,
  onLoadError,
  style,
}: CardEntryViewProps) {
  function handleMessage({nativeEvent}: WebViewMessageEvent) {
    // Every frame of the page can post; `nativeEvent.url` identifies the sender.
    if (!isSameOrigin(nativeEvent.url, url)) {
      return;
    }
    const message = parseCardEntryMessage(nativeEvent.data);
    if (message) {
      onMessage(message);
    }
  }

  return (
    <WebView
      source={{uri: url}}
      containerStyle={style}
      style={styles.page}
      // The library opens a URL outside `originWhitelist` in the system
      // browser, so every URL goes to `isNavigationAllowed` instead.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={request =>
        isNavigationAllowed(request, url)
      }
      // A handler prevents new windows from opening.
      onOpenWindow={() => {}}
      allowsLinkPreview={false}
      // No stored cookies, history or form data; no autofill on Android.
      incognito
      cacheEnabled={false}
      webviewDebuggingEnabled={false}
      onMessage={handleMessage}
      onError={() => onLoadError()}
      onHttpError={() => onLoadError()}
      onRenderProcessGone={() => onLoadError()}
      onContentProcessDidTerminate={() => onLoadError()}
    />
  );
}

const styles = StyleSheet.create({
  // eslint-disable-next-line react-native/no-color-literals -- overrides WebView's white default
  page: {backgroundColor: 'transparent'},
});
