import { mixed, type Schema } from 'yup';
import { isTimestamp } from '../dates';
import { isRecord } from '../isRecord';
import { LIMITS } from '../limits';
import { isUuid, timestampText, uuidText } from '../schemaParts';
import { excerpt } from '../text/words';
import type { Description, Envelope } from './kind';

// Parts that several kinds of change share.

export const isUpsertOf =
  (entity: string) =>
  (change: Envelope): boolean =>
    change.entity === entity && change.op === 'upsert';

export const fieldOf = ({ payload }: Envelope, name: string): unknown =>
  (payload as Record<string, unknown>)[name];

export const nothing = (): undefined => undefined;

export const quoting = (label: string, text: string): Description => ({
  summary: `${label}: ${excerpt(text)}`,
  detail: text.trim() === excerpt(text) ? undefined : text,
});

export const id = uuidText().required();
export const moment = timestampText().required();

// Lists and maps are checked by plain functions, since yup takes seconds over a batch of long ones.
export type Guard = (value: unknown) => boolean;

export const guarded = (message: string, fits: Guard): Schema =>
  mixed().test('shape', message, (value) => value === undefined || fits(value));

export const isList =
  (most: number, fits: Guard): Guard =>
  (value) =>
    Array.isArray(value) && value.length <= most && value.every(fits);

export const isMap =
  (most: number, keyFits: Guard, fits: Guard): Guard =>
  (value) => {
    if (!isRecord(value)) return false;
    const keys = Object.keys(value);
    return keys.length <= most && keys.every((key) => keyFits(key) && fits(value[key]));
  };

/** An object with just these fields. */
export function isShape(shape: Record<string, Guard>): Guard {
  const fields = Object.entries(shape);
  return (value) =>
    isRecord(value) &&
    Object.keys(value).length === fields.length &&
    fields.every(([name, fits]) => fits(value[name]));
}

export const isText =
  (most: number): Guard =>
  (value) =>
    typeof value === 'string' && value.length <= most && !value.includes('\0');

export const isNumber =
  (problemOf: (value: number) => string | undefined): Guard =>
  (value) =>
    typeof value === 'number' && !problemOf(value);

export const isStoredId: Guard = (value) => isUuid(value) && value === value.toLowerCase();
export const isMoment: Guard = (value) => typeof value === 'string' && isTimestamp(value);
export const isVersion: Guard = (value) =>
  Number.isInteger(value) && Number(value) >= 1 && Number(value) < 2 ** 31;
export const isAnswers = isMap(
  LIMITS.fieldsPerForm,
  isText(LIMITS.fieldKeyLength),
  (answer) => answer === null || typeof answer !== 'object',
);
export const PRODUCT_NAME: Record<string, Guard> = {
  name: isText(LIMITS.nameLength),
  sku: isText(LIMITS.skuLength),
  unit: isText(LIMITS.unitLength),
};
