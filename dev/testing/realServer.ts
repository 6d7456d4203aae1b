import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createDatabaseIfMissing, dropDatabase, getDatabaseUrl, withConnection } from '../environment/database';
import { seedOrganisation } from '../seed/organisation';
import { type RestorableServer, startRestorableServer } from './restorableServer';

/** A start migrates the database and loads a province's regions. */
export const SERVER_START_TIMEOUT_MS = 180_000;

export interface RealServer extends RestorableServer {
  databaseUrl: string;
}

/** Starts the Go server on a database of its own, with the seed's regions and accounts and no cases. */
export async function startRealServer(): Promise<RealServer> {
  const databaseUrl = getDatabaseUrl(`clearherd_contract_${randomUUID().replaceAll('-', '')}`);
  await createDatabaseIfMissing(databaseUrl);
  const photoDirectory = mkdtempSync(path.join(tmpdir(), 'clearherd-photos-'));
  let server: RestorableServer | undefined;

  async function stop(): Promise<void> {
    await server?.stop();
    await dropDatabase(databaseUrl);
    rmSync(photoDirectory, { recursive: true, force: true });
  }

  try {
    server = await startRestorableServer({ DATABASE_URL: databaseUrl, PHOTO_DIRECTORY: photoDirectory });
    await withConnection(databaseUrl, seedOrganisation);
    return { ...server, databaseUrl, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
