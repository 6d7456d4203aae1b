import type { IconName } from '@/components/Icon';
import type { Tone } from '@/theme';
import type { OutboxItem } from '@/writes/item';

export const SYNC_STATES: OutboxItem['state'][] = ['pending', 'failed', 'conflict'];

export const syncStyles: Record<OutboxItem['state'], { icon: IconName; tone: Tone }> = {
  pending: { icon: 'cloud-upload-outline', tone: 'warning' },
  failed: { icon: 'alert-circle', tone: 'danger' },
  conflict: { icon: 'call-split', tone: 'warning' },
};
