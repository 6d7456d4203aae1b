import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';

import { createConnectionMeter, createTraffic, type Traffic } from './traffic';

/** `requestsOnly` lets a request take effect, and cuts the connection before its response. */
type SignalState = 'on' | 'off' | 'requestsOnly';

/** One phone's connection to a server on loopback. */
export interface SignalProxy {
  url: string;
  traffic: Traffic;
  setState: (state: SignalState) => void;
  stop: () => Promise<void>;
}

export async function startSignalProxy(serverUrl: string): Promise<SignalProxy> {
  const { hostname, port } = new URL(serverUrl);
  const phoneSockets = new Set<Socket>();
  const traffic = createTraffic();
  let state: SignalState = 'on';

  const proxy = createServer({ noDelay: true }, (phoneSocket) => {
    if (state === 'off') return void phoneSocket.destroy();
    const serverSocket = connect({ host: hostname, port: Number(port), noDelay: true });
    phoneSockets.add(phoneSocket);
    phoneSocket.pipe(serverSocket);
    serverSocket.on('data', (chunk) => (state === 'on' ? phoneSocket.write(chunk) : phoneSocket.destroy()));
    const countChunk = createConnectionMeter(traffic);
    for (const socket of [phoneSocket, serverSocket]) {
      socket.on('data', countChunk);
      // A close follows every error.
      socket.on('error', () => undefined);
      socket.on('close', () => {
        phoneSockets.delete(phoneSocket);
        phoneSocket.destroy();
        serverSocket.destroy();
      });
    }
  }).listen(0, '127.0.0.1');
  await once(proxy, 'listening');

  function setState(nextState: SignalState): void {
    state = nextState;
    if (state === 'off') phoneSockets.forEach((socket) => socket.destroy());
  }

  return {
    url: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`,
    traffic,
    setState,
    async stop() {
      setState('off');
      await once(proxy.close(), 'close');
    },
  };
}
