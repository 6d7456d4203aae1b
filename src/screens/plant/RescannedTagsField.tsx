import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { listValidTagNos, listValidTags } from '@/domain/caseFacts';
import { foldEarTags } from '@/domain/tagRuns';
import { joinDetails } from '@/format/listText';
import { formatFold, formatFoldQuantity } from '@/format/tagRunText';
import type { Case } from '@/types/api';

import { RescanModal } from './RescanModal';
import { compareTags, countOutcome, foldComparedTags } from './tagComparison';
import { TagOutcomeIcon } from './TagOutcomeIcon';
import type { ReceiptControl } from './useReceiptForm';

interface RescannedTagsFieldProps {
  control: ReceiptControl;
  /** Undefined until the server has the collected case. */
  expectedCase?: Case;
}

function hasUnscannedRun(expectedCase: Case | undefined, scannedTagNos: string[]): boolean {
  const scanned = new Set(scannedTagNos);
  const unscannedTags = expectedCase ? listValidTags(expectedCase).filter(({ tagNo }) => !scanned.has(tagNo)) : [];
  return foldEarTags(unscannedTags).some(({ length }) => length > 1);
}

export function RescannedTagsField({ control, expectedCase }: RescannedTagsFieldProps): ReactNode {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'tagNos' });
  const [isScanning, setIsScanning] = useState(false);
  const expectedTagNos = expectedCase && listValidTagNos(expectedCase);
  const tags = compareTags(expectedTagNos, field.value);
  const matchCount = countOutcome(tags, 'matched');
  if (expectedTagNos?.length === 0 && tags.length === 0 && !isScanning) return null;

  return (
    <Card className="gap-1 px-3 pb-3 pt-2">
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Text variant="bodyStrong">{t('receipt.tagsRescanned')}</Text>
          <Text
            variant="captionStrong"
            color={!expectedTagNos ? 'secondary' : matchCount === tags.length ? 'success' : 'warning'}
          >
            {expectedTagNos
              ? t('receipt.tagMatches', { count: matchCount, total: expectedTagNos.length })
              : t('receipt.tagsScanned', { count: tags.length })}
          </Text>
        </View>
        <Button
          isCompact
          variant="outline"
          icon="barcode-scan"
          label={t('common.scan')}
          onPress={() => setIsScanning(true)}
        />
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-2 gap-y-1">
        {foldComparedTags(tags).map((fold) => {
          const [{ tagNo, outcome }] = fold;
          return (
            <View
              accessible
              key={tagNo}
              role="img"
              aria-label={`${fold.length > 1 ? formatFold(fold) : tagNo}: ${t(`receipt.tagOutcome.${outcome}`)}`}
              className="flex-row items-center gap-1"
            >
              <TagOutcomeIcon outcome={outcome} size={16} />
              <Text variant="label">{joinDetails(formatFold(fold), formatFoldQuantity(fold))}</Text>
            </View>
          );
        })}
      </View>
      {isScanning && (
        <RescanModal
          expectedTagNos={expectedTagNos}
          storedTagNos={expectedCase?.earTags.map(({ tagNo }) => tagNo) ?? []}
          scannedTagNos={field.value}
          isRunExpected={hasUnscannedRun(expectedCase, field.value)}
          onChange={field.onChange}
          onClose={() => setIsScanning(false)}
        />
      )}
    </Card>
  );
}
