import type { Case } from '@/types/api';

import { type CasePlan, createCaseBuilder } from './caseBuilder';

type Farm = Pick<CasePlan, 'regionId' | 'lat' | 'lng' | 'reporterName' | 'reporterPhone'>;

const farms = {
  luhe: {
    regionId: '421182101226',
    lat: 30.0981,
    lng: 115.7204,
    reporterName: 'Guo Fugui',
    reporterPhone: '13971720115',
  },
  yangpu: {
    regionId: '421182100233',
    lat: 30.1312,
    lng: 115.5871,
    reporterName: 'Zhu Meilan',
    reporterPhone: '15971380442',
  },
  wanglong: {
    regionId: '421182101219',
    lat: 30.1155,
    lng: 115.6968,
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
    lng: 115.6019,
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
} satisfies Record<string, Farm>;

const plans: CasePlan[] = [
  {
    ...farms.luhe,
    status: 'disposed',
    ageMinutes: 330,
    reportedHead: 2,
    estimatedWeightKg: 210,
    receivedWeightKg: 176,
  },
  { ...farms.yangpu, status: 'cancelled', ageMinutes: 280, reportedHead: 1, estimatedWeightKg: 80 },
  { ...farms.wanglong, status: 'delivered', ageMinutes: 240, reportedHead: 4, estimatedWeightKg: 500 },
  { ...farms.yangpu, status: 'collected', ageMinutes: 150, species: 'sheep', reportedHead: 2, estimatedWeightKg: 70 },
  {
    status: 'on_site',
    ageMinutes: 95,
    evidence: ['inspection', 'earTags'],
    tagNos: ['142118200012345', '142118200012346'],
  },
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
  { ...farms.liuchang, status: 'assigned', ageMinutes: 6, species: 'cattle', reportedHead: 1, estimatedWeightKg: 400 },
];

/** Creates a working day in Wuxue, with a case in every status, oldest first. */
export async function seedTodayCases(apiUrl: string): Promise<Case[]> {
  const { buildCase } = await createCaseBuilder(apiUrl);
  const cases: Case[] = [];
  for (const plan of plans) cases.push(await buildCase(plan));
  return cases;
}
