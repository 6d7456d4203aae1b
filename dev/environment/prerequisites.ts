import which from 'which';

/** Something that the developer must install or set. Its message is the one line that they see. */
export class PrerequisiteError extends Error {}

export function findGo(): string {
  const goPath = which.sync('go', { nothrow: true });
  if (!goPath) throw new PrerequisiteError('Go was not found. Install Go 1.26 or later and put it on PATH.');
  return goPath;
}

export function findChromium(): string {
  const names = process.env.CHROMIUM_PATH
    ? [process.env.CHROMIUM_PATH]
    : ['chromium', 'chromium-browser', 'google-chrome'];
  const chromiumPath = names.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!chromiumPath)
    throw new PrerequisiteError('Chromium was not found. Install it, or set CHROMIUM_PATH to its executable.');
  return chromiumPath;
}

/** Runs a script's main function, and reports a missing prerequisite without a stack trace. */
export function runScript(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    console.error(error instanceof PrerequisiteError ? error.message : error);
    process.exit(1);
  });
}
