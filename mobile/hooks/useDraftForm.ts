import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect, useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import type { AnyObjectSchema } from 'yup';
import { offerDraft } from '../store/draftThunks';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { parseDraft, type Draft } from '../utils/drafts';
import { fieldOf, messageOf } from '../utils/failures';
import { useAttempt } from './useAttempt';
import { useThrottledWriter } from './useThrottledWriter';

interface Options<Values> {
  draftKey: string;
  schema: AnyObjectSchema;
  context?: object;
  initial(): Values;
  /** True for a draft that no longer applies, such as one that was saved just before the app was killed. */
  isObsolete?(draft: Draft<Values>): boolean;
  /** For a record that others edit too: the draft leaves out untouched fields, so it hides nothing newer. */
  changesOnly?: boolean;
}

export interface DraftForm<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  /** The values that the form began with, before any draft. */
  initial: Values;
  /** Present when the form was opened on a draft. */
  discardDraft: (() => void) | undefined;
  busy: boolean;
  /** A failure that belongs to no one field. */
  error: string | null;
  /** Sets fields from a button or a picker. */
  change(fields: Partial<Values>): void;
  /** Validates and saves. If that fails, the typed values stay. Never rejects. */
  submit(save: (values: Values) => Promise<void>, onSaved: () => void): Promise<void>;
}

/** A form with a Save button, whose half-typed values survive leaving it and a restart. */
export function useDraftForm<Values extends FieldValues>(options: Options<Values>): DraftForm<Values> {
  const { draftKey, schema, context, isObsolete, changesOnly } = options;
  const dispatch = useAppDispatch();
  const writer = useThrottledWriter();
  const { busy, error, run } = useAttempt();
  const stored = useAppSelector((state) => state.drafts[draftKey]);
  const [initial] = useState(options.initial);
  const [draft, setDraft] = useState(() => {
    const kept = parseDraft<Values>(stored);
    return kept && !isObsolete?.(kept) ? kept : undefined;
  });
  const defaultValues = { ...initial, ...draft } as DefaultValues<Values>;
  const form = useForm<Values>({ defaultValues, context, resolver: yupResolver(schema) as Resolver<Values> });
  const { isSubmitted } = form.formState;

  useEffect(() => {
    const keep = ({ values }: { values: Values }): void => {
      const changed = Object.entries(values).filter(
        ([name, value]) => name !== 'id' && value !== initial[name],
      );
      const kept = changesOnly ? { id: values.id as unknown, ...Object.fromEntries(changed) } : values;
      const text = changed.length > 0 ? JSON.stringify(kept) : null;
      writer.schedule(() => dispatch(offerDraft(draftKey, text)));
    };
    return form.subscribe({ formState: { values: true }, callback: keep });
  }, [changesOnly, dispatch, draftKey, form, initial, writer]);

  function forgetDraft(): void {
    writer.schedule(() => dispatch(offerDraft(draftKey, null)));
    void writer.flush();
  }

  function startAgain(): void {
    form.reset(initial);
    setDraft(undefined);
    forgetDraft();
  }

  function change(fields: Partial<Values>): void {
    for (const [name, value] of Object.entries(fields)) form.setValue(name as Path<Values>, value);
    if (isSubmitted) void form.trigger();
  }

  function submit(save: (values: Values) => Promise<void>, onSaved: () => void): Promise<void> {
    return run(
      form.handleSubmit(async (values) => {
        try {
          await save(values);
        } catch (failure) {
          const field = fieldOf(failure, Object.keys(values) as Path<Values>[]);
          if (!field) throw failure;
          return form.setError(field, { message: messageOf(failure) });
        }
        forgetDraft();
        onSaved();
      }),
    );
  }
  return { form, initial, busy, error, change, submit, discardDraft: draft && startAgain };
}
