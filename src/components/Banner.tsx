import { clsx } from 'clsx';
import type { ReactNode } from 'react';

import { Icon, type IconName } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

interface BannerProps {
  tone: 'warning' | 'danger';
  icon: IconName;
  title: string;
  detail: string;
  onPress: () => void;
}

/** A strip under a screen's header that leads to the screen where its matter is settled. */
export function Banner({ tone, icon, title, detail, onPress }: BannerProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-live="polite"
      onPress={onPress}
      className={clsx(
        'mb-2 min-h-touch flex-row items-center gap-2 px-4 py-1 active:opacity-70',
        tone === 'danger' ? 'bg-danger-tint' : 'bg-warning-tint',
      )}
    >
      <Icon name={icon} color={tone} />
      <Text variant="label" color={tone} className="flex-1">
        <Text variant="labelStrong" color={tone}>
          {title}
        </Text>{' '}
        {detail}
      </Text>
      <Icon name="chevron-right" color={tone} />
    </Pressable>
  );
}
