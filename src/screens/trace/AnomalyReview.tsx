import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { buildDraftKey } from '@/domain/drafts';
import { PhotoThumbnail } from '@/screens/photos/PhotoThumbnail';
import { AnomalyNotice } from '@/screens/shared/AnomalyNotice';
import { ReasonDialog } from '@/screens/shared/ReasonDialog';
import { useSaveToast } from '@/screens/shared/useSaveToast';
import { useServices, useUser, useUserServices } from '@/services/ServicesContext';
import type { Anomaly, Photo } from '@/types/api';

/** An anomaly, with the photo that it is about, which a supervisor can resolve. */
export function ReviewedAnomaly({ anomaly, photo }: { anomaly: Anomaly; photo?: Photo }): ReactNode {
  const { t } = useTranslation();
  const { role } = useUser();
  const { outbox } = useUserServices();
  const showSaveToast = useSaveToast();
  const [isResolving, setIsResolving] = useState(false);

  async function resolveAnomaly(note: string): Promise<void> {
    const itemIds = await outbox.add(anomaly.caseId, { type: 'resolveAnomaly', recordId: anomaly.id, body: { note } });
    showSaveToast(itemIds, t('trace.resolutionSaved'));
  }

  return (
    <AnomalyNotice anomaly={anomaly}>
      {photo && <PhotoThumbnail photo={photo} className="size-14" />}
      {role === 'supervisor' && !anomaly.resolved && (
        <Button
          isCompact
          variant="outline"
          icon="check"
          label={t('trace.resolve')}
          onPress={() => setIsResolving(true)}
        />
      )}
      {isResolving && (
        <ReasonDialog
          draftKey={buildDraftKey('reason', anomaly.caseId, anomaly.id)}
          title={t('trace.resolveQuestion')}
          message={t('trace.resolveDetail')}
          suggestions={Object.values(t('trace.resolveNotes', { returnObjects: true }))}
          confirmLabel={t('trace.resolve')}
          onConfirm={resolveAnomaly}
          onClose={() => setIsResolving(false)}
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
