import { findArrival } from '@/domain/caseFacts';
import { getPosition } from '@/domain/distance';
import { getSiteEvidence, getVisitId } from '@/domain/visit';
import type { Case, NewCase, User } from '@/types/api';

import { applyWrite } from './applyItems';
import type { Write } from './kinds';
import { buildMoveWrite } from './kinds/moves';

export type OtherSpecies = Pick<NewCase, 'id' | 'species' | 'reportedHead' | 'estimatedWeightKg'>;

/** Returns the writes that create a case for another species at the site of source, and give it the user's arrival there. */
export function planOtherSpecies(source: Case, animals: OtherSpecies, user: User): Write[] {
  const arrival = findArrival(source, user.id);
  if (!arrival) throw new Error(`user ${user.id} has no arrival on case ${source.id}`);
  const { regionId, reporterName, reporterPhone, sourceCallPhone, sourceCallAt, isEpidemicSuspected } = source;
  const { origin, farmId, village, township, vehicleId, vehiclePlate, plantId, plantName } = source;
  const { at } = arrival;
  const position = getPosition(arrival);
  // The first case's pin is a guess from a call, and the collector stands at the site.
  const { lat, lng } = position ?? source;
  const call = { regionId, lat, lng, reporterName, reporterPhone, sourceCallPhone, sourceCallAt, isEpidemicSuspected };
  const creation: Write = {
    type: 'createCase',
    body: { ...animals, ...call, origin, farmId, visitCaseId: source.id, createdAt: at },
    names: { village, township },
    shared: { ...getSiteEvidence(source), visitCaseId: getVisitId(source) },
  };

  const created = applyWrite(undefined, creation, user) ?? source;
  const assignment = buildMoveWrite(
    created,
    { toStatus: 'assigned', at, collectorId: user.id, vehicleId, plantId },
    { collectorName: user.name, vehiclePlate, plantName },
  );
  const assigned = applyWrite(created, assignment, user) ?? created;
  const reason = position ? undefined : arrival.reason;
  return [creation, assignment, buildMoveWrite(assigned, { toStatus: 'on_site', at, reason, ...position })];
}
