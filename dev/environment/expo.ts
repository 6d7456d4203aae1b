import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';

import { PROJECT_ROOT } from './paths';

const CLI_PATH = require.resolve('expo/bin/cli');
/** Keeps the CLI from calling Expo's hosted services. */
const OFFLINE_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Runs the Expo CLI and returns its standard output. */
export function readExpoOutput(args: string[]): string {
  const env = { ...process.env, ...OFFLINE_ENV };
  return execFileSync(process.execPath, [CLI_PATH, ...args], { cwd: PROJECT_ROOT, env, encoding: 'utf8' });
}

/** Runs the Expo CLI on this process's terminal, and rejects if it fails. */
export async function runExpo(args: string[], env: Record<string, string> = {}): Promise<void> {
  const child = spawn(process.execPath, [CLI_PATH, ...args], {
    cwd: PROJECT_ROOT,
    env: { ...process.env, ...OFFLINE_ENV, ...env },
    stdio: 'inherit',
  });
  process.once('exit', () => child.kill());
  const [exitCode] = await once(child, 'exit');
  if (exitCode) throw new Error(`expo ${args.join(' ')} exited with code ${exitCode}`);
}
