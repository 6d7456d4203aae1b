import { type ReactNode, useImperativeHandle, useRef, useState } from 'react';
import { WebView } from 'react-native-webview';

import type { PageHostProps } from '../map/types';

export function WebViewPageHost({ ref, html, onMessage }: PageHostProps): ReactNode {
  const webViewRef = useRef<WebView<object>>(null);
  const [restartCount, setRestartCount] = useState(0);
  // reload() cannot recover: iOS would load about:blank in place of html, and Android's view is unusable.
  const restartPage = (): void => setRestartCount((count) => count + 1);

  useImperativeHandle(ref, () => ({
    postMessage: (message) =>
      webViewRef.current?.injectJavaScript(`window.postMessage(${JSON.stringify(message)}, '*'); true;`),
  }));

  return (
    // The default type argument, undefined, makes the library's props type empty.
    <WebView<object>
      key={restartCount}
      ref={webViewRef}
      source={{ html }}
      originWhitelist={['*']}
      scrollEnabled={false}
      onMessage={(event) => onMessage(event.nativeEvent.data)}
      // Both systems end the page's process under memory pressure and leave the view blank.
      onContentProcessDidTerminate={restartPage}
      onRenderProcessGone={restartPage}
    />
  );
}
