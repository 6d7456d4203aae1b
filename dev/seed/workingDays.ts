// Yesterday and today in Wuxue: the collector's trips and their cases, made through the API.
import { toBusinessDate } from '@/domain/dateRange';
import type { Case } from '@/types/api';
import type { Position } from '@/types/position';

import { type CaseBuilder, type CasePlan, DEFAULT_PIN, PLANT_POSITION } from './caseBuilder';
import { Drive } from './drive';

const MINUTE_MS = 60_000;
const VISIT_MINUTES = 20;

type Visit = CasePlan & Position;

export const farms = {
  luhe: {
    regionId: '421182101226',
    lat: 30.0981,
    lng: 115.7204,
    reporterName: 'Guo Fugui',
    reporterPhone: '13971720115',
  },
  yangpu: {
    regionId: '421182100233',
    lat: 30.0912,
    lng: 115.5871,
    reporterName: 'Zhu Meilan',
    reporterPhone: '15971380442',
  },
  wanglong: {
    regionId: '421182101219',
    lat: 30.0655,
    lng: 115.6768,
    reporterName: 'Xu Dehua',
    reporterPhone: '13797875120',
  },
  jiajia: {
    regionId: '421182104205',
    lat: 29.9712,
    lng: 115.6213,
    reporterName: 'Li Xiuying',
    reporterPhone: '13545560931',
  },
  huda: {
    regionId: '421182103216',
    lat: 30.0377,
    lng: 115.5419,
    reporterName: 'Zhang Yongsheng',
    reporterPhone: '18771605528',
  },
  liuchang: {
    regionId: '421182102235',
    lat: 30.0214,
    lng: 115.7052,
    reporterName: 'Hu Guoqing',
    reporterPhone: '13971724406',
  },
};

/** Drives to each farm and stands there. Returns the plans with the times of their steps up to Collect. */
export function visitFarms(drive: Drive, visits: Visit[]): CasePlan[] {
  return visits.map((visit) => {
    drive.driveTo(visit);
    const arrivalTime = drive.time;
    drive.idleFor(VISIT_MINUTES);
    return {
      ...visit,
      stepTimes: [-55, -48, 1, VISIT_MINUTES - 1].map((minutes) => arrivalTime + minutes * MINUTE_MS),
    };
  });
}

/** Drives to the plant, or to a place that is claimed to be it. Returns the plans with the times of Deliver and the disposal added. */
export function deliverToPlant(drive: Drive, plans: CasePlan[], destination: Position = PLANT_POSITION): CasePlan[] {
  drive.driveTo(destination);
  const handoverTimes = [drive.time + MINUTE_MS, drive.time + 25 * MINUTE_MS];
  drive.idleFor(10);
  return plans.map((plan) => ({ ...plan, stepTimes: [...(plan.stepTimes ?? []), ...handoverTimes] }));
}

/** Returns 8:10 on the business day daysAgo, in epoch milliseconds. */
export function getShiftStart(daysAgo: number): number {
  return Date.parse(`${toBusinessDate(Date.now() - daysAgo * 24 * 60 * MINUTE_MS)}T08:10:00+08:00`);
}

/** One trip past three farms, with 14 minutes without signal after the first, and a lunch break after the second. */
export function seedYesterday(builder: CaseBuilder): Promise<Case[]> {
  const drive = new Drive({ lat: 29.93, lng: 115.52 }, getShiftStart(1));
  const firstPlans = visitFarms(drive, [
    { ...farms.huda, status: 'disposed', reportedHead: 2, estimatedWeightKg: 190 },
  ]);
  const departureTime = drive.time;
  const secondPlans = visitFarms(drive, [
    { ...farms.wanglong, status: 'disposed', species: 'cattle', reportedHead: 1, estimatedWeightKg: 410 },
  ]);
  drive.removePoints(departureTime + 4 * MINUTE_MS, 14);
  drive.driveTo({ lat: 30.02, lng: 115.64 });
  drive.idleFor(35);
  const thirdPlans = visitFarms(drive, [
    { ...farms.jiajia, status: 'disposed', species: 'poultry', reportedHead: 80, estimatedWeightKg: 150 },
  ]);
  return builder.buildTrips(drive.points, deliverToPlant(drive, [...firstPlans, ...secondPlans, ...thirdPlans]));
}

/** A case in every status. The collector's vehicle stands at the last farm, and has sent nothing for 6 minutes. */
export function seedToday(builder: CaseBuilder): Promise<Case[]> {
  const drive = new Drive(PLANT_POSITION, Date.now() - 340 * MINUTE_MS);
  const deliveredPlans = deliverToPlant(
    drive,
    visitFarms(drive, [
      { ...farms.luhe, status: 'disposed', reportedHead: 2, estimatedWeightKg: 210, receivedWeightKg: 176 },
      { ...farms.wanglong, status: 'delivered', reportedHead: 4, estimatedWeightKg: 500 },
    ]),
  );
  const loadedPlans = visitFarms(drive, [
    { ...farms.yangpu, status: 'collected', species: 'sheep', reportedHead: 2, estimatedWeightKg: 70 },
    {
      ...DEFAULT_PIN,
      status: 'on_site',
      evidence: ['inspection', 'earTags'],
      tagNos: ['142118200012345', '142118200012346'],
    },
  ]);
  drive.idleFor((Date.now() - drive.time) / MINUTE_MS - 6.5);

  return builder.buildTrips(drive.points, [
    ...deliveredPlans,
    { ...farms.yangpu, status: 'cancelled', ageMinutes: 230, reportedHead: 1, estimatedWeightKg: 80 },
    ...loadedPlans,
    {
      ...farms.jiajia,
      status: 'assigned',
      ageMinutes: 52,
      collectorId: 'zhao.lei',
      species: 'sheep',
      reportedHead: 2,
      estimatedWeightKg: 70,
    },
    { ...farms.huda, status: 'new', ageMinutes: 28, species: 'poultry', reportedHead: 120, estimatedWeightKg: 240 },
    {
      ...farms.liuchang,
      status: 'assigned',
      ageMinutes: 6,
      species: 'cattle',
      reportedHead: 1,
      estimatedWeightKg: 400,
    },
  ]);
}
