import type { Phone } from './phone';

/** Types 40 piglets, 12 fatteners and 3 sows into an inspection that is split by size. */
export async function fillMixedHerd(phone: Phone) {
  for (const [name, head, weightKg] of [
    ['Piglet', '40', '200'],
    ['Fattener', '12', '1020'],
    ['Sow or boar', '3', '600'],
  ] as const) {
    await phone.fill(`${name}: head`, head);
    await phone.fill(`${name}: weight`, weightKg);
  }
}

/** Returns the function that tells how many buttons, choices and fields the user has used since this call. */
export async function startCountingTaps({ page }: Phone) {
  const counter = await page.evaluateHandle(() => {
    const taps = { count: 0 };
    // Typing into a field takes one tap on it, which Playwright's fill() leaves out.
    for (const type of ['click', 'input']) document.addEventListener(type, () => taps.count++, true);
    return taps;
  });
  return () => counter.evaluate(({ count }) => count);
}
