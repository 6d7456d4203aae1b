import { test } from '../support/fixtures';
import { loseWorkInRestore } from '../support/restore';
import { openCase } from '../support/steps';
import { inspectScreen, scrollDown } from './inspectScreen';

test('work that was lost in a restore', async ({ openPhone, api, server }) => {
  const phone = await loseWorkInRestore(openPhone, api, server);
  await inspectScreen(phone, 'sign-in-restored', 'The server was restored');
  await phone.signIn('collector');
  await inspectScreen(phone, 'case-list-lost-work', 'Work on 2 cases was lost');
  await phone.press(/^Work on 2 cases was lost/);
  await inspectScreen(phone, 'lost-work', 'Whole case');
  await phone.press('Back');
  await phone.openTab('Profile');
  await inspectScreen(phone, 'profile-lost-work', '2 cases');
  await phone.press(/^Lost in a restore/);

  await phone.press(/Whole case/);
  await inspectScreen(phone, 'lost-case-whole', 'The server no longer has this case');
  await phone.press('Remove from this list');
  await inspectScreen(phone, 'lost-case-remove', 'Remove this case from the list?');
  await phone.press('Remove');

  await openCase(phone);
  await inspectScreen(phone, 'lost-case-records', 'Total weight: 285 kg');
  await scrollDown(phone, 600);
  await inspectScreen(phone, 'lost-case-records-end', 'Glutaraldehyde 2%');
  await phone.press('Remove from this list');
  await phone.press('Remove');
  await inspectScreen(phone, 'lost-work-empty', 'Nothing is left to enter');
});
