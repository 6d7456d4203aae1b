import path from 'node:path';

import accounts from '../accounts.json';
import { seedDevelopmentData } from '../seed';
import { buildTileSettings, serveTile } from '../stand-ins/tiles';
import { createDatabaseIfMissing, getDatabaseUrl } from './database';
import { serveHttp } from './http';
import { PROJECT_ROOT } from './paths';
import { buildServer, startServer } from './server';

export const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '8081';
export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;

/** Starts the seeded server and the tile stand-in, reachable at host, and resolves to the API's address. */
export async function startBackend(host = '127.0.0.1'): Promise<string> {
  const databaseUrl = getDatabaseUrl();
  const port = process.env.PORT ?? '8080';
  const apiUrl = `http://${host}:${port}`;
  // The default action on these signals skips the exit listeners that stop the child processes.
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => process.exit());

  await createDatabaseIfMissing(databaseUrl);
  buildServer();
  const tileSettings = process.env.MAP_TILE_KEY ? {} : buildTileSettings(host, (await serveHttp(serveTile, host)).port);
  await startServer({
    DATABASE_URL: databaseUrl,
    HOST: host,
    PORT: port,
    PHOTO_DIRECTORY: process.env.PHOTO_DIRECTORY ?? path.join(PROJECT_ROOT, 'dev/.data/photos'),
    CORS_ORIGINS: process.env.CORS_ORIGINS ?? `${PREVIEW_URL},http://127.0.0.1:${PREVIEW_PORT}`,
    ...(process.env.TOKEN_SIGNING_KEY && { TOKEN_SIGNING_KEY: process.env.TOKEN_SIGNING_KEY }),
    ...tileSettings,
  });
  await seedDevelopmentData(databaseUrl, apiUrl);

  console.log(`API: ${apiUrl}\nTest logins:`);
  for (const { username, password } of accounts) console.log(`  ${username.padEnd(18)}${password}`);
  console.log('server ready');
  return apiUrl;
}
