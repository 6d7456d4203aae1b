// Runs the Go tests, or reports a missing Go or PostgreSQL in one line.
import { spawnSync } from 'node:child_process';

import { getDatabaseUrl, withConnection } from '../dev/environment/database';
import { findGo, runScript } from '../dev/environment/prerequisites';

runScript(async () => {
  const goPath = findGo();
  await withConnection(getDatabaseUrl('postgres'), (client) => client.query('SELECT'));
  const { status } = spawnSync(goPath, ['-C', 'server', 'test', '-count=1', '-timeout=30m', './...'], {
    stdio: 'inherit',
  });
  process.exitCode = status ?? 1;
});
