import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import { hasFields } from '@/domain/changedFields';
import { type Draft, type FormValues, getDraftChanges } from '@/domain/drafts';
import { runInBackground } from '@/services/background';
import { useServices, useUserServices } from '@/services/ServicesContext';
import { selectDrafts } from '@/store/drafts';
import { useAppSelector } from '@/store/hooks';

import { useAttempt } from './useAttempt';

interface DraftFormOptions<Input, Output> {
  draftKey: string;
  schema: z.ZodType<Output, Input>;
  /** Read once, when the form opens. */
  defaultValues: Input;
  /**
   * How a stored draft comes back. `whole`: as it was. `changes`: the fields that the user changed, over today's
   * defaults. `offer`: those fields, once the user has seen what they would replace. An edit must use `offer`.
   */
  restoration: 'whole' | 'changes' | 'offer';
  onSave: (values: Output, initialValues: Input) => Promise<void>;
}

/** A stored draft that waits for the user's decision. */
export interface DraftOffer {
  savedAt?: string;
  currentValues: FormValues;
  changes: FormValues;
  accept: () => void;
}

export interface DraftForm<Input extends FieldValues, Output> {
  form: UseFormReturn<Input, unknown, Output>;
  hasDraft: boolean;
  offer?: DraftOffer;
  failureText?: string;
  /** Returns the fields that the user has changed. */
  getChanges: () => FormValues;
  /** Validates and saves, then removes the draft. */
  submitForm: () => Promise<unknown>;
  /** Stores the draft as it is, and rejects if the phone cannot. */
  keepDraft: () => Promise<void>;
  discardDraft: () => Promise<unknown>;
}

/** Returns the fields of source that a form with defaultValues has. A draft can be older than the form's fields. */
function pickFormFields<Input extends FieldValues>(source: FormValues, defaultValues: Input): Partial<Input> {
  return Object.fromEntries(Object.entries(source).filter(([field]) => field in defaultValues)) as Partial<Input>;
}

function getStartValues<Input extends FieldValues>(
  draft: Draft | undefined,
  { defaultValues, restoration }: Pick<DraftFormOptions<Input, unknown>, 'defaultValues' | 'restoration'>,
): { initialValues: Input; restoredValues: Input } {
  if (!draft) return { initialValues: defaultValues, restoredValues: defaultValues };
  const storedInitialValues = restoration === 'whole' ? draft.values.initialValues : {};
  const initialValues = { ...defaultValues, ...pickFormFields(storedInitialValues, defaultValues) };
  const changes = pickFormFields(getDraftChanges(draft.values), defaultValues);
  return { initialValues, restoredValues: { ...initialValues, ...changes } };
}

/** A form whose typed values survive Back, a crash and an incoming call. */
export function useDraftForm<Input extends FieldValues, Output extends FieldValues>(
  options: DraftFormOptions<Input, Output>,
): DraftForm<Input, Output> {
  const { draftKey, schema, restoration, onSave } = options;
  const { store } = useServices();
  const { drafts } = useUserServices();
  const { attemptAction, failureText } = useAttempt();
  const hasDraft = useAppSelector((state) => draftKey in selectDrafts(state));
  const [storedDraft] = useState(() => selectDrafts(store.getState())[draftKey]);
  const [{ initialValues, restoredValues }, setStartValues] = useState(() => getStartValues(storedDraft, options));
  const restoredChanges = getDraftChanges({ values: restoredValues, initialValues });
  const [isOffering, setIsOffering] = useState(restoration === 'offer' && hasFields(restoredChanges));
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues: (isOffering ? initialValues : restoredValues) as DefaultValues<Input>,
  });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback({ name, values }) {
          // A reset has no field name.
          if (!name) return;
          const content = { values, initialValues };
          runInBackground(
            hasFields(getDraftChanges(content)) ? drafts.save(draftKey, content) : drafts.remove(draftKey),
          );
        },
      }),
    [form, drafts, draftKey, initialValues],
  );

  async function saveValues(values: Output): Promise<void> {
    await onSave(values, initialValues);
    runInBackground(drafts.remove(draftKey));
  }

  function acceptOffer(): void {
    form.reset(restoredValues);
    setIsOffering(false);
  }

  async function discardDraft(): Promise<void> {
    await drafts.remove(draftKey);
    // An edit goes back to the values that it was opened on, which are the ones that its write names as seen.
    const values = restoration === 'offer' ? initialValues : options.defaultValues;
    setStartValues({ initialValues: values, restoredValues: values });
    form.reset(values);
    setIsOffering(false);
  }

  return {
    form,
    hasDraft,
    failureText,
    offer: isOffering
      ? { savedAt: storedDraft?.savedAt, currentValues: initialValues, changes: restoredChanges, accept: acceptOffer }
      : undefined,
    getChanges: () => getDraftChanges({ values: form.getValues(), initialValues }),
    submitForm: form.handleSubmit((values) => attemptAction(() => saveValues(values))),
    keepDraft: () => drafts.save(draftKey, { values: form.getValues(), initialValues }),
    discardDraft: () => attemptAction(discardDraft),
  };
}
