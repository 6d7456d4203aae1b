import { randomUUID } from 'node:crypto';

import type { Case } from '@/types/api';

import { withConnection } from '../../dev/environment/database';
import { type CaseBuilder, PLANT_POSITION } from '../../dev/seed/caseBuilder';
import { Drive } from '../../dev/seed/drive';
import { deliverToPlant, farms, getShiftStart, visitFarms } from '../../dev/seed/workingDays';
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

/** One trip on each of the dayCount days before today, to three farms of which the last two are neighbours. */
export async function buildWorkingDays(api: CaseBuilder, dayCount: number) {
  const neighbour = { ...farms.wanglong, lat: farms.wanglong.lat + 0.006, reporterPhone: '13797875121' };
  const cases: Case[] = [];
  for (let daysAgo = dayCount; daysAgo > 0; daysAgo--) {
    const drive = new Drive(PLANT_POSITION, getShiftStart(daysAgo));
    const visits = [daysAgo % 2 ? farms.huda : farms.jiajia, farms.wanglong, neighbour];
    const plans = deliverToPlant(
      drive,
      visitFarms(
        drive,
        visits.map((farm) => ({ ...farm, status: 'delivered' })),
      ),
    );
    cases.push(...(await api.buildTrips(drive.points, plans)));
  }
  return cases;
}

/** Parks three vehicles at the plant, 4 m from each other. */
export function parkVehiclesAtPlant(databaseUrl: string) {
  return withConnection(databaseUrl, (client) =>
    client.query(
      `INSERT INTO vehicle_positions (vehicle_id, ts, lat, lng)
       SELECT id, now(), $1 + 0.000036 * index::float8, $2
       FROM unnest(ARRAY['vehicle-collector', 'vehicle-collector2', 'vehicle-zhao.lei']) WITH ORDINALITY parked (id, index)`,
      [PLANT_POSITION.lat, PLANT_POSITION.lng],
    ),
  );
}

/** Has another case try to enter the first tag of holder. */
export async function attemptTagReuse(api: CaseBuilder, holder: Case) {
  const other = await api.buildCase({ status: 'on_site', regionId: HUDA_VILLAGE_ID });
  const scan = { id: randomUUID(), caseId: other.id, tagNo: holder.earTags[0]!.tagNo, scannedAt: other.updatedAt };
  await api.collector.request('POST', '/eartags/refusals', scan);
  return other;
}
