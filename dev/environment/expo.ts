import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { PROJECT_ROOT } from './paths';

/** Runs the Expo CLI without Expo's hosted services, and rejects if it fails. */
export async function runExpo(args: string[], env: Record<string, string> = {}): Promise<void> {
  const child = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: PROJECT_ROOT,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    stdio: 'inherit',
  });
  process.once('exit', () => child.kill());
  const [exitCode] = await once(child, 'exit');
  if (exitCode) throw new Error(`expo ${args.join(' ')} exited with code ${exitCode}`);
}
