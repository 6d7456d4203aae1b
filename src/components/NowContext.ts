import { createContext, use } from 'react';

export const NowContext = createContext(0);

/** The time in epoch milliseconds, for display. It advances in steps, and re-renders its readers at each. */
export function useNow(): number {
  return use(NowContext);
}
