/** What a person typed, understood, or a message for beside the field. */
export type Parsed<T> = { ok: true; value: T } | { ok: false; message: string };

export const understood = <T>(value: T): Parsed<T> => ({ ok: true, value });
export const refused = (message: string): Parsed<never> => ({ ok: false, message });
