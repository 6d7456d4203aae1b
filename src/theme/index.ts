import colors from './colors.json';

/** The Tailwind theme's colours, for props that take a value instead of a class. */
export { colors };

export type ColorName = keyof typeof colors;

/** A meaning that is drawn as a strong colour on its pale tint. */
export type Tone = 'brand' | 'info' | 'success' | 'warning' | 'danger' | 'neutral';

export const toneColors: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  brand: { foreground: 'brand', background: 'brand-tint' },
  info: { foreground: 'info', background: 'info-tint' },
  success: { foreground: 'success', background: 'success-tint' },
  warning: { foreground: 'warning', background: 'warning-tint' },
  danger: { foreground: 'danger', background: 'danger-tint' },
  neutral: { foreground: 'ink', background: 'mist' },
};

export const floatingShadow = { boxShadow: `0 2px 10px ${colors.ink}26` };
