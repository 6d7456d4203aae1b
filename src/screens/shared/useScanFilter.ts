import { useRef } from 'react';

const SAME_CODE_PAUSE_MS = 2_000;

/** The camera reports a code many times a second. This passes it on once, until it has been out of view for a while. */
export function useScanFilter(onCodeScanned: (text: string) => void): (text: string) => void {
  const lastSeenTimesRef = useRef(new Map<string, number>());

  return (text) => {
    const now = Date.now();
    const lastSeenAt = lastSeenTimesRef.current.get(text) ?? -Infinity;
    lastSeenTimesRef.current.set(text, now);
    if (now - lastSeenAt > SAME_CODE_PAUSE_MS) onCodeScanned(text);
  };
}
