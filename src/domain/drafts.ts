export type DraftFormName =
  'newCase' | 'editCase' | 'editFarm' | 'addSpecies' | 'assign' | 'inspection' | 'disinfection' | 'receipt' | 'reason';

export type FormValues = Record<string, unknown>;

export interface DraftContent {
  values: FormValues;
  /** The values with which the form opened. */
  initialValues: FormValues;
}

/** The typed values of a form that has not been saved, as stored on the phone. */
export interface Draft {
  key: string;
  values: DraftContent;
  savedAt?: string;
}

/** targetId is the id of the case, or of the disinfection or the farm that is being edited. */
export function buildDraftKey(formName: DraftFormName, targetId: string, ...qualifiers: string[]): string {
  return [formName, targetId, ...qualifiers].join(':');
}

export function parseDraftKey(key: string): { formName: DraftFormName; targetId?: string } {
  const [formName, targetId] = key.split(':');
  return { formName: formName as DraftFormName, targetId };
}

/** Returns the fields that the user has changed. */
export function getDraftChanges({ values, initialValues }: DraftContent): FormValues {
  return Object.fromEntries(
    Object.entries(values).filter(([field, value]) => JSON.stringify(value) !== JSON.stringify(initialValues[field])),
  );
}
