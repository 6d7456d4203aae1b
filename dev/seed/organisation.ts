import { readFileSync } from 'node:fs';
import path from 'node:path';

import { parse } from 'csv-parse/sync';
import type { Client } from 'pg';

import accounts from '../accounts.json';
import { SEED_DIRECTORY } from '../environment/paths';

export function readSeedFile(name: string): Buffer {
  return readFileSync(path.join(SEED_DIRECTORY, name));
}

/** Loads Hubei's regions, plants, staff and vehicles into a migrated, empty database, in one transaction. */
export async function seedOrganisation(client: Client): Promise<void> {
  const regions = parse(readSeedFile('hubei-regions.csv'), { columns: true, cast: (value) => value || null });
  await client.query('BEGIN');
  await client.query(
    `INSERT INTO regions (id, parent_id, level, code, name, pinyin_name, lat, lng)
     SELECT * FROM json_to_recordset($1) AS region (
       id text, parent_id text, level region_level, code text, name text, pinyin_name text, lat float8, lng float8)`,
    [JSON.stringify(regions)],
  );
  await client.query('ANALYZE regions');
  await client.query(readSeedFile('organisation.sql').toString());
  await client.query(
    `UPDATE users SET password_hash = crypt(account.password, gen_salt('bf'))
     FROM json_to_recordset($1) AS account (username text, password text) WHERE users.username = account.username`,
    [JSON.stringify(accounts)],
  );
  await client.query('COMMIT');
}
