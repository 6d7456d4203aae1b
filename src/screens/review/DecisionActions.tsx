import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { Hint } from '@/components/Hint';
import { canResolve, isRejected } from '@/domain/anomalies';
import { buildDraftKey } from '@/domain/drafts';
import { formatVillage } from '@/format/caseText';
import { joinDetails } from '@/format/listText';
import { outcomeStyles } from '@/screens/shared/AnomalyNotice';
import { ReasonDialog } from '@/screens/shared/ReasonDialog';
import { useSaveToast } from '@/screens/shared/useSaveToast';
import { useUser, useUserServices } from '@/services/ServicesContext';
import type { Anomaly, Outcome, RegionName } from '@/types/api';
import { buildResolutionWrite } from '@/writes/kinds/anomalies';

import { listNotePresets } from './notePresets';
import { useResolutionItem } from './useResolutionItem';

interface DecisionActionsProps {
  anomaly: Anomaly;
  village: RegionName;
  hasNext: boolean;
  /** Called once a decision is stored on the phone, or when there is none to make. */
  onDone: () => void;
}

interface Decision {
  outcome: Outcome;
  /** The anomaly as it was when the user chose. Someone else can resolve it while they write their note. */
  seenAnomaly: Anomaly;
}

/** Clear and Reject for an open anomaly. Otherwise the way on, and Overturn for a supervisor who outranks the resolver. */
export function DecisionActions({ anomaly, village, hasNext, onDone }: DecisionActionsProps): ReactNode {
  const { t } = useTranslation();
  const isAllowed = canResolve(useUser(), anomaly);
  const [decision, setDecision] = useState<Decision>();
  const chooseOutcome = (outcome: Outcome) => (): void => setDecision({ outcome, seenAnomaly: anomaly });
  const oppositeOutcome = isRejected(anomaly) ? 'cleared' : 'rejected';

  return (
    <>
      {isAllowed && !anomaly.resolved ? (
        <View className="flex-row gap-2">
          <Button
            variant="dangerTint"
            icon="close"
            label={t('review.action.rejected')}
            onPress={chooseOutcome('rejected')}
            className="flex-1"
          />
          <Button
            icon="check"
            label={t('review.action.cleared')}
            onPress={chooseOutcome('cleared')}
            className="flex-1"
          />
        </View>
      ) : (
        <>
          {!anomaly.resolved && (
            <Hint
              isCentered
              icon="lock-outline"
              text={t(anomaly.flagLevel === 'city' ? 'review.needsCity' : 'review.needsProvince')}
            />
          )}
          {isAllowed && (
            <Button
              isCompact
              variant="outline"
              icon="gavel"
              label={t(`review.overturn.${oppositeOutcome}`)}
              onPress={chooseOutcome(oppositeOutcome)}
            />
          )}
          <Button label={t(hasNext ? 'review.next' : 'review.done')} onPress={onDone} />
        </>
      )}
      {decision && (
        <DecisionDialog {...decision} village={village} onSaved={onDone} onClose={() => setDecision(undefined)} />
      )}
    </>
  );
}

interface DecisionDialogProps extends Decision {
  village: RegionName;
  onSaved: () => void;
  onClose: () => void;
}

function DecisionDialog(props: DecisionDialogProps): ReactNode {
  const { outcome, seenAnomaly: anomaly, village, onSaved, onClose } = props;
  const { t } = useTranslation();
  const { outbox } = useUserServices();
  const showSaveToast = useSaveToast();
  const item = useResolutionItem(anomaly);
  const [approvesPlace, setApprovesPlace] = useState(false);
  const refusedNotes = item?.state === 'failed' && item.write.body.outcome === outcome ? [item.write.body.note] : [];

  async function saveDecision(note: string): Promise<void> {
    const write = buildResolutionWrite(anomaly, { outcome, note, ...(approvesPlace && { approvesPlace }) });
    // The toast shows over the next anomaly, so it names the village.
    const title = joinDetails(t(`anomalies.outcome.${outcome}`), formatVillage(village));
    showSaveToast(await outbox.add(anomaly.caseId, write), title);
    onSaved();
  }

  return (
    <ReasonDialog
      {...outcomeStyles[outcome]}
      draftKey={buildDraftKey('reason', anomaly.caseId, anomaly.id)}
      title={t(`review.question.${outcome}`)}
      message={t(`review.consequence.${outcome}`)}
      suggestions={[...new Set([...refusedNotes, ...listNotePresets(anomaly, outcome)])]}
      confirmLabel={t(`review.action.${outcome}`)}
      onConfirm={saveDecision}
      onClose={onClose}
    >
      {outcome === 'cleared' && anomaly.type === 'unexplained_stop' && (
        <Chip
          isCheckbox
          icon={{ name: approvesPlace ? 'checkbox-marked' : 'checkbox-blank-outline' }}
          label={t('review.approvePlace', { plate: anomaly.figures.vehiclePlate })}
          isSelected={approvesPlace}
          onPress={() => setApprovesPlace(!approvesPlace)}
        />
      )}
    </ReasonDialog>
  );
}
