import { toNestErrors } from '@hookform/resolvers';
import { useRef, useState, type SyntheticEvent } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import { v4 as uuid } from 'uuid';
import { mayHaveArrived, problemOf } from '../store/requestError';
import { changedPart, fieldAt, readForm, type FormRules } from './readForm';
import type { Submission } from './saveRecord';

interface Options<Typed, Input, Saved> extends FormRules<Input> {
  /** Read once, so that a refresh behind the form never replaces what is being typed. */
  initial: Typed;
  save: (submission: Submission<Input>) => Promise<Saved>;
  onSaved?: (saved: Saved) => unknown;
}

export interface OfficeForm<Typed extends FieldValues> {
  methods: UseFormReturn<Typed, unknown, unknown>;
  submit: (event: SyntheticEvent) => void;
  saving: boolean;
  /** A refusal that belongs to no one field. */
  error: unknown;
  hasChanges: () => boolean;
  restart: (typed: Typed) => void;
}

export function useOfficeForm<Typed extends FieldValues, Input extends object, Saved>(
  options: Options<Typed, Input, Saved>,
): OfficeForm<Typed> {
  const [firstId] = useState(() => uuid());
  const session = useRef({ id: firstId, opened: options.initial, inDoubt: [] as Typed[] });
  const [error, setError] = useState<unknown>();
  const methods = useForm<Typed, unknown, Input>({
    defaultValues: options.initial as DefaultValues<Typed>,
    resolver(typed, _context, resolverOptions) {
      const read = readForm(options, typed);
      if (read.ok) return { values: read.value, errors: {} };
      const errors = Object.entries(read.fields).map(([path, message]) => [
        fieldAt(path),
        { type: 'invalid', message },
      ]);
      return { values: {}, errors: toNestErrors(Object.fromEntries(errors) as FieldErrors, resolverOptions) };
    },
  });

  function restart(typed: Typed): void {
    session.current = { id: uuid(), opened: structuredClone(typed), inDoubt: [] };
    methods.reset(typed);
    setError(undefined);
  }

  function showRefusal(thrown: unknown, typed: Typed): void {
    const { fields = {} } = problemOf(thrown);
    if (mayHaveArrived(thrown)) session.current.inDoubt.push(typed);
    const beside = Object.entries(fields)
      .map(([path, message]) => [fieldAt(path) as Path<Typed>, message] as const)
      .filter(([path]) => !['undefined', 'boolean'].includes(typeof methods.getValues(path)));
    beside.forEach(([path, message], index) =>
      methods.setError(path, { type: 'refused', message }, { shouldFocus: index === 0 }),
    );
    if (beside.length === 0 || beside.length < Object.keys(fields).length) setError(thrown);
  }

  async function save(input: Input): Promise<void> {
    const typed = structuredClone(methods.getValues());
    const { id, opened, inDoubt } = session.current;
    const changed = [opened, ...inDoubt].reduce<Partial<Input>>(
      (all, earlier) => ({ ...all, ...changedPart(options, earlier, typed, input) }),
      {},
    );
    setError(undefined);
    try {
      const saved = await options.save({ input, changed, id, mayBeRepeat: inDoubt.length > 0 });
      session.current = { id: uuid(), opened: typed, inDoubt: [] };
      options.onSaved?.(saved);
    } catch (thrown) {
      showRefusal(thrown, typed);
    }
  }

  return {
    methods: methods as OfficeForm<Typed>['methods'],
    submit(event) {
      // React carries the event out of a dialog to the form that opened it.
      event.stopPropagation();
      void methods.handleSubmit(save)(event);
    },
    saving: methods.formState.isSubmitting,
    error,
    hasChanges: () => JSON.stringify(methods.getValues()) !== JSON.stringify(session.current.opened),
    restart,
  };
}
