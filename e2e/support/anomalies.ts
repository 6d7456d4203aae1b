import { randomUUID } from 'node:crypto';

import { findEvent } from '@/domain/caseFacts';
import type { Anomaly, AnomalyType, Case, Outcome } from '@/types/api';

import { withConnection } from '../../dev/environment/database';
import { signInToApi } from '../../dev/seed/apiSession';
import { type CaseBuilder, PLANT_POSITION } from '../../dev/seed/caseBuilder';

export interface SampleAnomaly {
  type: AnomalyType;
  figures: Anomaly['figures'];
  hasOtherCase?: boolean;
}

/** Resolves to the flag's id. */
export async function flagCase(serverUrl: string, username: string, caseId: string, note = 'Needs a site visit') {
  const id = randomUUID();
  await (await signInToApi(serverUrl, username)).request('POST', '/anomalies', { id, caseId, note });
  return id;
}

export async function resolveAnomaly(serverUrl: string, username: string, id: string, outcome: Outcome, note: string) {
  await (await signInToApi(serverUrl, username)).request('POST', `/anomalies/${id}/resolution`, { outcome, note });
}

/** Resolves to a disposed case of three pigs, of which the plant received two. */
export async function receiveTwoOfThree(api: CaseBuilder) {
  const record = await api.buildCase({ status: 'delivered' });
  await api.plant.request('POST', '/receipts', {
    ...{ id: randomUUID(), caseId: record.id, version: record.version, receivedHead: 2, receivedWeightKg: 190 },
    tagNos: record.earTags.slice(0, 2).map(({ tagNo }) => tagNo),
    disposalMethod: 'rendering',
    disposedAt: new Date().toISOString(),
  });
  return record;
}

/** Stores anomalies in their order, without the records that would raise them. The server's tests cover the checks. */
export function storeAnomalies(databaseUrl: string, record: Case, samples: SampleAnomaly[], otherCase?: Case) {
  return withConnection(databaseUrl, async (client) => {
    for (const { type, figures, hasOtherCase } of samples) {
      await client.query(
        `INSERT INTO anomalies (case_id, type, cause_key, figures, other_case_id, created_at)
         VALUES ($1, $2, gen_random_uuid(), $3, $4, now())`,
        [record.id, type, figures, hasOtherCase ? otherCase?.id : null],
      );
    }
  });
}

/** A stop beside the trip of seedYesterday's second case. */
export function buildStopSample(record: Case): SampleAnomaly {
  const collectedAt = findEvent(record, 'collected')!.at;
  return {
    type: 'unexplained_stop',
    figures: {
      stopPosition: { lat: 30.0, lng: 115.73 },
      stopStartedAt: addMinutes(collectedAt, 18),
      stopEndedAt: addMinutes(collectedAt, 143),
      durationMinutes: 125,
      distanceM: 7400,
      vehicleId: record.vehicleId,
      vehiclePlate: record.vehiclePlate,
      observations: [
        { step: 'collection', at: collectedAt, position: { lat: record.lat, lng: record.lng } },
        { step: 'plant', at: addMinutes(collectedAt, 190), position: PLANT_POSITION },
      ],
    },
  };
}

function addMinutes(instant: string, minutes: number) {
  return new Date(Date.parse(instant) + minutes * 60_000).toISOString();
}

/** One anomaly for each kind of evidence, by the name of its screenshot. record and otherCase are disposed. */
export function buildSamples(record: Case, otherCase: Case): Record<string, SampleAnomaly> {
  const at = findEvent(record, 'collected')!.at;
  const site = {
    step: 'arrival',
    at: findEvent(record, 'on_site')!.at,
    position: { lat: record.lat, lng: record.lng },
  } as const;
  const position = { lat: 30.0, lng: 115.73 };
  const [photoId, otherPhotoId] = [record, otherCase].map(({ photos }) => photos[0].id);
  const { vehiclePlate, plantName } = record;
  const tagNo = otherCase.earTags[0].tagNo;
  const load = { inspectedHead: 4, inspectedWeightKg: 410 };
  const withOtherCase = (type: AnomalyType, figures: Anomaly['figures']) => ({ type, figures, hasOtherCase: true });

  return {
    weight: { type: 'weight_gap', figures: { inspectedWeightKg: 410, receivedWeightKg: 305 } },
    head: { type: 'head_gap', figures: { inspectedHead: 4, receivedHead: 3 } },
    'implausible-weight': {
      type: 'implausible_weight',
      figures: { species: 'cattle', inspectedHead: 1, inspectedWeightKg: 4100, minKgPerHead: 8, maxKgPerHead: 1500 },
    },
    tags: { type: 'tag_mismatch', figures: { missingTagNos: ['242118200012303'], extraTagNos: [tagNo, 'SP0042'] } },
    'duplicate-tag': withOtherCase('tag_duplicate', { tagNo }),
    'similar-tag': withOtherCase('tag_similar', { tagNo: `${tagNo}7`, otherTagNo: tagNo }),
    'tag-species': { type: 'species_mismatch', figures: { cause: 'tag_species', species: 'cattle', tagNos: [tagNo] } },
    'untagged-species': {
      type: 'species_mismatch',
      figures: { cause: 'untagged_species', species: 'other', reportedSpecies: 'pig', inspectedHead: 10 },
    },
    photos: withOtherCase('photo_reuse', { photoId, otherPhotoId, isIdenticalPhoto: false }),
    'photo-elsewhere': { type: 'photo_reuse', figures: { photoId, isIdenticalPhoto: true } },
    'unreadable-photo': { type: 'photo_unreadable', figures: { photoId } },
    stop: buildStopSample(record),
    site: {
      type: 'site_unconfirmed',
      figures: {
        cause: 'evidence_elsewhere',
        distanceM: 8900,
        observations: [site, { step: 'carcass_photo', at, position }],
      },
    },
    'no-position': { type: 'site_unconfirmed', figures: { cause: 'no_position' } },
    plant: {
      type: 'plant_unconfirmed',
      figures: {
        ...{ distanceM: 16_000, plantName, vehiclePlate },
        observations: [
          { step: 'plant', position: PLANT_POSITION },
          { step: 'track', at: addMinutes(at, 40), position },
        ],
      },
    },
    'mocked-arrival': { type: 'mock_location', figures: { mockedStep: 'arrival', mockedPointCount: 1 } },
    'mocked-trip': { type: 'mock_location', figures: { mockedStep: 'trip', mockedPointCount: 212 } },
    times: {
      type: 'time_conflict',
      figures: {
        ...{ cause: 'out_of_order', durationMinutes: 4320 },
        observations: [site, { step: 'disinfection', at: addMinutes(site.at, -4320) }],
      },
    },
    'too-fast': {
      type: 'time_conflict',
      figures: {
        ...{ cause: 'too_fast', distanceM: 18_700, durationMinutes: 2 },
        observations: [
          { ...site, step: 'collection', at },
          { step: 'delivery', at: addMinutes(at, 2), position: PLANT_POSITION },
        ],
      },
    },
    late: { type: 'late_delivery', figures: { transitMinutes: 1900 } },
    'fewer-collected': {
      type: 'uncollected_load',
      figures: { cause: 'fewer_collected', staffName: 'Sun Hao', ...load, collectedHead: 1 },
    },
    uncollected: { type: 'uncollected_load', figures: { cause: 'not_collected', ...load } },
    'collected-twice': withOtherCase('duplicate_collection', {}),
    'edited-weight': {
      type: 'edited_after_collection',
      figures: { editedField: 'weightKg', previousValue: '410', newValue: '305' },
    },
    'edited-tag': { type: 'edited_after_collection', figures: { editedField: 'earTags', previousValue: tagNo } },
    'size-class': {
      type: 'size_class_mismatch',
      figures: {
        group: { sizeClassId: 'piglet', name: 'Piglet', head: 4, weightKg: 410 },
        minKgPerHead: 0,
        maxKgPerHead: 30,
      },
    },
    'unissued-tag': { type: 'unissued_tag', figures: { tagNos: ['B0901'], tagCount: 4, staffName: 'Chen Wei' } },
    'staff-phone': {
      type: 'conflict_of_interest',
      figures: { keeperPhone: record.reporterPhone, staffName: 'Chen Wei', staffRole: 'collector' },
    },
  };
}
