import {useEffect, useState} from 'react';
import {
  useWatch,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type * as z from 'zod';
import {createId, useFormDraft} from './data';
import {useAsyncAction} from './useAsyncAction';
import {useDiscardGuard} from './useDiscardGuard';
import {useSaveOrThrow} from './useSaveOrThrow';
import {useSchemaForm} from './useSchemaForm';

const ACTION_KINDS = {
  plants: 'savePlant',
  species: 'saveSpecies',
  customers: 'saveCustomer',
} as const;

export interface RecordFormOptions<Values extends FieldValues, Output> {
  collection: keyof typeof ACTION_KINDS;
  /** Absent for a new record. */
  docId: string | undefined;
  schema: z.ZodType<Output>;
  /** The stored record as field text, or blanks; read at the first render. */
  storedValues: Values;
  /** Present for a form inside a picker, which has no draft and no navigation guard. */
  inlineValues?: Partial<Values>;
  /** A check against other records, such as uniqueness. */
  findFieldError?: (
    output: Output,
  ) => {name: FieldPath<Values>; message: string} | undefined;
  onSaved: (docId: string) => void;
}

export interface RecordFormActions {
  submitForm: () => Promise<void>;
  hasChanges: boolean;
  isSaving: boolean;
  errorText: string | undefined;
  /** Present while the form shows input that was restored from a draft. */
  discardRestoredInput?: () => void;
}

export interface RecordForm<Values extends FieldValues, Output>
  extends
    RecordFormActions,
    Pick<UseFormReturn<Values, unknown, Output>, 'control'> {
  values: Values;
}

function pickChangedValues<Values extends FieldValues>(
  values: Values,
  baseValues: Values,
): Partial<Values> {
  return Object.fromEntries(
    Object.entries(values).filter(
      ([name, value]) => String(value) !== String(baseValues[name]),
    ),
  ) as Partial<Values>;
}

/**
 * The form of a plant, species or customer. It persists and saves only the changed
 * fields, so an edit that syncs in while the form is open is not overwritten.
 */
export function useRecordForm<
  Values extends FieldValues,
  Output extends FieldValues,
>({
  collection,
  docId,
  schema,
  storedValues,
  inlineValues,
  findFieldError,
  onSaved,
}: RecordFormOptions<Values, Output>): RecordForm<Values, Output> {
  const kind = ACTION_KINDS[collection];
  const saveOrThrow = useSaveOrThrow();
  const storedDraft = useFormDraft<Partial<Values>>(kind, docId ?? 'new');
  const formDraft = inlineValues ? undefined : storedDraft;
  const [recordId] = useState(() => docId ?? createId());
  const [baseValues] = useState(storedValues);
  const [isRestored, setIsRestored] = useState(
    formDraft?.initialValues !== undefined,
  );
  const form = useSchemaForm<Values, Output>(schema, {
    ...baseValues,
    ...inlineValues,
    ...formDraft?.initialValues,
  });
  const {control, subscribe} = form;
  const values = useWatch({control}) as Values;
  const hasChanges =
    Object.keys(pickChangedValues(values, {...baseValues, ...inlineValues}))
      .length > 0;
  const {disableGuard} = useDiscardGuard(
    hasChanges && !inlineValues,
    formDraft?.closeDraft,
  );

  useEffect(
    () =>
      subscribe({
        formState: {values: true},
        callback: state => {
          const changedValues = pickChangedValues(state.values, baseValues);
          if (Object.keys(changedValues).length > 0) {
            formDraft?.saveDraft(changedValues, changedValues.photoIds);
          } else {
            formDraft?.clearDraft();
          }
        },
      }),
    [subscribe, formDraft, baseValues],
  );

  async function saveRecord(output: Output): Promise<void> {
    const fieldError = findFieldError?.(output);
    if (fieldError) {
      const {name, message} = fieldError;
      form.setError(name, {message}, {shouldFocus: true});
      return;
    }
    const changedNames = Object.keys(
      pickChangedValues(form.getValues(), baseValues),
    );
    if (changedNames.length > 0) {
      const fields = Object.fromEntries(
        changedNames.map(name => [name, output[name]]),
      );
      await saveOrThrow({
        kind,
        changes: [{op: 'upsert', collection, docId: recordId, fields}],
        formDraft,
      });
    } else {
      formDraft?.closeDraft();
    }
    disableGuard();
    onSaved(recordId);
  }

  const submission = useAsyncAction(() => form.handleSubmit(saveRecord)());

  return {
    control,
    values,
    hasChanges,
    submitForm: submission.runAction,
    isSaving: submission.isRunning,
    errorText: submission.errorText,
    discardRestoredInput:
      isRestored && hasChanges
        ? () => {
            form.reset(baseValues);
            setIsRestored(false);
          }
        : undefined,
  };
}
