import type { Page } from '@playwright/test';

import { withConnection } from '../../dev/environment/database';
import type { Phone } from './phone';
import { openCase } from './steps';

export async function openSlip(phone: Phone) {
  await openCase(phone);
  await phone.press(/^Handover slip/);
}

export async function signSlip(phone: Phone) {
  await phone.press(/^Sign( again)?$/);
  const { mouse } = phone.page;
  const pad = phone.page.getByTestId('signature-pad');
  await pad.hover({ position: { x: 50, y: 130 } });
  const { x, y } = (await pad.boundingBox())!;
  await mouse.down();
  for (let step = 0; step < 60; step++) {
    // Loops of decreasing height, which resemble handwriting in the screenshots.
    await mouse.move(x + 50 + step * 4 + 18 * Math.sin(step), y + 120 + (50 - step / 2) * Math.cos(step));
  }
  await mouse.up();
}

/** Presses a button that prints or shares the slip, and resolves to the page that the stand-in opens. */
export async function openSlipPage(phone: Phone, buttonName: string) {
  const opened = phone.page.context().waitForEvent('page');
  await phone.press(buttonName);
  const page = await opened;
  await page.waitForLoadState();
  return page;
}

export async function countPdfPages(slip: Page) {
  const pdf = await slip.pdf({ preferCSSPageSize: true });
  return pdf.toString('latin1').match(/\/Type \/Page\b/g)?.length;
}

/** Gives a case that has one tag tagCount in all. The API would take a request for each. */
export function addTagsBySql(databaseUrl: string, caseId: string, tagCount: number) {
  return withConnection(databaseUrl, (client) =>
    client.query(
      `INSERT INTO ear_tags (id, case_id, tag_no, method, scanned_at, sent_at, received_at, by_user_id)
       SELECT gen_random_uuid(), case_id, tag_no::bigint + n, method, scanned_at + n * interval '1 ms', sent_at + n * interval '1 ms', received_at, by_user_id
       FROM ear_tags, generate_series(1, $2 - 1) n WHERE case_id = $1`,
      [caseId, tagCount],
    ),
  );
}
