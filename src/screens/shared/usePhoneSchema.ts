import { useState } from 'react';
import type { z } from 'zod';

import { buildPhoneSchema } from '@/domain/fieldSchemas';
import { useServices } from '@/services/ServicesContext';
import { selectDrafts } from '@/store/drafts';

/**
 * Returns the schema of the phone field fieldName of the form with draftKey. An earlier release took landlines without
 * an area code, so the schema accepts storedPhone, and the number in a draft of that release, as they are.
 */
export function usePhoneSchema(draftKey: string, fieldName: string, storedPhone = ''): z.ZodType<string, string> {
  const { store } = useServices();
  const [schema] = useState(() => {
    const draft = selectDrafts(store.getState())[draftKey];
    const isEarlierDraft = draft !== undefined && draft.savedAt === undefined;
    return buildPhoneSchema([storedPhone, isEarlierDraft ? String(draft.values.values[fieldName]) : '']);
  });
  return schema;
}
