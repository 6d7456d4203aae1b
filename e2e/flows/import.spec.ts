import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createDatabaseIfMissing, dropDatabase, getDatabaseUrl } from '../../dev/environment/database';
import { runServerCommand, startServer } from '../../dev/environment/server';
import { test as base } from '../support/fixtures';
import { fillNewCase } from '../support/steps';

/** `imported` is a second server, whose empty database was filled from the first one's workbook. */
const test = base.extend<{ imported: { url: string; firstPasswords: Map<string, string> } }>({
  imported: async ({ server }, provide) => {
    const name = `clearherd_e2e_${randomUUID().slice(0, 8)}`;
    const [databaseUrl, pathPrefix] = [getDatabaseUrl(name), path.join(process.env.E2E_DIRECTORY!, name)];
    await createDatabaseIfMissing(databaseUrl);
    await runServerCommand(['export-workbook', `${pathPrefix}.xlsx`, '--language', 'zh'], {
      DATABASE_URL: server.databaseUrl,
    });
    await runServerCommand(['import', `${pathPrefix}.xlsx`, '--passwords', `${pathPrefix}.csv`], {
      DATABASE_URL: databaseUrl,
    });
    const lines = readFileSync(`${pathPrefix}.csv`, 'utf8').trim().split('\n');
    const { url, stop } = await startServer({
      DATABASE_URL: databaseUrl,
      PHOTO_DIRECTORY: process.env.E2E_DIRECTORY!,
      CORS_ORIGINS: process.env.PREVIEW_URL!,
    });
    await provide({ url, firstPasswords: new Map(lines.map((line) => line.split(',') as [string, string])) });
    await stop();
    await dropDatabase(databaseUrl);
  },
});

test('in a province that was set up from a workbook, a dispatcher logs and assigns a call', async ({
  imported,
  openPhone,
}) => {
  const phone = await openPhone();
  await phone.page.goto(`${process.env.PREVIEW_URL}/?api=${imported.url}`);
  await phone.submitCredentials('dispatcher', imported.firstPasswords.get('dispatcher')!);
  await phone.fill('New password', 'my own password');
  await phone.fill('Repeat the new password', 'my own password');
  await phone.press('Save and sign in');

  await fillNewCase(phone);
  await phone.press('Save case');
  await phone.press('Assign');
  await phone.choose(/^Chen Wei/);
  await phone.press('Assign case');

  await phone.waitUntilSynced();
  await phone.expectStatus('Assigned');
});
