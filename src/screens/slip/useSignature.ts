import { useMemo } from 'react';

import { checkSignature, type Signature } from '@/domain/signature';
import { useUser } from '@/services/ServicesContext';
import { selectServerCopies } from '@/store/cases';
import { useAppSelector } from '@/store/hooks';
import { selectSubjectItems } from '@/store/outbox';
import type { Case } from '@/types/api';
import { applyItems } from '@/writes/applyItems';

export function useSignature(record: Case): Signature | undefined {
  const user = useUser();
  const serverCopy = useAppSelector((state) => selectServerCopies(state)[record.id]);
  const items = useAppSelector((state) => selectSubjectItems(state, record.id));

  return useMemo(() => {
    function getCaseAt(time: string): Case {
      const earlierItems = items.filter(({ createdAt }) => Date.parse(createdAt) <= Date.parse(time));
      return applyItems(serverCopy, earlierItems, user) ?? record;
    }
    return checkSignature(record, getCaseAt);
  }, [items, record, serverCopy, user]);
}
