import { execFileSync } from 'node:child_process';

import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';

import { PROJECT_ROOT } from '../../environment/paths';

const css = execFileSync(
  process.execPath,
  [require.resolve('tailwindcss/lib/cli'), '--input', 'src/theme/global.css'],
  { cwd: PROJECT_ROOT, env: { ...process.env, NATIVEWIND_OS: 'ios' }, encoding: 'utf8', stdio: 'pipe' },
);

/** Gives NativeWind's native runtime the app's classes, as Metro does. NativeWind clears them before each test. */
export function registerStyles(): void {
  setupAllComponents();
  registerCSS(css, { inlineRem: 16, ignorePropertyWarningRegex: ['^--tw-'] });
}
