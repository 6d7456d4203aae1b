import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { canResolve } from '@/domain/anomalies';
import { buildDraftKey } from '@/domain/drafts';
import { PhotoThumbnail } from '@/screens/photos/PhotoThumbnail';
import { AnomalyNotice } from '@/screens/shared/AnomalyNotice';
import { ReasonDialog } from '@/screens/shared/ReasonDialog';
import { useSaveToast } from '@/screens/shared/useSaveToast';
import { useServices, useUser, useUserServices } from '@/services/ServicesContext';
import type { Anomaly, Photo } from '@/types/api';

/** An anomaly, with the photo that it is about. It leads a supervisor to the screen where it is decided. */
export function ReviewedAnomaly({ anomaly, photo }: { anomaly: Anomaly; photo?: Photo }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const isWaiting = !anomaly.resolved && canResolve(user, anomaly);
  const openAnomaly = (): void =>
    navigation.dispatch(StackActions.push('Anomaly', { caseId: anomaly.caseId, anomalyId: anomaly.id }));

  return (
    <AnomalyNotice anomaly={anomaly}>
      {photo && <PhotoThumbnail photo={photo} className="size-14" />}
      {user.role === 'supervisor' && (
        <Button
          isCompact
          variant="outline"
          label={t(isWaiting ? 'review.decide' : 'review.seeEvidence')}
          onPress={openAnomaly}
        />
      )}
    </AnomalyNotice>
  );
}

export function FlagButton({ caseId }: { caseId: string }): ReactNode {
  const { t } = useTranslation();
  const { device } = useServices();
  const { outbox } = useUserServices();
  // The open dialog keeps one id, which makes a second tap the same flag.
  const [flagId, setFlagId] = useState<string>();
  const showSaveToast = useSaveToast();

  async function flagCase(id: string, note: string): Promise<void> {
    showSaveToast(await outbox.add(caseId, { type: 'flagCase', body: { id, caseId, note } }), t('trace.flagSaved'));
  }

  return (
    <>
      <Button
        variant="outline"
        icon="flag-outline"
        label={t('trace.flag')}
        onPress={() => setFlagId(device.system.createId())}
      />
      {flagId && (
        <ReasonDialog
          draftKey={buildDraftKey('reason', caseId, 'flag')}
          icon="flag-outline"
          tone="danger"
          title={t('trace.flag')}
          message={t('trace.flagDetail')}
          suggestions={Object.values(t('trace.flagNotes', { returnObjects: true }))}
          confirmLabel={t('trace.flagConfirm')}
          onConfirm={(note) => flagCase(flagId, note)}
          onClose={() => setFlagId(undefined)}
        />
      )}
    </>
  );
}
