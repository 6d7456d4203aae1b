import { userInfo } from 'node:os';

import { Client, escapeIdentifier } from 'pg';

import { PrerequisiteError } from './prerequisites';

/** Returns DATABASE_URL or the local default, with its database replaced by databaseName if that is given. */
export function getDatabaseUrl(databaseName?: string): string {
  const url = new URL(process.env.DATABASE_URL || 'postgres://localhost:5432/clearherd_dev');
  if (databaseName) url.pathname = databaseName;
  // pg takes its default user from the USER variable, which containers often lack.
  url.username ||= process.env.PGUSER ?? userInfo().username;
  return url.href;
}

export async function withConnection<Result>(url: string, run: (client: Client) => Promise<Result>): Promise<Result> {
  const client = new Client({ connectionString: url });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new PrerequisiteError(
      `PostgreSQL at ${new URL(url).host} gave "${error.message || error.code}". Start PostgreSQL 15 or later, ` +
        'or set DATABASE_URL to postgres://user:password@host:port/clearherd_dev for a role that may create databases.',
    );
  });
  return run(client).finally(() => client.end());
}

function getDatabaseName(url: string): string {
  return decodeURIComponent(new URL(url).pathname.slice(1));
}

export function createDatabaseIfMissing(url: string, templateUrl = getDatabaseUrl('template0')): Promise<void> {
  const [name, templateName] = [getDatabaseName(url), getDatabaseName(templateUrl)];
  return withConnection(getDatabaseUrl('postgres'), async (client) => {
    const { rowCount } = await client.query('SELECT FROM pg_database WHERE datname = $1', [name]);
    if (rowCount === 0) {
      await client.query(
        `CREATE DATABASE ${escapeIdentifier(name)} ENCODING 'UTF8' TEMPLATE ${escapeIdentifier(templateName)}`,
      );
    }
  });
}

export async function dropDatabase(url: string): Promise<void> {
  await withConnection(getDatabaseUrl('postgres'), (client) =>
    client.query(`DROP DATABASE IF EXISTS ${escapeIdentifier(getDatabaseName(url))} WITH (FORCE)`),
  );
}
