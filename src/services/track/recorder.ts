import { logError } from '@/api/ApiError';
import type { Device, TrackFix } from '@/device/types';
import { correctWeekRollover } from '@/domain/fixTime';
import { i18n } from '@/i18n';
import type { TimeRange } from '@/types/ranges';

import type { Clock } from '../clock';
import { createCollection } from '../collection';
import { createTaskQueue } from '../taskQueue';
import { createTrackBuffer } from './buffer';
import { uploadBufferedPoints } from './upload';

export const POINT_INTERVAL_MS = 15_000;
/** The server treats a fix with a worse accuracy as poor. */
const MAX_GOOD_ACCURACY_M = 50;
/** After this long without a point the office sees the vehicle as offline. */
export const INTERRUPTION_MS = 5 * 60_000;

/** What is being recorded. It is on the storage, because the system can relaunch the app just to deliver a fix. */
interface Recording {
  userId: string;
  vehicleId: string;
  /** The time of the last point, or of the start, in epoch milliseconds. */
  lastActiveTime: number;
  hasPoint: boolean;
  interruption?: TimeRange;
}

/** Records and uploads the vehicle's track. It needs no screen, no store and no restored session. */
export interface TrackRecorder {
  startRecording: (userId: string, vehicleId: string) => Promise<void>;
  stopRecording: () => Promise<void>;
  /** Returns the recording, after noting a silence that is still going on as an interruption. */
  checkRecording: () => Promise<Recording | undefined>;
  dismissInterruption: () => Promise<void>;
  recordFix: (fix: TrackFix) => Promise<void>;
  /** Sends the signed-in user's buffered points, oldest first. It rejects if the server could not take them. */
  uploadPoints: () => Promise<void>;
}

export function createTrackRecorder(apiUrl: string, device: Device, clock: Clock): TrackRecorder {
  const stored = createCollection<Recording>(device.storage, 'track/');
  const buffer = createTrackBuffer(device.storage, clock);
  const changeInOrder = createTaskQueue();
  const uploadInOrder = createTaskQueue();
  let pendingUploadCount = 0;

  function updateRecording(change: (recording: Recording) => Recording): Promise<Recording | undefined> {
    return changeInOrder(async () => {
      const earlier = await stored.load('recording');
      const recording = earlier && change(earlier);
      if (recording && recording !== earlier) await stored.save({ recording });
      return recording;
    });
  }

  /** A satellite fix carries the true time, and a network fix the phone's own, which may be wrong. */
  function correctFixTime(fixTimestamp: number): number {
    const now = clock.getTime();
    const timestamp = correctWeekRollover(fixTimestamp, now);
    const corrected = timestamp + now - Date.now();
    return Math.abs(timestamp - now) <= Math.abs(corrected - now) ? timestamp : corrected;
  }

  /** Resolves to whether the fix became a point. Fixes come about once a second. */
  async function bufferFix({ timestamp, ...measurements }: TrackFix): Promise<boolean> {
    const recording = await stored.load('recording');
    const time = correctFixTime(timestamp);
    // A poor fix waits one more interval for a good one.
    const intervalMs = (measurements.accuracyM ?? 0) > MAX_GOOD_ACCURACY_M ? 2 * POINT_INTERVAL_MS : POINT_INTERVAL_MS;
    if (!recording || (recording.hasPoint && Math.abs(time - recording.lastActiveTime) < intervalMs)) return false;

    await buffer.addPoint(recording.userId, recording.vehicleId, { ts: new Date(time).toISOString(), ...measurements });
    await stored.save({ recording: { ...noteInterruption(recording, time), lastActiveTime: time, hasPoint: true } });
    return true;
  }

  function uploadPoints(): Promise<void> {
    pendingUploadCount++;
    return uploadInOrder(() => uploadBufferedPoints(apiUrl, device, buffer)).finally(() => pendingUploadCount--);
  }

  return {
    uploadPoints,
    checkRecording: () => updateRecording((recording) => noteInterruption(recording, clock.getTime())),

    startRecording: (userId, vehicleId) =>
      changeInOrder(async () => {
        const earlier = await stored.load('recording');
        if (earlier?.userId !== userId || earlier.vehicleId !== vehicleId) {
          await stored.save({ recording: { userId, vehicleId, lastActiveTime: clock.getTime(), hasPoint: false } });
        }
        await device.backgroundLocation.start({
          title: i18n.t('tracking.sharing'),
          body: i18n.t('tracking.sharingDetail'),
        });
      }),

    stopRecording: () =>
      changeInOrder(async () => {
        if (!(await stored.load('recording'))) return;
        await device.backgroundLocation.stop();
        await stored.remove(['recording']);
      }),

    async dismissInterruption() {
      await updateRecording((recording) => ({
        ...recording,
        interruption: undefined,
        lastActiveTime: clock.getTime(),
      }));
    },

    async recordFix(fix) {
      const isBuffered = await changeInOrder(() => bufferFix(fix));
      // A failed upload is tried again with the next point.
      if (isBuffered && pendingUploadCount === 0) await uploadPoints().catch(logError);
    },
  };
}

function noteInterruption(recording: Recording, time: number): Recording {
  if (time - recording.lastActiveTime <= INTERRUPTION_MS) return recording;
  const interruption = { from: new Date(recording.lastActiveTime).toISOString(), to: new Date(time).toISOString() };
  return { ...recording, interruption };
}
