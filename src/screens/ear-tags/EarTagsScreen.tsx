import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { RowCard } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { Dialog } from '@/components/Dialog';
import { ErrorHint, Hint } from '@/components/Hint';
import { canRecordEvidence } from '@/domain/caseAccess';
import { listValidTags } from '@/domain/caseFacts';
import { getRequiredTagCount } from '@/domain/collectRequirements';
import { formatCaseSummary } from '@/format/caseText';
import { getNextEvidenceScreen } from '@/screens/cases/nextEvidence';
import { CaseLoader } from '@/screens/shared/CaseLoader';
import { ScannerScreen } from '@/screens/shared/ScannerScreen';
import type { Case } from '@/types/api';
import type { ScreenProps } from '@/types/navigation';

import { EarTagRow, RefusedTagRow } from './EarTagRows';
import { TagInput } from './TagInput';
import { TagProgress } from './TagProgress';
import { useEarTags } from './useEarTags';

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
  const { question, refusedTags, warningText, failureText, isSpare, setIsSpare, addTag } = useEarTags(record);
  const newestFirst = listValidTags(record).reverse();
  const required = getRequiredTagCount(record);

  return (
    <ScannerScreen
      title={t('earTags.title')}
      subtitle={formatCaseSummary(record)}
      hint={t('earTags.hint')}
      cameraHeightRatio={0.4}
      onCodeScanned={(text) => addTag(text, 'scan')}
      footer={
        <>
          <ErrorHint text={failureText} />
          {getNextEvidenceScreen(record) === 'Disinfection' ? (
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
      <TagInput
        previousTagNo={newestFirst[0]?.tagNo}
        onSubmit={(tagNo) => addTag(tagNo, 'manual')}
        option={
          <Chip
            isCheckbox
            hasCheckMark
            label={t('earTags.spare')}
            isSelected={isSpare}
            onPress={() => setIsSpare(!isSpare)}
          />
        }
      />
      {isSpare && <Hint text={t('earTags.spareHint')} />}
      {warningText !== undefined && <Hint icon="alert-outline" color="warning" text={warningText} />}
      {newestFirst.length > (required ?? Infinity) && (
        <Hint icon="alert-outline" color="warning" text={t('earTags.tooMany')} />
      )}
      {refusedTags.map((refusedTag, index) => (
        <RefusedTagRow key={`${refusedTag.tagNo}:${index}`} {...refusedTag} />
      ))}
      {newestFirst.length > 0 && (
        <RowCard>
          {newestFirst.map((tag) => (
            <EarTagRow key={tag.id} record={record} tag={tag} />
          ))}
        </RowCard>
      )}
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
