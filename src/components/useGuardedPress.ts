import { useRef, useState } from 'react';

/** Ignores presses while the promise of an earlier one is pending, because a gloved tap often lands twice. */
export function useGuardedPress(onPress: () => unknown): { isBusy: boolean; handlePress: () => void } {
  // State alone would let a second press through before the next render.
  const isBusyRef = useRef(false);
  const [isBusy, setIsBusy] = useState(false);

  function setBusy(value: boolean): void {
    isBusyRef.current = value;
    setIsBusy(value);
  }

  function handlePress(): void {
    if (isBusyRef.current) return;
    const result = onPress();
    if (!(result instanceof Promise)) return;
    setBusy(true);
    void result.finally(() => setBusy(false));
  }

  return { isBusy, handlePress };
}
