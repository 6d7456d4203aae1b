import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { InlineStatus } from '@/components/Badge';
import { isEpidemicSuspected } from '@/domain/caseFacts';
import type { Case } from '@/types/api';

/** A line in a case's row, present only when an epidemic is suspected. */
export function EpidemicMark({ record }: { record: Pick<Case, 'isEpidemicSuspected' | 'inspection'> }): ReactNode {
  const { t } = useTranslation();
  return isEpidemicSuspected(record) && <InlineStatus icon="biohazard" tone="danger" label={t('epidemic.title')} />;
}
