import { execFile, execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';

import { BUILD_DIRECTORY, PROJECT_ROOT } from './paths';
import { findGo } from './prerequisites';

const SERVER_BINARY = path.join(BUILD_DIRECTORY, process.platform === 'win32' ? 'clearherd.exe' : 'clearherd');

export interface RunningServer {
  url: string;
  stop: () => Promise<void>;
}

export function buildServer(): void {
  execFileSync(findGo(), ['build', '-o', SERVER_BINARY, './cmd/clearherd'], {
    cwd: path.join(PROJECT_ROOT, 'server'),
    stdio: 'inherit',
  });
}

function buildEnvironment(settings: Record<string, string>): NodeJS.ProcessEnv {
  return {
    ...process.env,
    HOST: '127.0.0.1',
    PORT: '0',
    REQUEST_LOG_LEVEL: 'warn',
    TOKEN_SIGNING_KEY: 'development-only-token-signing-key',
    ...settings,
  };
}

/** Runs a subcommand of the built server, and rejects with its output if it fails. */
export async function runServerCommand(commandArguments: string[], settings: Record<string, string>): Promise<void> {
  await promisify(execFile)(SERVER_BINARY, commandArguments, { env: buildEnvironment(settings) });
}

/** Starts the built server with settings as its environment, by default on a free loopback port. */
export async function startServer(settings: Record<string, string>): Promise<RunningServer> {
  const child = spawn(SERVER_BINARY, {
    env: buildEnvironment(settings),
    stdio: ['ignore', 'inherit', 'pipe'],
  });
  const exited = once(child, 'exit');
  const killChild = (): boolean => child.kill();
  process.once('exit', killChild);

  const port = await new Promise<string>((resolve, reject) => {
    createInterface({ input: child.stderr }).on('line', (line) => {
      const listeningPort = /msg=listening address=\S*:(\d+)/.exec(line)?.[1];
      if (listeningPort) resolve(listeningPort);
      else console.error(line);
    });
    exited.then(([exitCode]) => reject(new Error(`the server exited with code ${exitCode}`)), reject);
  });

  return {
    url: `http://127.0.0.1:${port}`,
    async stop() {
      process.off('exit', killChild);
      child.kill('SIGKILL');
      await exited;
    },
  };
}
