import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TotalsCard } from '@/components/TotalsCard';
import { listSignalLosses } from '@/domain/playback';
import { formatNumber } from '@/format/numberText';
import { splitDuration } from '@/format/timeText';
import type { Track } from '@/types/api';

const HOUR_MS = 3_600_000;

export function TrackTotals({ track, durationMs }: { track: Track; durationMs: number }): ReactNode {
  const { t } = useTranslation();
  const toTotal = (totalMs: number): { value: string; unit: string } =>
    totalMs < HOUR_MS
      ? { value: String(splitDuration(totalMs).value), unit: t('time.minuteUnit') }
      : { value: (totalMs / HOUR_MS).toFixed(1), unit: t('time.hourUnit') };
  const signalLossMs = listSignalLosses(track).reduce((sum, loss) => sum + loss.durationMs, 0);
  return (
    <TotalsCard
      totals={[
        {
          icon: 'map-marker-distance',
          label: t('playback.distance'),
          value: formatNumber(Math.round(track.distanceM / 100) / 10),
          unit: t('playback.kilometres'),
        },
        { icon: 'timer-outline', label: t('playback.duration'), ...toTotal(durationMs) },
        { icon: 'signal-off', label: t('playback.noSignal'), ...toTotal(signalLossMs) },
      ]}
    />
  );
}
