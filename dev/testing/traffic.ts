/** What one phone has sent and received, apart from its photo uploads. */
export interface Traffic {
  requestCount: number;
  /** HTTP bodies and socket messages, as they cross the network. */
  bodyByteCount: number;
  /** HTTP/1.1 request lines and headers. */
  headerByteCount: number;
}

const MESSAGE_HEAD = /^(?:(GET|POST|PATCH) (\S+) )?HTTP\/1\.1[^]*?\r\n\r\n/;

export function createTraffic(): Traffic {
  return { requestCount: 0, bodyByteCount: 0, headerByteCount: 0 };
}

/** Returns the function that adds each chunk of one connection to traffic. On loopback, a message's head starts a chunk. */
export function createConnectionMeter(traffic: Traffic): (chunk: Buffer) => void {
  let isUpload = false;
  return (chunk) => {
    const [head = '', method, path] = MESSAGE_HEAD.exec(chunk.toString('latin1')) ?? [];
    if (method) isUpload = method === 'POST' && path === '/photos';
    if (isUpload) return;
    if (method) traffic.requestCount++;
    traffic.headerByteCount += head.length;
    traffic.bodyByteCount += chunk.length - head.length;
  };
}
