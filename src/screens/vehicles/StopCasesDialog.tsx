import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/Card';
import { Dialog } from '@/components/Dialog';
import { useNow } from '@/components/NowContext';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { formatVillage } from '@/format/caseText';
import { formatDayAndTime } from '@/format/timeText';

import { StopMark } from './StopMark';
import type { CaseStop } from './trackLayers';

interface StopCasesDialogProps {
  stops: CaseStop[];
  onSelect: (caseId: string) => void;
  onClose: () => void;
}

/** Asks which case a tap meant, when its mark stands for several. */
export function StopCasesDialog({ stops, onSelect, onClose }: StopCasesDialogProps): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  return (
    <Dialog title={t('playback.chooseCase')} onClose={onClose}>
      <RowCard>
        {stops.flatMap(({ number, startedAt, cases }) =>
          cases.map(({ id, caseNo, village }) => (
            <Row
              key={`${number}/${id}`}
              leading={<StopMark isFilled text={String(number)} />}
              title={formatVillage(village)}
              subtitle={formatDayAndTime(startedAt, now)}
              onPress={() => onSelect(id)}
            >
              <Text variant="caption" color="secondary">
                {caseNo}
              </Text>
            </Row>
          )),
        )}
      </RowCard>
    </Dialog>
  );
}
