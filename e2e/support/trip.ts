import { randomUUID } from 'node:crypto';

import type { Case } from '@/types/api';

import type { CaseBuilder } from '../../dev/seed/caseBuilder';
import { Drive } from '../../dev/seed/drive';
import { transitionAsDispatcher } from './steps';
import { HUDA_VILLAGE_ID } from './testData';

const MINUTE_MS = 60_000;

/**
 * A load that was collected three hours ago and changed vehicle after 20 minutes. The second vehicle's track
 * stops long before now.
 */
export async function buildTripOnTwoVehicles(api: CaseBuilder) {
  const stepTimes = [240, 230, 200, 180].map((minutes) => Date.now() - minutes * MINUTE_MS);
  const collected = await api.buildCase({ status: 'collected', stepTimes });
  const drive = new Drive({ lat: collected.lat, lng: collected.lng }, stepTimes[3]!);
  drive.driveTo({ lat: 29.95, lng: 115.6 });
  const changedAt = new Date(stepTimes[3]! + 20 * MINUTE_MS).toISOString();
  const change = { toStatus: 'collected', vehicleId: 'vehicle-collector2', reason: 'Flat tyre', at: changedAt };
  const record = await transitionAsDispatcher(api, collected, change);
  drive.idleFor(20);
  for (const vehicleId of ['vehicle-collector', 'vehicle-collector2']) {
    const points = drive.points.filter(({ ts }) => ts < changedAt === (vehicleId === 'vehicle-collector'));
    await api.collector.request('POST', '/tracks', { vehicleId, points });
  }
  return record;
}

/** Has another case try to enter the first tag of holder. */
export async function attemptTagReuse(api: CaseBuilder, holder: Case) {
  const other = await api.buildCase({ status: 'on_site', regionId: HUDA_VILLAGE_ID });
  const scan = { id: randomUUID(), caseId: other.id, tagNo: holder.earTags[0]!.tagNo, scannedAt: other.updatedAt };
  await api.collector.request('POST', '/eartags/refusals', scan);
  return other;
}
