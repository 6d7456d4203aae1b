import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { InlineStatus } from '@/components/Badge';
import { Button } from '@/components/Button';
import { ErrorHint, Hint } from '@/components/Hint';
import { Notice } from '@/components/Notice';
import { useNow } from '@/components/NowContext';
import { Text } from '@/components/Text';
import { listResolutions } from '@/domain/anomalies';
import { formatFailure } from '@/format/failureText';
import { joinDetails } from '@/format/listText';
import { formatTime } from '@/format/timeText';
import { outcomeStyles } from '@/screens/shared/AnomalyNotice';
import { useAttempt } from '@/screens/shared/useAttempt';
import { useUserServices } from '@/services/ServicesContext';
import type { Anomaly, AnomalyResolution } from '@/types/api';
import { getKind } from '@/writes/kinds';

import { useResolutionItem } from './useResolutionItem';

/** The user's refused decision, the decision that stands, and those that it overturned, newest first. */
export function DecisionHistory({ anomaly }: { anomaly: Anomaly }): ReactNode {
  const { t } = useTranslation();
  const { outbox } = useUserServices();
  const { attemptAction, failureText } = useAttempt();
  const item = useResolutionItem(anomaly);
  const [standing, ...overturned] = listResolutions(anomaly).reverse();

  return (
    <>
      {item?.state === 'failed' && (
        <Notice
          tone="warning"
          icon="alert-outline"
          title={t('review.refused')}
          message={item.lastError && formatFailure(item.lastError)}
        >
          <Text selectable variant="labelStrong">
            {getKind(item.write).formatLabel(item.write)}
          </Text>
          <ErrorHint text={failureText} />
          <Button
            isCompact
            variant="outline"
            label={t('review.discard')}
            onPress={() => attemptAction(() => outbox.discard(item.id))}
          />
        </Notice>
      )}
      {standing && (
        <ResolutionNotice
          resolution={standing}
          isUnsent={item?.state === 'pending' && item.write.body.note === standing.note}
        />
      )}
      {overturned.map((resolution) => (
        <ResolutionNotice key={resolution.level} isOverturned resolution={resolution} />
      ))}
    </>
  );
}

interface ResolutionNoticeProps {
  resolution: AnomalyResolution;
  isUnsent?: boolean;
  isOverturned?: boolean;
}

function ResolutionNotice({ resolution, isUnsent = false, isOverturned = false }: ResolutionNoticeProps): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const { outcome = 'cleared', note, by, at } = resolution;
  const { icon, tone } = outcomeStyles[outcome];
  return (
    <Notice
      icon={icon}
      tone={isOverturned ? 'neutral' : tone}
      title={t(`anomalies.outcome.${outcome}`)}
      message={note ?? t('review.byServer')}
      action={isOverturned && <InlineStatus icon="gavel" tone="neutral" label={t('review.overturned')} />}
    >
      {isUnsent ? (
        <Hint icon="cellphone-check" text={t('review.unsentDecision')} />
      ) : (
        <Hint icon={by ? 'account-outline' : 'sync'} text={joinDetails(by?.name, formatTime(at, now))} />
      )}
    </Notice>
  );
}
