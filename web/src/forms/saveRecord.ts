import { wasSavedEarlier } from '../store/requestError';

export interface Submission<Input> {
  input: Input;
  /** Only what differs from the form as it opened, or from an attempt that may have gone through. */
  changed: Partial<Input>;
  /** Made when the form opened, so that sending it twice creates one record. */
  id: string;
  /** An earlier attempt failed in a way that leaves open whether the server acted on it. */
  mayBeRepeat: boolean;
}

type Mutation<Body, Saved> = (body: Body) => { unwrap: () => Promise<Saved> };

/** Saves a form that either edits `existing` or creates a record. */
export function saveRecord<Input, Saved extends { id: string }>(
  existing: Saved | undefined,
  create: Mutation<Input & { id: string }, Saved>,
  update: Mutation<Partial<Input> & { id: string }, Saved>,
): (submission: Submission<Input>) => Promise<Saved> {
  return async ({ input, changed, id, mayBeRepeat }) => {
    if (existing)
      return Object.keys(changed).length > 0 ? update({ ...changed, id: existing.id }).unwrap() : existing;
    const created = create({ ...input, id }).unwrap();
    if (!mayBeRepeat) return created;
    await created.catch((thrown: unknown) => {
      if (!wasSavedEarlier(thrown)) throw thrown;
    });
    // An earlier try may have made the record, without what was typed since.
    return update({ ...input, id }).unwrap();
  };
}
