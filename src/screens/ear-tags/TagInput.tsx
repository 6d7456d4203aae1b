import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextInputInstance, View } from 'react-native';

import { Button } from '@/components/Button';
import { FieldFrame } from '@/components/fields/FieldFrame';
import { IconButton } from '@/components/IconButton';
import { Input } from '@/components/Input';
import { formatEarTag, getTagPrefix } from '@/domain/earTag';
import { parseNewEarTag } from '@/domain/earTagInput';
import type { Failure } from '@/domain/failure';
import { type RunEnds, splitRangeText } from '@/domain/tagRuns';
import { formatFailure } from '@/format/failureText';
import { vibrateForScan } from '@/screens/shared/scanFeedback';

type TagError = Failure | 'invalid' | 'incomplete';

interface TagInputProps {
  /** Its leading digits are offered for the next tag. */
  previousTagNo?: string;
  /** These are accepted whatever their form. */
  storedTagNos?: string[];
  /** Receives the normalized tag, and resolves to whether it was stored. The text stays until it is. */
  onSubmit: (tagNo: string) => Promise<boolean>;
  /** Receives the ends of a typed range, such as B0001-B0040. */
  onRangeTyped: (ends: RunEnds) => void;
  /** Sits beside the offered prefix. */
  option?: ReactNode;
}

/** Typing is a main path, since many tags carry a code that no phone reads. A keyboard-mode reader types here too. */
export function TagInput({ previousTagNo, storedTagNos, onSubmit, onRangeTyped, option }: TagInputProps): ReactNode {
  const { t } = useTranslation();
  const inputRef = useRef<TextInputInstance>(null);
  const [text, setText] = useState('');
  const [isTextKeyboard, setIsTextKeyboard] = useState(false);
  const [error, setError] = useState<TagError>();
  const errorText = typeof error === 'string' ? t(`earTags.${error}`) : error && formatFailure(error);
  const prefix = previousTagNo && getTagPrefix(previousTagNo);

  function changeText(newText: string): void {
    setText(newText);
    setError(undefined);
  }

  function refuseText(reason: TagError): void {
    vibrateForScan('refused');
    setError(reason);
  }

  async function submitTag(typedText: string): Promise<void> {
    inputRef.current?.focus();
    const { tagNo, refusal } = parseNewEarTag(typedText, storedTagNos);
    if (refusal?.code === 'tag_is_range') return onRangeTyped(splitRangeText(typedText));
    if (refusal) return refuseText(refusal.code === 'invalid_field' ? 'invalid' : refusal);
    // The offered digits alone would pass as a farm's own number.
    if (tagNo === prefix) return refuseText('incomplete');
    // A reader starts on the next tag at once, so the field is cleared before the save and refilled if that fails.
    setText('');
    if (!(await onSubmit(tagNo))) setText(typedText);
  }

  return (
    <View className="gap-2">
      <FieldFrame label={t('earTags.typeLabel')} errorText={errorText}>
        <View className="flex-row items-center gap-2">
          <View className="flex-1">
            <Input
              ref={inputRef}
              accessibilityLabel={t('earTags.typeLabel')}
              placeholder={t('earTags.placeholder')}
              icon="keyboard-outline"
              value={text}
              onChangeText={changeText}
              isInvalid={errorText !== undefined}
              inputMode={isTextKeyboard ? 'text' : 'numeric'}
              autoCapitalize="characters"
              enterKeyHint="done"
              submitBehavior="submit"
              // react-native-web reads this in place of submitBehavior.
              blurOnSubmit={false}
              onSubmitEditing={({ nativeEvent }) => submitTag(nativeEvent.text)}
              trailing={
                <IconButton
                  icon={isTextKeyboard ? 'numeric' : 'alphabetical-variant'}
                  color="secondary"
                  background="transparent"
                  accessibilityLabel={t(isTextKeyboard ? 'earTags.useDigits' : 'earTags.useLetters')}
                  onPress={() => setIsTextKeyboard(!isTextKeyboard)}
                />
              }
            />
          </View>
          <Button variant="outline" label={t('common.add')} onPress={() => submitTag(text)} className="px-5" />
        </View>
      </FieldFrame>
      <View className="flex-row flex-wrap gap-2">
        {prefix && (
          <Button
            isCompact
            variant="tint"
            label={t('earTags.usePrefix', {
              prefix: formatEarTag(previousTagNo).slice(0, prefix.length - previousTagNo.length),
            })}
            onPress={() => {
              changeText(prefix);
              inputRef.current?.focus();
            }}
            className="grow"
          />
        )}
        {option}
      </View>
    </View>
  );
}
