import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import serveDirectory from 'serve-handler';

import { createDatabaseIfMissing, dropDatabase, getDatabaseUrl, withConnection } from '../../dev/environment/database';
import { runExpo } from '../../dev/environment/expo';
import { type HttpServer, serveHttp } from '../../dev/environment/http';
import { buildServer, startServer } from '../../dev/environment/server';
import { seedOrganisation } from '../../dev/seed/organisation';
import { serveTile } from '../../dev/stand-ins/tiles';

/** Prepares what the tests share, and passes it to them in the environment. Resolves to the teardown. */
export default async function setUpTests() {
  const directory = mkdtempSync(path.join(tmpdir(), 'clearherd-e2e-'));
  const templateUrl = getDatabaseUrl(`clearherd_e2e_${process.pid}`);
  await createTemplateDatabase(templateUrl, directory);
  // PREVIEW_URL names a running `npm run dev`, which saves the export while tests are being written.
  const preview = process.env.PREVIEW_URL ? undefined : await servePreview(path.join(directory, 'preview'));
  const tiles = await serveHttp(serveTile);

  process.env.PREVIEW_URL ??= `http://127.0.0.1:${preview?.port}`;
  process.env.E2E_TEMPLATE_URL = templateUrl;
  process.env.E2E_TILE_PORT = String(tiles.port);
  process.env.E2E_DIRECTORY = directory;

  return async () => {
    preview?.close();
    tiles.close();
    await dropDatabase(templateUrl);
    rmSync(directory, { recursive: true });
  };
}

/** Each test copies this database, which has the regions and the staff but no case. */
async function createTemplateDatabase(url: string, photoDirectory: string) {
  await createDatabaseIfMissing(url);
  buildServer();
  // The server migrates its database when it starts.
  const server = await startServer({ DATABASE_URL: url, PHOTO_DIRECTORY: photoDirectory });
  await server.stop();
  await withConnection(url, seedOrganisation);
}

async function servePreview(outputDirectory: string): Promise<HttpServer> {
  await runExpo(['export', '--platform', 'web', '--output-dir', outputDirectory, 'dev']);
  return serveHttp((request, response) => serveDirectory(request, response, { public: outputDirectory }));
}
