import { selectTrackedVehicleId, trackingChanged, type TrackingState } from '@/store/tracking';

import { createTaskQueue } from '../taskQueue';
import type { UserContext } from '../userContext';

/** Runs the track recorder exactly while the collector has an open case, and tells the screens of it. */
export interface Tracking {
  /** Call it when the tracked vehicle or the permission may have changed. */
  refresh: () => Promise<void>;
  dismissInterruption: () => Promise<void>;
}

export function createTracking({ user, device, dispatch, getState, signal, trackRecorder }: UserContext): Tracking {
  const runInOrder = createTaskQueue();

  async function applyTracking(): Promise<TrackingState> {
    const vehicleId = selectTrackedVehicleId(getState());
    if (vehicleId === undefined || (await device.backgroundLocation.getPermission()) !== 'granted') {
      await trackRecorder.stopRecording();
      return { status: vehicleId === undefined ? 'off' : 'unavailable' };
    }
    if (signal.aborted) return { status: 'off' };
    // Starting fails while location services are off, and on Android from the background. The next foreground retries.
    const status = await trackRecorder.startRecording(user.id, vehicleId).then(
      () => 'sharing' as const,
      () => 'unavailable' as const,
    );
    return { status, interruption: (await trackRecorder.checkRecording())?.interruption };
  }

  function refresh(): Promise<void> {
    return runInOrder(async () => {
      if (!signal.aborted) dispatch(trackingChanged(await applyTracking()));
    });
  }

  return {
    refresh,
    dismissInterruption: () => trackRecorder.dismissInterruption().then(refresh),
  };
}
