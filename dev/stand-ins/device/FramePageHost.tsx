import { type ReactNode, useEffect, useImperativeHandle, useRef } from 'react';

import type { PageHostProps } from '@/device/map/types';

/** Gives the page the message channel that react-native-webview gives it on a phone. */
const BRIDGE_SCRIPT = `<script>ReactNativeWebView = { postMessage: (message) => parent.postMessage(message, '*') }</script>`;

export function FramePageHost({ ref, html, title, onMessage }: PageHostProps): ReactNode {
  const frameRef = useRef<HTMLIFrameElement>(null);

  useImperativeHandle(ref, () => ({
    postMessage: (message) => frameRef.current?.contentWindow?.postMessage(message, '*'),
  }));

  useEffect(() => {
    const handleMessage = (event: MessageEvent<string>): void => {
      if (event.source === frameRef.current?.contentWindow) onMessage(event.data);
    };
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onMessage]);

  return (
    <iframe
      ref={frameRef}
      title={title}
      srcDoc={html.replace('<head>', `<head>${BRIDGE_SCRIPT}`)}
      style={{ flex: 1, minHeight: 0, border: 0 }}
    />
  );
}
