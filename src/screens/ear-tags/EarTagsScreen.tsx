import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { RowCard } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { Dialog } from '@/components/Dialog';
import { ErrorHint, Hint } from '@/components/Hint';
import { canRecordEvidence } from '@/domain/caseAccess';
import { getLoad, listValidTags } from '@/domain/caseFacts';
import { getRequiredTagCount } from '@/domain/collectRequirements';
import { foldEarTags } from '@/domain/tagRuns';
import { formatCaseSummary } from '@/format/caseText';
import { getNextEvidenceScreen } from '@/screens/cases/nextEvidence';
import { CaseLoader } from '@/screens/shared/CaseLoader';
import { ScannerScreen } from '@/screens/shared/ScannerScreen';
import { useAppSelector } from '@/store/hooks';
import { selectReference } from '@/store/reference';
import type { Case } from '@/types/api';
import type { ScreenProps } from '@/types/navigation';

import { EarTagRow, RefusedTagRow } from './EarTagRows';
import { TagInput } from './TagInput';
import { TagProgress } from './TagProgress';
import { RunButton, TagRunInput } from './TagRunInput';
import { TagWeightDialog } from './TagWeightDialog';
import { useEarTags } from './useEarTags';
import { BLANK_ENDS, useRunEntry } from './useRunEntry';

export function EarTagsScreen({ route }: ScreenProps<'EarTags'>): ReactNode {
  const { t } = useTranslation();
  return (
    <CaseLoader caseId={route.params.caseId} title={t('earTags.title')} isAllowed={canRecordEvidence}>
      {(record) => <EarTagScanner record={record} />}
    </CaseLoader>
  );
}

function EarTagScanner({ record }: { record: Case }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { question, weightQuestion, refusedTags, warningText, failureText, isSpare, setIsSpare, addTag, addRun } =
    useEarTags(record);
  const newestFirst = listValidTags(record).reverse();
  const { spareTagRanges } = useAppSelector(selectReference);
  const { run, setEnds } = useRunEntry({ proposedLength: getLoad(record).head - newestFirst.length, onSubmit: addRun });
  const required = getRequiredTagCount(record);

  return (
    <ScannerScreen
      title={t('earTags.title')}
      subtitle={formatCaseSummary(record)}
      hint={run?.hint ?? t('earTags.hint')}
      cameraHeightRatio={0.4}
      onCodeScanned={run?.scanEnd ?? ((text) => addTag(text, 'scan'))}
      footer={
        <>
          <ErrorHint text={failureText} />
          {run ? (
            <Button icon="tag-multiple-outline" label={run.submitLabel} onPress={run.submitRun} />
          ) : getNextEvidenceScreen(record) === 'Disinfection' ? (
            <Button
              label={t('earTags.nextDisinfection')}
              onPress={() => navigation.dispatch(StackActions.replace('Disinfection', { caseId: record.id }))}
            />
          ) : (
            <Button label={t('common.done')} onPress={navigation.goBack} />
          )}
        </>
      }
    >
      <TagProgress count={newestFirst.length} required={required} />
      {run ? (
        <TagRunInput run={run} onChange={setEnds} issuedRanges={spareTagRanges} />
      ) : (
        <TagInput
          onRangeTyped={setEnds}
          previousTagNo={newestFirst[0]?.tagNo}
          onSubmit={(tagNo) => addTag(tagNo, 'manual')}
          option={
            <>
              <Chip
                isCheckbox
                hasCheckMark
                label={t('earTags.spare')}
                isSelected={isSpare}
                onPress={() => setIsSpare(!isSpare)}
              />
              {spareTagRanges.length > 0 && <RunButton onPress={() => setEnds(BLANK_ENDS)} />}
            </>
          }
        />
      )}
      {isSpare && !run && <Hint text={t('earTags.spareHint')} />}
      {warningText !== undefined && <Hint icon="alert-outline" color="warning" text={warningText} />}
      {newestFirst.length > (required ?? Infinity) && (
        <Hint icon="alert-outline" color="warning" text={t('earTags.tooMany')} />
      )}
      {refusedTags.map((refusedTag, index) => (
        <RefusedTagRow key={`${refusedTag.title}:${index}`} {...refusedTag} />
      ))}
      {newestFirst.length > 0 && (
        <RowCard>
          {foldEarTags(newestFirst).map((fold) => (
            <EarTagRow key={fold[0].id} record={record} fold={fold} />
          ))}
        </RowCard>
      )}
      {weightQuestion && <TagWeightDialog {...weightQuestion} />}
      {question && (
        <Dialog
          icon="tag-outline"
          tone="warning"
          title={t('earTags.ownNumberQuestion', { tagNo: question.tagNo })}
          message={t('earTags.ownNumberDetail')}
          confirmation={{ label: t('earTags.ownNumberConfirm'), onPress: () => question.submitAnswer(true) }}
          onClose={() => question.submitAnswer(false)}
        />
      )}
    </ScannerScreen>
  );
}
