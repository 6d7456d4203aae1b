import type { PageMessage } from '../types';

declare const ReactNativeWebView: { postMessage: (message: string) => void };

export function sendMessage(message: PageMessage): void {
  ReactNativeWebView.postMessage(JSON.stringify(message));
}
