import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/theme';

import { Icon } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

interface RowProps {
  leading?: ReactNode;
  title: string;
  /** Follows the title in grey, as the township follows a village. */
  titleSuffix?: string;
  titleColor?: ColorName;
  subtitle?: string;
  subtitleColor?: ColorName;
  trailing?: ReactNode;
  /** Makes the whole row a button, with a chevron. */
  onPress?: () => void;
  /** With onPress, makes the row one of a group of choices. */
  isSelected?: boolean;
  /** For a row that is not in a card: it has no side padding, and a line under it. */
  isFlush?: boolean;
  className?: string;
  /** Further lines under the subtitle. */
  children?: ReactNode;
}

export function Row(props: RowProps): ReactNode {
  const { leading, title, titleSuffix, titleColor, subtitle, subtitleColor = 'secondary' } = props;
  const { trailing, onPress, isSelected, isFlush = false, className, children } = props;
  const rowClassName = clsx(
    'min-h-14 flex-row items-center gap-3 py-2',
    isFlush ? 'border-b border-border' : 'px-3',
    isSelected && 'bg-brand-tint',
    className,
  );
  const content = (
    <>
      {leading}
      {/* The trailing part moves under the text when both do not fit. */}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <View className="shrink grow basis-[124px]">
          <Text variant="bodyStrong" color={titleColor}>
            {title}
            {titleSuffix !== undefined && <Text color="secondary">{` · ${titleSuffix}`}</Text>}
          </Text>
          {subtitle !== undefined && (
            <Text variant="label" color={subtitleColor}>
              {subtitle}
            </Text>
          )}
          {children}
        </View>
        {trailing}
      </View>
    </>
  );

  if (!onPress) return <View className={rowClassName}>{content}</View>;
  const isChoice = isSelected !== undefined;
  return (
    <Pressable
      role={isChoice ? 'radio' : 'button'}
      aria-checked={isSelected}
      onPress={onPress}
      className={clsx(rowClassName, 'active:opacity-70')}
    >
      {content}
      {isChoice ? (
        <Icon
          name={isSelected ? 'check-circle' : 'circle-outline'}
          size={24}
          color={isSelected ? 'brand' : 'secondary'}
        />
      ) : (
        <Icon name="chevron-right" size={22} color="secondary" />
      )}
    </Pressable>
  );
}
