import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Hint } from '@/components/Hint';
import { Notice } from '@/components/Notice';
import { useNow } from '@/components/NowContext';
import { Text } from '@/components/Text';
import { listResolutions } from '@/domain/anomalies';
import { formatFailure } from '@/format/failureText';
import { joinDetails } from '@/format/listText';
import { formatTime } from '@/format/timeText';
import { outcomeStyles } from '@/screens/shared/AnomalyNotice';
import { ConfirmationDialog } from '@/screens/shared/ConfirmationDialog';
import { useUser, useUserServices } from '@/services/ServicesContext';
import type { Anomaly, AnomalyResolution } from '@/types/api';
import type { OutboxItem } from '@/writes/item';
import { getKind } from '@/writes/kinds';

import { useResolutionItem } from './useResolutionItem';

/** The user's refused decision, the decision that stands, and those that it overturned, newest first. */
export function DecisionHistory({ anomaly }: { anomaly: Anomaly }): ReactNode {
  const user = useUser();
  const item = useResolutionItem(anomaly);
  const [standing, ...overturned] = listResolutions(anomaly).reverse();

  return (
    <>
      {item?.state === 'failed' && <RefusalNotice item={item} />}
      {standing && (
        <ResolutionNotice resolution={standing} isUnsent={item?.state === 'pending' && standing.by?.id === user.id} />
      )}
      {overturned.map((resolution) => (
        <ResolutionNotice key={resolution.level} isOverturned resolution={resolution} />
      ))}
    </>
  );
}

function RefusalNotice({ item }: { item: OutboxItem }): ReactNode {
  const { t } = useTranslation();
  const { outbox } = useUserServices();
  const [isDiscarding, setIsDiscarding] = useState(false);
  const label = getKind(item.write).formatLabel(item.write);
  return (
    <Notice
      tone="warning"
      icon="alert-outline"
      title={t('review.refused')}
      message={item.lastError && formatFailure(item.lastError)}
    >
      <Text selectable variant="labelStrong">
        {label}
      </Text>
      <Button isCompact variant="outline" label={t('review.discard')} onPress={() => setIsDiscarding(true)} />
      {isDiscarding && (
        <ConfirmationDialog
          icon="trash-can-outline"
          tone="danger"
          title={t('sync.discardQuestion')}
          message={t('sync.discardDetail', { title: label })}
          confirmLabel={t('sync.discard')}
          onConfirm={() => outbox.discard(item.id)}
          onClose={() => setIsDiscarding(false)}
        />
      )}
    </Notice>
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
      title={t(isOverturned ? `review.overturned.${outcome}` : `anomalies.outcome.${outcome}`)}
      message={note ?? t('review.byServer')}
    >
      {isUnsent ? (
        <Hint icon="cellphone-check" text={t('review.unsentDecision')} />
      ) : (
        <Hint icon={by ? 'account-outline' : 'sync'} text={joinDetails(by?.name, formatTime(at, now))} />
      )}
    </Notice>
  );
}
