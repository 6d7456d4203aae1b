import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextInputInstance, View } from 'react-native';

import { Button } from '@/components/Button';
import { FieldFrame } from '@/components/fields/FieldFrame';
import { FieldPair } from '@/components/fields/FieldPair';
import { Hint } from '@/components/Hint';
import { Input } from '@/components/Input';
import { isIssued, MAX_RUN_LENGTH, type RunEnds } from '@/domain/tagRuns';
import { formatNumber } from '@/format/numberText';
import { formatRun } from '@/format/tagRunText';
import type { SpareTagRange } from '@/types/api';

import type { RunEntry } from './useRunEntry';

interface TagRunInputProps {
  run: RunEntry;
  /** Receives undefined when the user goes back to single tags. */
  onChange: (ends: RunEnds | undefined) => void;
  issuedRanges?: SpareTagRange[];
}

/** The first and the last tag of a run. The screen's main button adds it. */
export function TagRunInput({ run, onChange, issuedRanges = [] }: TagRunInputProps): ReactNode {
  const { t } = useTranslation();
  const lastInputRef = useRef<TextInputInstance>(null);
  const { ends, proposedTagNo, tagNos, error, submitRun } = run;
  const errorText = error && t(`tagRuns.error.${error}`, { max: formatNumber(MAX_RUN_LENGTH) });
  const [firstErrorText, lastErrorText] = error === 'firstInvalid' ? [errorText, undefined] : [undefined, errorText];
  const unissuedTagNo = issuedRanges.length > 0 ? tagNos.find((tagNo) => !isIssued(tagNo, issuedRanges)) : undefined;

  return (
    <View className="gap-2">
      <FieldPair>
        <FieldFrame label={t('tagRuns.first')} errorText={firstErrorText}>
          <Input
            accessibilityLabel={t('tagRuns.first')}
            value={ends.firstTagNo}
            onChangeText={(firstTagNo) => onChange({ ...ends, firstTagNo })}
            isInvalid={firstErrorText !== undefined}
            autoCapitalize="characters"
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => lastInputRef.current?.focus()}
          />
        </FieldFrame>
        <FieldFrame label={t('tagRuns.last')} errorText={lastErrorText}>
          <Input
            ref={lastInputRef}
            accessibilityLabel={t('tagRuns.last')}
            placeholder={proposedTagNo}
            value={ends.lastTagNo}
            onChangeText={(lastTagNo) => onChange({ ...ends, lastTagNo })}
            isInvalid={lastErrorText !== undefined}
            autoCapitalize="characters"
            enterKeyHint="done"
            onSubmitEditing={submitRun}
          />
        </FieldFrame>
      </FieldPair>
      {unissuedTagNo && (
        <Hint icon="alert-outline" color="warning" text={t('tagRuns.unissued', { tagNo: unissuedTagNo })} />
      )}
      {tagNos.length > 0 && ends.lastTagNo === '' && <Hint text={t('tagRuns.proposed', { tagNo: proposedTagNo })} />}
      {issuedRanges.length > 0 && (
        <Hint
          icon="tag-outline"
          text={t('tagRuns.issued', { ranges: issuedRanges.map(formatRun).join(t('common.listSeparator')) })}
        />
      )}
      <Button isCompact variant="tint" label={t('tagRuns.single')} onPress={() => onChange(undefined)} />
    </View>
  );
}

export function RunButton({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Button
      isCompact
      variant="tint"
      icon="tag-multiple-outline"
      label={t('tagRuns.title')}
      onPress={onPress}
      className="grow"
    />
  );
}
