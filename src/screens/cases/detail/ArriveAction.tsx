import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { ErrorHint } from '@/components/Hint';
import { useDevice } from '@/device/DeviceContext';
import type { Fix } from '@/device/types';
import { isArrivalReasonRequired, measureDistanceM } from '@/domain/distance';
import { buildDraftKey } from '@/domain/drafts';
import { formatDistance } from '@/format/numberText';
import { ReasonDialog } from '@/screens/shared/ReasonDialog';
import { useAttempt } from '@/screens/shared/useAttempt';
import { usePermission } from '@/screens/shared/usePermission';
import { useServices, useUserServices } from '@/services/ServicesContext';
import type { Case } from '@/types/api';
import { buildMoveWrite, toMovePosition } from '@/writes/kinds/moves';

export function ArriveAction({ record }: { record: Case }): ReactNode {
  const { t } = useTranslation();
  const { links } = useDevice();
  const { clock } = useServices();
  const { outbox, position } = useUserServices();
  const { attemptAction, failureText } = useAttempt();
  const { status, ensurePermission, permissionModal } = usePermission('location');
  const [isLocating, setIsLocating] = useState(false);
  const [distantArrival, setDistantArrival] = useState<{ fix?: Fix; distanceM?: number }>();

  function saveArrival(fix: Fix | undefined, reason?: string): Promise<unknown> {
    const arrival = { toStatus: 'on_site', at: clock.getTimestamp(), reason, ...toMovePosition(fix) } as const;
    return outbox.add(record.id, buildMoveWrite(record, arrival));
  }

  async function arriveAtSite(): Promise<void> {
    // Someone who has turned location off goes straight to the reason, which offers Settings.
    if (status !== 'blocked') await ensurePermission();
    setIsLocating(true);
    const fix = await position.getCurrentFix().finally(() => setIsLocating(false));
    const distanceM = fix && measureDistanceM(fix, record);
    if (isArrivalReasonRequired(distanceM)) setDistantArrival({ fix, distanceM });
    else await saveArrival(fix);
  }

  const acceptCase = (): Promise<unknown> =>
    outbox.add(record.id, { type: 'acceptCase', body: { at: clock.getTimestamp() } });

  return (
    <>
      <ErrorHint text={failureText} />
      <View className="flex-row gap-2">
        {!record.acceptedAt && !isLocating && (
          <Button
            variant="outline"
            icon="check"
            label={t('caseDetail.accept')}
            onPress={() => attemptAction(acceptCase)}
            className="flex-1"
          />
        )}
        <Button
          icon="map-marker"
          label={t(isLocating ? 'arrive.locating' : 'arrive.action')}
          onPress={() => attemptAction(arriveAtSite)}
          className="flex-1"
        />
      </View>
      {permissionModal}
      {distantArrival && (
        <ReasonDialog
          draftKey={buildDraftKey('reason', record.id, 'arrival')}
          icon="map-marker-alert-outline"
          tone="warning"
          title={
            distantArrival.distanceM === undefined
              ? t('arrive.noPosition')
              : t('arrive.distant', { distance: formatDistance(distantArrival.distanceM) })
          }
          message={t('arrive.reasonNeeded')}
          suggestions={Object.values(t('arrive.reasons', { returnObjects: true }))}
          confirmLabel={t('arrive.action')}
          onConfirm={(reason) => saveArrival(distantArrival.fix, reason)}
          onClose={() => setDistantArrival(undefined)}
        >
          {status === 'blocked' && (
            <Button
              isCompact
              variant="tint"
              icon="cog-outline"
              label={t('permissions.openSettings')}
              onPress={links.openSettings}
            />
          )}
        </ReasonDialog>
      )}
    </>
  );
}
