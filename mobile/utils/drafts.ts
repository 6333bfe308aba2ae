/** `id` names what the form adds or edits. */
export type Draft<Values> = Partial<Values> & { id?: string };

/** A form's draft, as `useDraftForm` stores it. Undefined unless it holds something typed. */
export function parseDraft<Values>(stored: string | undefined): Draft<Values> | undefined {
  const draft = JSON.parse(stored ?? '{}') as Draft<Values>;
  return Object.keys(draft).some((name) => name !== 'id') ? draft : undefined;
}
