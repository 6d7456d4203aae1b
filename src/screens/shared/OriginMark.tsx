import type { ReactNode } from 'react';

import { InlineStatus } from '@/components/Badge';
import { formatOrigin } from '@/format/caseText';
import type { Case } from '@/types/api';

/** A line that is present only for an ownerless case or a cull. */
export function OriginMark({ record }: { record: Pick<Case, 'origin'> }): ReactNode {
  const label = formatOrigin(record);
  const icon = record.origin === 'cull' ? 'clipboard-alert-outline' : 'account-question-outline';
  return label !== undefined && <InlineStatus icon={icon} tone="info" label={label} />;
}
