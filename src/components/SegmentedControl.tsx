import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Pressable } from './Pressable';
import { Text } from './Text';

interface SegmentedControlProps<Value> {
  label: string;
  segments: { value: Value; label: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

/** Switches between a few views of the same content. */
export function SegmentedControl<Value>(props: SegmentedControlProps<Value>): ReactNode {
  const { label, segments, selectedValue, onSelect } = props;
  return (
    <View role="radiogroup" aria-label={label} className="flex-row rounded-full bg-panel p-1">
      {segments.map((segment) => {
        const isSelected = segment.value === selectedValue;
        return (
          <Pressable
            key={segment.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(segment.value)}
            className={clsx(
              'min-h-touch flex-1 items-center justify-center rounded-full border px-2 active:opacity-70',
              isSelected ? 'border-input-border bg-white' : 'border-transparent',
            )}
          >
            <Text variant="labelStrong" color={isSelected ? 'brand' : 'secondary'} className="text-center">
              {segment.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
