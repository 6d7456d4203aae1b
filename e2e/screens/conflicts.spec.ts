import { test } from '../support/fixtures';
import { openCase, transitionAsDispatcher } from '../support/steps';
import { inspectScreen, scrollDown } from './inspectScreen';

const ALL_EVIDENCE = ['inspection', 'earTags', 'disinfection'] as const;

test('an edit and a cancellation that meet an inspected case', async ({ openPhone, api }) => {
  const record = await api.buildCase({ status: 'on_site', evidence: [...ALL_EVIDENCE] });
  const phone = await openPhone('dispatcher');
  await openCase(phone);
  await phone.goOffline();
  await phone.press('Edit case');
  await phone.fill('Head count', '9');
  await phone.press('Back');
  await inspectScreen(phone, 'case-detail-draft', 'Unsaved case edit');
  await phone.press('Edit case');
  await inspectScreen(phone, 'draft-offer', 'Continue your unsaved changes?');
  await phone.press('Continue');
  await phone.press('Save changes');
  await phone.press('Cancel case');
  await phone.choose('Reported twice');
  await phone.press('Cancel case');
  await api.dispatcher.request('PATCH', `/cases/${record.id}`, {
    version: record.version,
    reportedHead: 4,
    reporterName: 'Wang Meilan',
  });
  await phone.goOnline();
  await phone.press(/was not sent/);
  await phone.press('Review');
  await inspectScreen(phone, 'conflict-several', 'Before: 3');
  await scrollDown(phone, 2000);
  await inspectScreen(phone, 'conflict-several-scrolled', 'Your unsent work');
  await phone.press('Keep server copy');
  await inspectScreen(phone, 'conflict-drop', 'Drop this work?');
});

test('a case that is taken from a collector who has inspected it', async ({ openPhone, api }) => {
  const record = await api.buildCase({ status: 'on_site', evidence: [...ALL_EVIDENCE] });
  const phone = await openPhone('collector');
  await openCase(phone);
  await transitionAsDispatcher(api, record, {
    toStatus: 'on_site',
    collectorId: 'collector2',
    vehicleId: 'vehicle-collector2',
    reason: 'Nearer',
  });
  await inspectScreen(phone, 'case-detail-follow-up-offer', 'Are the animals on your vehicle?');
});

test('the drafts of earlier calls', async ({ openPhone }) => {
  const phone = await openPhone('dispatcher');
  await phone.press('New case');
  await phone.fill('Caller phone', '139 7172 4406');
  await phone.fill('Reporter name', 'Hu Guoqing');
  await phone.press('Back');
  await phone.press('New case');
  await inspectScreen(phone, 'new-case-drafts', 'Unsaved drafts');
});
