import { WebSocket } from 'ws';

// React Native has a global WebSocket, and Node 20 does not.
Object.assign(globalThis, { WebSocket });
