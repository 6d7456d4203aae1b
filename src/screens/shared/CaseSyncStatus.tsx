import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { InlineStatus } from '@/components/Badge';
import type { OutboxItem } from '@/writes/item';

import { syncStyles } from './syncStyles';

export function CaseSyncStatus({ state }: { state: OutboxItem['state'] }): ReactNode {
  const { t } = useTranslation();
  return <InlineStatus label={t(`sync.caseState.${state}`)} {...syncStyles[state]} />;
}
