import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { CaseStatus } from '@/types/api';

import { Badge } from './Badge';
import { statusStyles } from './caseIcons';

export function StatusBadge({ status }: { status: CaseStatus }): ReactNode {
  const { t } = useTranslation();
  return <Badge label={t(`terms.status.${status}`)} {...statusStyles[status]} />;
}
