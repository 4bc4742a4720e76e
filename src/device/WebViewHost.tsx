import { useImperativeHandle, useMemo, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

import type { PageHostProps } from './services';

// An address outside this list would be opened in the phone's browser; inside it, `isOwnPage` refuses it.
const everyOrigin = ['*'];
const isOwnPage = ({ url }: { url: string }) => url === 'about:blank';
const openNoWindow = () => undefined;

/** The page receives `post` as a message event: on `window` under iOS, and on `document` under Android. */
export function WebViewHost({ ref, html, label, onMessage, onGone }: PageHostProps) {
  const webView = useRef<WebView>(null);
  const source = useMemo(() => ({ html }), [html]);
  useImperativeHandle(ref, () => ({ post: (message) => webView.current?.postMessage(message) }), []);

  return (
    <WebView
      ref={webView}
      source={source}
      accessibilityLabel={label}
      style={styles.page}
      onMessage={(event) => onMessage(event.nativeEvent.data)}
      onContentProcessDidTerminate={() => onGone()}
      onRenderProcessGone={() => onGone()}
      originWhitelist={everyOrigin}
      onShouldStartLoadWithRequest={isOwnPage}
      onOpenWindow={openNoWindow}
      javaScriptCanOpenWindowsAutomatically={false}
      allowFileAccess={false}
      allowsLinkPreview={false}
      dataDetectorTypes={['none']}
      incognito
      cacheEnabled={false}
      domStorageEnabled={false}
      saveFormDataDisabled
      hideKeyboardAccessoryView
      keyboardDisplayRequiresUserAction={false}
      automaticallyAdjustContentInsets={false}
      bounces={false}
      overScrollMode="never"
      setBuiltInZoomControls={false}
      // Pages apply the phone's text size themselves; Android's zoom would upset the terminal's grid.
      textZoom={100}
    />
  );
}

const styles = StyleSheet.create({
  // The default is white, which would flash in dark mode until the page has drawn.
  page: { backgroundColor: 'transparent' },
});
