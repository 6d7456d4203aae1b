import type { Client } from 'pg';

import type { Photo } from '@/types/api';

import { withConnection } from '../environment/database';
import { readSeedFile, seedOrganisation } from './organisation';
import { seedTodayCases } from './todayCases';

/** Seeds a migrated database that has no regions yet. The server at apiUrl must be running on it. */
export function seedDevelopmentData(databaseUrl: string, apiUrl: string): Promise<void> {
  return withConnection(databaseUrl, async (client) => {
    if ((await client.query('SELECT FROM regions LIMIT 1')).rowCount) return;
    console.log('Seeding the database...');
    await seedOrganisation(client);
    const [disposedCase] = await seedTodayCases(apiUrl);
    await seedHistory(client, disposedCase?.photos.filter(({ kind }) => kind !== 'receipt') ?? []);
  });
}

async function seedHistory(client: Client, samplePhotos: Photo[]): Promise<void> {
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
