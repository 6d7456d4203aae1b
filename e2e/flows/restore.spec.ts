import { formatEarTag } from '@/domain/earTag';

import { expect, test } from '../support/fixtures';
import { loseWorkInRestore } from '../support/restore';
import { openCase } from '../support/steps';
import { TAG_NOS } from '../support/testData';

test('after a restore the phone shows the case as the server has it, and lists the lost work', async ({
  openPhone,
  api,
  server,
}) => {
  const phone = await loseWorkInRestore(openPhone, api, server);
  await phone.signIn('collector');

  await phone.press(/^Work on 2 cases was lost in a restore/);
  await openCase(phone);

  await phone.expectText('It is now Assigned. On this phone it was Collected.');
  await phone.expectText('Total weight: 285 kg');
  await phone.expectText(formatEarTag(TAG_NOS[0]!));
  await phone.press('Open case');
  await phone.expectStatus('Assigned');
});

test('a lost case stays in Profile until the user removes it', async ({ openPhone, api, server }) => {
  const phone = await loseWorkInRestore(openPhone, api, server);
  await phone.signIn('collector');
  await phone.expectText('Work on 2 cases was lost in a restore');
  await phone.restartApp();
  await phone.openTab('Profile');
  await phone.press(/^Lost in a restore/);
  await phone.press(/Whole case/);
  await phone.expectText('Zhu Meilan');

  await phone.press('Remove from this list');
  await phone.press('Remove');

  await phone.expectText(/^1 case$/);
  await expect(phone.getButton(/Whole case/)).toBeHidden();
});
