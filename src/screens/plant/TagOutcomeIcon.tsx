import type { ReactNode } from 'react';

import { Icon, type IconName } from '@/components/Icon';
import type { ColorName } from '@/theme';

import type { TagOutcome } from './tagComparison';

const outcomeIcons: Record<TagOutcome, { name: IconName; color: ColorName }> = {
  matched: { name: 'check-circle', color: 'success' },
  notScanned: { name: 'circle-outline', color: 'ink' },
  unexpected: { name: 'alert-circle', color: 'danger' },
  scanned: { name: 'tag-outline', color: 'ink' },
};

export function TagOutcomeIcon({ outcome, size }: { outcome: TagOutcome; size: number }): ReactNode {
  return <Icon {...outcomeIcons[outcome]} size={size} />;
}
