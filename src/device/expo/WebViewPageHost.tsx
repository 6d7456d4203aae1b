import { type ReactNode, useImperativeHandle, useRef } from 'react';
import { WebView } from 'react-native-webview';

import type { PageHostProps } from '../map/types';

export function WebViewPageHost({ ref, html, onMessage }: PageHostProps): ReactNode {
  const webViewRef = useRef<WebView<object>>(null);

  useImperativeHandle(ref, () => ({
    postMessage: (message) =>
      webViewRef.current?.injectJavaScript(`window.postMessage(${JSON.stringify(message)}, '*'); true;`),
  }));

  return (
    // The default type argument, undefined, makes the library's props type empty.
    <WebView<object>
      ref={webViewRef}
      source={{ html }}
      originWhitelist={['*']}
      scrollEnabled={false}
      onMessage={(event) => onMessage(event.nativeEvent.data)}
      // iOS ends the page's process under memory pressure and leaves the view blank.
      onContentProcessDidTerminate={() => webViewRef.current?.reload()}
    />
  );
}
