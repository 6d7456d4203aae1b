import type { CaseBuilder } from '../../dev/seed/caseBuilder';
import type { RestorableServer } from '../../dev/testing/restorableServer';
import type { OpenPhone } from './fixtures';
import { collectLoad, openCase } from './steps';
import { HUDA_VILLAGE_ID } from './testData';

/**
 * After a backup, a collector collects one case and a second is logged. The backup is then restored.
 * Resolves to the collector's phone, on the sign-in screen.
 */
export async function loseWorkInRestore(
  openPhone: OpenPhone,
  api: CaseBuilder,
  server: Pick<RestorableServer, 'backUp' | 'restore'>,
) {
  await api.buildCase({ status: 'assigned' });
  const backup = await server.backUp();
  await api.buildCase({ status: 'new', regionId: HUDA_VILLAGE_ID, reporterName: 'Zhu Meilan', ageMinutes: 5 });
  const phone = await openPhone('collector');
  await openCase(phone);
  await collectLoad(phone);
  await phone.waitUntilSynced();

  await server.restore(backup);
  await phone.expectText('The server was restored from a backup', 30_000);
  return phone;
}
