import { randomUUID } from 'node:crypto';

import { type BrowserContext, expect, test as base } from '@playwright/test';

import { createDatabaseIfMissing, dropDatabase, getDatabaseUrl } from '../../dev/environment/database';
import { type CaseBuilder, createCaseBuilder } from '../../dev/seed/caseBuilder';
import type { PhoneState } from '../../dev/stand-ins/device/controls';
import { buildTileSettings } from '../../dev/stand-ins/tiles';
import { type RestorableServer, startRestorableServer } from '../../dev/testing/restorableServer';
import { Phone } from './phone';

/** Opens the app in a browser context of its own, signed in as username if that is given. */
export type OpenPhone = (username?: string, state?: Partial<PhoneState>) => Promise<Phone>;

interface Fixtures {
  /** The real server, on a database of this test's own. */
  server: Omit<RestorableServer, 'stop'> & { databaseUrl: string };
  /** Sets cases up, and reads them back, through the API. */
  api: CaseBuilder;
  openPhone: OpenPhone;
}

/** Chromium logs each refused or failed request itself. Those are not errors of the app. */
const NETWORK_MESSAGE = /^(Failed to load resource|WebSocket connection to)/;

export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  server: async ({}, provide) => {
    const databaseUrl = getDatabaseUrl(`clearherd_e2e_${randomUUID().slice(0, 8)}`);
    await createDatabaseIfMissing(databaseUrl, process.env.E2E_TEMPLATE_URL);
    const server = await startRestorableServer({
      DATABASE_URL: databaseUrl,
      PHOTO_DIRECTORY: process.env.E2E_DIRECTORY!,
      CORS_ORIGINS: process.env.PREVIEW_URL!,
      ...buildTileSettings('127.0.0.1', Number(process.env.E2E_TILE_PORT)),
    });
    await provide({ ...server, databaseUrl });
    await server.stop();
    await dropDatabase(databaseUrl);
  },

  api: async ({ server }, provide) => provide(await createCaseBuilder(server.url)),

  openPhone: async ({ browser, server }, provide) => {
    const contexts: BrowserContext[] = [];
    const appErrors: string[] = [];

    await provide(async (username, state = {}) => {
      const context = await browser.newContext();
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => appErrors.push(String(error.stack)));
      page.on('console', (message) => {
        if (message.type() === 'error' && !NETWORK_MESSAGE.test(message.text())) appErrors.push(message.text());
      });
      await page.goto(`${process.env.PREVIEW_URL}/?api=${server.url}`);
      const phone = new Phone(page);
      await phone.setState(state);
      if (username) await phone.signIn(username);
      return phone;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(appErrors, 'errors that the app logged').toEqual([]);
  },
});

/** Marks the one test of each of the product's acceptance checks. Run them with `--grep @acceptance`. */
export const ACCEPTANCE = { tag: '@acceptance' };

export { expect };
