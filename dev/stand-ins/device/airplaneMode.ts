import { phoneControls } from './controls';

/** The close code of a connection that failed. */
const ABNORMAL_CLOSURE = 1006;

/** Fails as a socket does without a network, and connects to nothing. */
class FailedSocket {
  onerror: ((event: Event) => void) | null = null;
  onclose: ((event: CloseEvent) => void) | null = null;
  private readonly failureTimer = setTimeout(() => {
    this.onerror?.(new Event('error'));
    this.onclose?.(new CloseEvent('close', { code: ABNORMAL_CLOSURE }));
  });

  close(): void {
    clearTimeout(this.failureTimer);
  }
}

/** Makes the page's requests and sockets to apiUrl fail, without being sent, while the pretend phone is in airplane mode. */
export function installAirplaneMode(apiUrl: string): void {
  const apiHost = new URL(apiUrl).host;
  const isBlocked = (url: string | URL): boolean =>
    phoneControls.getState().isAirplaneMode && new URL(url, location.href).host === apiHost;

  window.XMLHttpRequest = class extends XMLHttpRequest {
    private url: string | URL = '';

    override open(method: string, url: string | URL): void {
      this.url = url;
      super.open(method, url);
    }

    override send(body?: XMLHttpRequestBodyInit | null): void {
      if (isBlocked(this.url)) setTimeout(() => this.dispatchEvent(new ProgressEvent('error')));
      else super.send(body);
    }
  };

  // A subclass could not skip the connection, which the browser's constructor starts.
  window.WebSocket = new Proxy(WebSocket, {
    construct(BrowserSocket, [url, protocols]: ConstructorParameters<typeof WebSocket>) {
      if (isBlocked(url)) return new FailedSocket();
      const socket = new BrowserSocket(url, protocols);
      const unsubscribe = phoneControls.subscribe(() => isBlocked(url) && socket.close());
      socket.addEventListener('close', unsubscribe);
      return socket;
    },
  });
}
