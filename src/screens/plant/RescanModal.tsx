import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { RowCard } from '@/components/Card';
import { FullScreenModal } from '@/components/FullScreenModal';
import { Hint } from '@/components/Hint';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { parseNextEarTag } from '@/domain/earTagInput';
import type { Fold } from '@/domain/tagRuns';
import { formatScanRefusal } from '@/format/failureText';
import { joinDetails } from '@/format/listText';
import { formatFold, formatFoldQuantity } from '@/format/tagRunText';
import { TagInput } from '@/screens/ear-tags/TagInput';
import { TagProgress } from '@/screens/ear-tags/TagProgress';
import { RunButton, TagRunInput } from '@/screens/ear-tags/TagRunInput';
import { BLANK_ENDS, useRunEntry } from '@/screens/ear-tags/useRunEntry';
import { vibrateForScan } from '@/screens/shared/scanFeedback';
import { ScannerScreen } from '@/screens/shared/ScannerScreen';
import { useAppSelector } from '@/store/hooks';
import { selectReference } from '@/store/reference';

import { type ComparedTag, compareTags, countOutcome, foldComparedTags } from './tagComparison';
import { TagOutcomeIcon } from './TagOutcomeIcon';

interface RescanModalProps {
  expectedTagNos?: string[];
  /** Every tag on the case, also the voided and late ones. */
  storedTagNos: string[];
  scannedTagNos: string[];
  /** Some of the tags that have yet to be re-scanned are a run of spare tags. */
  isRunExpected: boolean;
  onChange: (tagNos: string[]) => void;
  onClose: () => void;
}

export function RescanModal(props: RescanModalProps): ReactNode {
  const { expectedTagNos, storedTagNos, scannedTagNos, isRunExpected, onChange, onClose } = props;
  const { t } = useTranslation();
  const [warningText, setWarningText] = useState<string>();
  const { spareTagRanges } = useAppSelector(selectReference);
  const { run, setEnds } = useRunEntry({ initialEnds: isRunExpected ? BLANK_ENDS : undefined, onSubmit: addRun });
  const tags = compareTags(expectedTagNos, scannedTagNos);

  async function addRun(runTagNos: string[]): Promise<boolean> {
    const tagNos = [...new Set([...scannedTagNos, ...runTagNos])];
    const newTags = compareTags(expectedTagNos, tagNos);
    vibrateForScan(countOutcome(newTags, 'unexpected') > countOutcome(tags, 'unexpected') ? 'refused' : 'accepted');
    onChange(tagNos);
    if (countOutcome(newTags, 'matched') === newTags.length) onClose();
    return true;
  }

  function removeTags(fold: Fold<ComparedTag>): void {
    const removedTagNos = new Set(fold.map(({ tagNo }) => tagNo));
    onChange(scannedTagNos.filter((tagNo) => !removedTagNos.has(tagNo)));
  }

  async function addTag(text: string): Promise<boolean> {
    const { tagNo, refusal } = parseNextEarTag(text, scannedTagNos, storedTagNos);
    setWarningText(refusal && formatScanRefusal(refusal));
    if (refusal || scannedTagNos.includes(tagNo)) {
      vibrateForScan('repeated');
    } else {
      vibrateForScan(expectedTagNos?.includes(tagNo) === false ? 'refused' : 'accepted');
      onChange([...scannedTagNos, tagNo]);
    }
    return true;
  }

  return (
    <FullScreenModal title={t('earTags.title')} onClose={onClose}>
      <ScannerScreen
        title={t('earTags.title')}
        hint={run?.hint ?? t('earTags.hint')}
        cameraHeightRatio={0.4}
        onCodeScanned={run?.scanEnd ?? addTag}
        onBack={onClose}
        footer={
          run ? (
            <Button icon="tag-multiple-outline" label={run.submitLabel} onPress={run.submitRun} />
          ) : (
            <Button label={t('common.done')} onPress={onClose} />
          )
        }
      >
        <TagProgress
          count={countOutcome(tags, expectedTagNos ? 'matched' : 'scanned')}
          required={expectedTagNos?.length}
        />
        {run ? (
          <TagRunInput run={run} onChange={setEnds} />
        ) : (
          <TagInput
            previousTagNo={scannedTagNos.at(-1) ?? expectedTagNos?.[0]}
            storedTagNos={storedTagNos}
            onSubmit={addTag}
            onRangeTyped={setEnds}
            option={(isRunExpected || spareTagRanges.length > 0) && <RunButton onPress={() => setEnds(BLANK_ENDS)} />}
          />
        )}
        {warningText !== undefined && <Hint icon="alert-outline" color="warning" text={warningText} />}
        {tags.length > 0 && (
          <RowCard>
            {foldComparedTags(tags).map((fold) => {
              const [{ tagNo, outcome }] = fold;
              return (
                <Row
                  key={tagNo}
                  className="pr-1"
                  leading={<TagOutcomeIcon outcome={outcome} size={28} />}
                  title={formatFold(fold)}
                  subtitle={joinDetails(formatFoldQuantity(fold), t(`receipt.tagOutcome.${outcome}`))}
                  trailing={
                    outcome !== 'notScanned' && (
                      <IconButton
                        icon="close"
                        color="secondary"
                        background="transparent"
                        accessibilityLabel={t('earTags.dismiss', { tagNo })}
                        onPress={() => removeTags(fold)}
                      />
                    )
                  }
                />
              );
            })}
          </RowCard>
        )}
      </ScannerScreen>
    </FullScreenModal>
  );
}
