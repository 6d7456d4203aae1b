import type { Client } from 'pg';

import type { Photo } from '@/types/api';

import { withConnection } from '../environment/database';
import { createCaseBuilder } from './caseBuilder';
import { readSeedFile, seedOrganisation } from './organisation';
import { seedSuspectCases } from './suspectCases';
import { seedToday, seedYesterday } from './workingDays';

/** Seeds a migrated database that has no regions yet. The server at apiUrl must be running on it. */
export function seedDevelopmentData(databaseUrl: string, apiUrl: string): Promise<void> {
  return withConnection(databaseUrl, async (client) => {
    if ((await client.query('SELECT FROM regions LIMIT 1')).rowCount) return;
    console.log('Seeding the database...');
    await seedOrganisation(client);
    const builder = await createCaseBuilder(apiUrl);
    await seedSuspectCases(builder);
    await seedYesterday(builder);
    const [disposedCase] = await seedToday(builder);
    await seedHistory(client, disposedCase?.photos.filter(({ kind }) => kind !== 'receipt') ?? []);
  });
}

export async function seedHistory(client: Client, samplePhotos: Photo[]): Promise<void> {
  await client.query('BEGIN');
  await client.query('CREATE TEMPORARY TABLE sample_photos (kind text, remote_key text) ON COMMIT DROP');
  await client.query(
    `INSERT INTO sample_photos SELECT * FROM json_to_recordset($1) AS photo (kind text, "remoteKey" text)`,
    [JSON.stringify(samplePhotos)],
  );
  await client.query(readSeedFile('history.sql').toString());
  await client.query('COMMIT');
  await client.query('ANALYZE');
}
