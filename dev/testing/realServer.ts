import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createDatabaseIfMissing, dropDatabase, getDatabaseUrl, withConnection } from '../environment/database';
import { type RunningServer, startServer } from '../environment/server';
import { seedOrganisation } from '../seed/organisation';

/** Starts the Go server on a database of its own, with the seed's regions and accounts and no cases. */
export async function startRealServer(): Promise<RunningServer> {
  const databaseUrl = getDatabaseUrl(`clearherd_contract_${randomUUID().replaceAll('-', '')}`);
  await createDatabaseIfMissing(databaseUrl);
  const photoDirectory = mkdtempSync(path.join(tmpdir(), 'clearherd-photos-'));
  let server: RunningServer | undefined;

  async function stop(): Promise<void> {
    await server?.stop();
    await dropDatabase(databaseUrl);
    rmSync(photoDirectory, { recursive: true });
  }

  try {
    server = await startServer({ DATABASE_URL: databaseUrl, PHOTO_DIRECTORY: photoDirectory });
    await withConnection(databaseUrl, seedOrganisation);
    return { url: server.url, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
