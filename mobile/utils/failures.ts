/** The engine's refusals are written for the technician. Any other error is a fault of the app's. */
export function messageOf(error: unknown): string {
  if (error instanceof Error && error.name === 'Refusal') return error.message;
  return `Something went wrong on this phone (${error instanceof Error ? error.message : String(error)}). Try again.`;
}

export function notSaved(error: unknown): string {
  const message = messageOf(error);
  return message.startsWith('Not saved') ? message : `Not saved. ${message}`;
}

/** The input that a refusal blames, if it is one of these. */
export function fieldOf<Name extends string>(error: unknown, names: readonly Name[]): Name | undefined {
  const field = error instanceof Error && 'field' in error ? error.field : undefined;
  return names.find((name) => name === field);
}
