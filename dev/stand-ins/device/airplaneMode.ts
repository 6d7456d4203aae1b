import { phoneControls } from './controls';

/** An address that the browser refuses without sending anything, which the app sees as a network error. */
const BLOCKED_ORIGIN = '127.0.0.1:1';

/** Makes the page's requests and sockets to apiUrl fail while the pretend phone is in airplane mode. */
export function installAirplaneMode(apiUrl: string): void {
  const apiOrigin = new URL(apiUrl).host;
  const routeUrl = (url: string | URL): string =>
    phoneControls.getState().isAirplaneMode ? String(url).replace(apiOrigin, BLOCKED_ORIGIN) : String(url);

  window.XMLHttpRequest = class extends XMLHttpRequest {
    override open(method: string, url: string | URL): void {
      super.open(method, routeUrl(url));
    }
  };

  window.WebSocket = class extends WebSocket {
    constructor(url: string | URL, protocols?: string | string[]) {
      super(routeUrl(url), protocols);
      const unsubscribe = phoneControls.subscribe(() => routeUrl(url) !== String(url) && this.close());
      this.addEventListener('close', unsubscribe);
    }
  };
}
