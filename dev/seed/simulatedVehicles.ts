import type { Position } from '@/types/position';

import { signInToApi } from './apiSession';
import { PLANT_POSITION } from './caseBuilder';
import { Drive, POINT_INTERVAL_MS } from './drive';
import { farms } from './workingDays';

const HISTORY_MS = 20 * 60_000;

/** A route of one position is a parked vehicle. The seed leaves a third vehicle offline. */
const routesByDriver: Record<string, Position[]> = {
  'zhao.lei': [PLANT_POSITION, farms.huda, farms.jiajia],
  'he.jun': [{ lat: 29.952, lng: 115.682 }],
  'other-collector': [
    { lat: 32.13, lng: 112.77 },
    { lat: 32.05, lng: 112.68 },
  ],
};

/** Signs in as a driver and returns the function that posts their vehicle's points up to the present. */
async function createVehicle(apiUrl: string, username: string, route: Position[]): Promise<() => Promise<void>> {
  const session = await signInToApi(apiUrl, username);
  const drive = new Drive(route[0]!, Date.now() - HISTORY_MS);
  let legCount = 0;

  return async () => {
    while (drive.time < Date.now()) {
      if (route.length === 1) drive.idleFor(1);
      else drive.driveTo(route[++legCount % route.length]!);
    }
    const dueCount = drive.points.filter(({ ts }) => Date.parse(ts) <= Date.now()).length;
    const points = drive.points.splice(0, dueCount).filter(({ ts }) => Date.parse(ts) >= Date.now() - HISTORY_MS);
    await session.request('POST', '/tracks', { vehicleId: `vehicle-${username}`, points });
  };
}

/** Posts the simulated vehicles' last 20 minutes, and resolves to the function that posts what has followed. */
export async function createSimulatedVehicles(apiUrl: string): Promise<() => Promise<unknown>> {
  const vehicles = await Promise.all(
    Object.entries(routesByDriver).map(([username, route]) => createVehicle(apiUrl, username, route)),
  );
  const postPoints = (): Promise<unknown> => Promise.all(vehicles.map((postVehiclePoints) => postVehiclePoints()));
  await postPoints();
  return postPoints;
}

/** Keeps the simulated vehicles driving for as long as the process runs. */
export async function startSimulatedVehicles(apiUrl: string): Promise<void> {
  const postPoints = await createSimulatedVehicles(apiUrl);
  setInterval(
    () => postPoints().catch((error: unknown) => console.error(`simulated vehicles: ${error}`)),
    POINT_INTERVAL_MS,
  );
}
