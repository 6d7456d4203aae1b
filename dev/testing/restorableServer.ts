import { randomUUID } from 'node:crypto';

import { createDatabaseIfMissing, dropDatabase, getDatabaseUrl } from '../environment/database';
import { type RunningServer, runServerCommand, startServer } from '../environment/server';

export interface Backup {
  databaseUrl: string;
}

/** The server is down during a backup or a restore, and comes back at the same address. */
export interface RestorableServer extends RunningServer {
  backUp: () => Promise<Backup>;
  /** Puts backup in the database's place and runs `clearherd finish-restore`. */
  restore: (backup: Backup) => Promise<void>;
}

export async function startRestorableServer(
  settings: Record<string, string> & { DATABASE_URL: string },
): Promise<RestorableServer> {
  let server = await startServer(settings);
  const { url } = server;
  const backups: Backup[] = [];

  async function runWhileStopped(task: () => Promise<void>) {
    await server.stop();
    await task();
    server = await startServer({ ...settings, PORT: new URL(url).port });
  }

  return {
    url,

    async backUp() {
      const backup = { databaseUrl: getDatabaseUrl(`clearherd_backup_${randomUUID().slice(0, 8)}`) };
      backups.push(backup);
      // PostgreSQL copies only a database that has no connection.
      await runWhileStopped(() => createDatabaseIfMissing(backup.databaseUrl, settings.DATABASE_URL));
      return backup;
    },

    restore: (backup) =>
      runWhileStopped(async () => {
        await dropDatabase(settings.DATABASE_URL);
        await createDatabaseIfMissing(settings.DATABASE_URL, backup.databaseUrl);
        await runServerCommand(['finish-restore'], settings);
      }),

    async stop() {
      await server.stop();
      for (const { databaseUrl } of backups) await dropDatabase(databaseUrl);
    },
  };
}
