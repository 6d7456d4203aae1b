import { useRef } from 'react';

const REPEAT_TIMEOUT_MS = 2_000;

/** The camera reports a code many times a second. This passes it on again only after REPEAT_TIMEOUT_MS out of view. */
export function useScanFilter(onCodeScanned: (text: string) => void): (text: string) => void {
  const lastSeenTimesRef = useRef(new Map<string, number>());

  return (text) => {
    const now = Date.now();
    const lastSeenAt = lastSeenTimesRef.current.get(text) ?? -Infinity;
    lastSeenTimesRef.current.set(text, now);
    if (now - lastSeenAt > REPEAT_TIMEOUT_MS) onCodeScanned(text);
  };
}
