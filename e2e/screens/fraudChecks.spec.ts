import { test } from '../support/fixtures';
import { openCase } from '../support/steps';
import { inspectScreen, scrollDown } from './inspectScreen';

test('an implausible weight', async ({ openPhone, api }) => {
  await api.buildCase({ status: 'collected', isEpidemicSuspected: true });
  const phone = await openPhone('collector');
  await openCase(phone);
  await inspectScreen(phone, 'case-detail-epidemic', 'Wear full protection');
  await phone.press(/^Pig × 3 · 285 kg/);
  await phone.fill('Total weight', '2850');
  await phone.press('Save inspection');
  await inspectScreen(phone, 'inspection-weight-question', 'Is this right?');
});

test('an epidemic and verified quantities in Reports', async ({ openPhone, api }) => {
  await api.buildCase({ status: 'disposed' });
  // The visit follows the disposed cases' trip, during which the same vehicle cannot have been at the farm.
  const { inspection } = await api.buildCase({ status: 'collected', isEpidemicSuspected: true, ageMinutes: 2 });
  await api.collector.request('PATCH', `/inspections/${inspection!.id}`, {
    version: inspection!.version,
    weightKg: 200,
  });
  await api.buildCase({ status: 'disposed', receivedWeightKg: 220 });
  const phone = await openPhone('county');
  await inspectScreen(phone, 'reports-epidemic', '1 case with a suspected epidemic');
  await scrollDown(phone, 1150);
  await inspectScreen(phone, 'reports-verified', 'Needs review');
  await phone.press(/^Edited after collection/);
  await phone.press(/^Yangxigang village/);
  await inspectScreen(phone, 'trace-edited', 'Assignment');
});
