import { buildServer } from '../environment/server';

/** Jest's global setup. Test files run in parallel, and one would replace the binary while another starts it. */
export default function buildServerOnce(): void {
  buildServer();
}
