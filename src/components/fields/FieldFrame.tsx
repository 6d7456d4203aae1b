import { clsx } from 'clsx';
import { type ReactNode, type Ref, use, useImperativeHandle, useRef } from 'react';
import { AccessibilityInfo, Keyboard, View, type ViewInstance } from 'react-native';

import { ErrorHint } from '../Hint';
import { ScrollToViewContext } from '../Screen';
import { Text } from '../Text';

interface FieldFrameProps {
  label: string;
  errorText?: string;
  /** For a field without a text input: its focus() scrolls to the field and announces the error. */
  focusRef?: Ref<{ focus: () => void }>;
  className?: string;
  children: ReactNode;
}

/** A field's label above it and its error below it. */
export function FieldFrame({ label, errorText, focusRef, className, children }: FieldFrameProps): ReactNode {
  const viewRef = useRef<ViewInstance>(null);
  const scrollToView = use(ScrollToViewContext);

  useImperativeHandle(focusRef, () => ({
    focus() {
      Keyboard.dismiss();
      if (viewRef.current) scrollToView?.(viewRef.current);
      AccessibilityInfo.announceForAccessibility([label, errorText].filter(Boolean).join('. '));
    },
  }));

  return (
    <View ref={viewRef} className={clsx('gap-1', className)}>
      <Text variant="label" color="secondary">
        {label}
      </Text>
      {children}
      <ErrorHint text={errorText} />
    </View>
  );
}
