import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { RowCard } from '@/components/Card';
import { FullScreenModal } from '@/components/FullScreenModal';
import { Hint } from '@/components/Hint';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { formatEarTag } from '@/domain/earTag';
import { parseNextEarTag } from '@/domain/earTagInput';
import { formatScanRefusal } from '@/format/failureText';
import { TagInput } from '@/screens/ear-tags/TagInput';
import { TagProgress } from '@/screens/ear-tags/TagProgress';
import { vibrateForScan } from '@/screens/shared/scanFeedback';
import { ScannerScreen } from '@/screens/shared/ScannerScreen';

import { compareTags, countOutcome } from './tagComparison';
import { TagOutcomeIcon } from './TagOutcomeIcon';

interface RescanModalProps {
  expectedTagNos?: string[];
  /** Every tag on the case, also the voided and late ones. */
  storedTagNos: string[];
  scannedTagNos: string[];
  onChange: (tagNos: string[]) => void;
  onClose: () => void;
}

export function RescanModal(props: RescanModalProps): ReactNode {
  const { expectedTagNos, storedTagNos, scannedTagNos, onChange, onClose } = props;
  const { t } = useTranslation();
  const [warningText, setWarningText] = useState<string>();
  const tags = compareTags(expectedTagNos, scannedTagNos);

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
        hint={t('earTags.hint')}
        cameraHeightRatio={0.4}
        onCodeScanned={addTag}
        onBack={onClose}
        footer={<Button label={t('common.done')} onPress={onClose} />}
      >
        <TagProgress
          count={countOutcome(tags, expectedTagNos ? 'matched' : 'scanned')}
          required={expectedTagNos?.length}
        />
        <TagInput
          previousTagNo={scannedTagNos.at(-1) ?? expectedTagNos?.[0]}
          storedTagNos={storedTagNos}
          onSubmit={addTag}
        />
        {warningText !== undefined && <Hint icon="alert-outline" color="warning" text={warningText} />}
        {tags.length > 0 && (
          <RowCard>
            {tags.map(({ tagNo, outcome }) => (
              <Row
                key={tagNo}
                className="pr-1"
                leading={<TagOutcomeIcon outcome={outcome} size={28} />}
                title={formatEarTag(tagNo)}
                subtitle={t(`receipt.tagOutcome.${outcome}`)}
                trailing={
                  outcome !== 'notScanned' && (
                    <IconButton
                      icon="close"
                      color="secondary"
                      background="transparent"
                      accessibilityLabel={t('earTags.dismiss', { tagNo })}
                      onPress={() => onChange(scannedTagNos.filter((scanned) => scanned !== tagNo))}
                    />
                  )
                }
              />
            ))}
          </RowCard>
        )}
      </ScannerScreen>
    </FullScreenModal>
  );
}
