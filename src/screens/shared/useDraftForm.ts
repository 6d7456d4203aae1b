import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import { runInBackground } from '@/services/background';
import { useServices, useUserServices } from '@/services/ServicesContext';
import { selectDrafts } from '@/store/drafts';
import { useAppSelector } from '@/store/hooks';

import { useAttempt } from './useAttempt';

/** As stored on the phone. A change to a form's fields needs a new draft key. */
interface StoredForm<Input> {
  values: Input;
  initialValues: Input;
}

interface DraftFormOptions<Input, Output> {
  draftKey: string;
  schema: z.ZodType<Output, Input>;
  defaultValues: Input;
  /** initialValues are those that the user started from, also if that was before a restart. */
  onSave: (values: Output, initialValues: Input) => Promise<void>;
}

export interface DraftForm<Input extends FieldValues, Output> {
  form: UseFormReturn<Input, unknown, Output>;
  hasDraft: boolean;
  failureText?: string;
  /** Validates and saves, then removes the draft. */
  submitForm: () => Promise<unknown>;
  /** Stores the draft as it is, and rejects if the phone cannot. */
  keepDraft: () => Promise<void>;
  discardDraft: () => Promise<unknown>;
}

/** A form whose typed values survive Back, a crash and an incoming call. */
export function useDraftForm<Input extends FieldValues, Output extends FieldValues>(
  options: DraftFormOptions<Input, Output>,
): DraftForm<Input, Output> {
  const { draftKey, schema, defaultValues, onSave } = options;
  const { store } = useServices();
  const { drafts } = useUserServices();
  const { attemptAction, failureText } = useAttempt();
  const hasDraft = useAppSelector((state) => draftKey in selectDrafts(state));
  const [restored] = useState(() => selectDrafts(store.getState())[draftKey]?.values as StoredForm<Input> | undefined);
  const [initialValues, setInitialValues] = useState(restored?.initialValues ?? defaultValues);
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues: (restored?.values ?? defaultValues) as DefaultValues<Input>,
  });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        // A reset has no field name.
        callback: ({ name, values }) => name && runInBackground(drafts.save(draftKey, { values, initialValues })),
      }),
    [form, drafts, draftKey, initialValues],
  );

  async function saveValues(values: Output): Promise<void> {
    await onSave(values, initialValues);
    runInBackground(drafts.remove(draftKey));
  }

  return {
    form,
    hasDraft,
    failureText,
    submitForm: form.handleSubmit((values) => attemptAction(() => saveValues(values))),
    keepDraft: () => drafts.save(draftKey, { values: form.getValues(), initialValues }),
    discardDraft: () =>
      attemptAction(async () => {
        await drafts.remove(draftKey);
        setInitialValues(defaultValues);
        form.reset(defaultValues);
      }),
  };
}
