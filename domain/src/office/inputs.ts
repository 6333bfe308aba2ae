import { array, boolean, object, string, type InferType, type StringSchema } from 'yup';
import { LIMITS } from '../limits';
import { FIELD_TYPES, type ContactField } from '../records';
import {
  allDiffer,
  checkedNumber,
  chosenId,
  nameText,
  parsedText,
  trimmedText,
  uuidText,
} from '../schemaParts';
import { PLANS } from '../subscription';
import { parseContactField } from '../text/contact';
import { refused, understood, type Parsed } from '../text/parsed';
import { priceProblem, quantityProblem, stockAmountProblem, vatRateProblem } from '../text/typedNumbers';

// The office's forms and the server's routes check input with these same schemas.

/** `0a7f3f`, `#0A7F3F` or `#fc0` to `#RRGGBB`. */
export function parseColour(typed: string): Parsed<string> {
  const digits = typed.trim().replace(/^#/, '');
  if (!/^([0-9a-f]{3}){1,2}$/i.test(digits)) return refused('Enter a hex colour, such as #0A7F3F.');
  return understood(`#${(digits.length === 3 ? digits.replace(/./g, '$&$&') : digits).toUpperCase()}`);
}

function parseVatNumber(typed: string): Parsed<string | null> {
  const digits = typed.replace(/[\s-]/g, '');
  if (digits === '') return understood(null);
  return /^4\d{9}$/.test(digits)
    ? understood(digits)
    : refused('A VAT number has 10 digits and starts with 4.');
}

const contact = (field: ContactField): StringSchema<string | null | undefined> =>
  trimmedText(Infinity)
    .concat(parsedText((typed) => parseContactField(field, typed)))
    .nullable();

const price = checkedNumber(priceProblem).required('Enter a price.');

export const accountCodeText = trimmedText(40)
  .transform((value: unknown) => (value === '' ? null : value))
  .nullable();

export const companyPatchSchema = object({
  name: nameText("Enter the company's name."),
  primaryColor: parsedText(parseColour),
  secondaryColor: parsedText(parseColour),
  vatNumber: parsedText(parseVatNumber).nullable(),
  vatRate: checkedNumber(vatRateProblem),
  hourlyRateCents: price,
}).partial();

export const purchaseSchema = object({
  id: uuidText(),
  plan: string().required().oneOf(PLANS, 'Choose monthly or yearly.'),
});

export const clientSchema = object({
  id: uuidText(),
  name: nameText("Enter the client's name."),
  address: trimmedText(LIMITS.addressLength).required('Enter the address.'),
  contactName: contact('contactName'),
  phone: contact('phone'),
  email: contact('email'),
  accountCode: accountCodeText,
});
export const clientPatchSchema = clientSchema.omit(['id']).partial();

export const productSchema = object({
  id: uuidText(),
  sku: trimmedText(64).required('Enter a SKU.'),
  name: nameText("Enter the product's name."),
  unit: trimmedText(20).required('Enter a unit, such as each or m.'),
  unitPriceCents: price,
  active: boolean().strict(),
});
export const productPatchSchema = productSchema.omit(['id']).partial();

export const storeSchema = object({ id: uuidText(), name: nameText("Enter the store's name.") });

const stockPlace = { storeId: chosenId('Choose a store.'), productId: chosenId('Choose a product.') };

export const adjustmentSchema = object({
  id: uuidText(),
  ...stockPlace,
  delta: checkedNumber((delta) =>
    delta === 0 ? 'An adjustment cannot be 0.' : stockAmountProblem(delta),
  ).required('Enter a quantity.'),
});

export const transferSchema = object({
  id: uuidText(),
  productId: stockPlace.productId,
  fromStoreId: stockPlace.storeId,
  toStoreId: stockPlace.storeId.test(
    'elsewhere',
    'Choose two different stores.',
    (to, { parent }) => !to || to !== (parent as { fromStoreId?: string }).fromStoreId,
  ),
  quantity: checkedNumber(quantityProblem).required('Enter a quantity.'),
});

export const thresholdSchema = object({
  ...stockPlace,
  lowThreshold: checkedNumber((level) =>
    level < 0 ? 'A threshold cannot be negative.' : stockAmountProblem(level),
  )
    .nullable()
    .defined('Give a threshold, or null for none.'),
});

const formFieldSchema = object({
  key: trimmedText(64)
    .required()
    .matches(/^[^\W_][\w-]*$/, 'A key starts with a letter or digit, and may also have _ and -.'),
  label: nameText('Enter a label.'),
  type: string().required().oneOf(FIELD_TYPES, 'Choose a field type: ${values}.'),
  options: array(nameText('An option cannot be blank.'))
    .max(LIMITS.optionsPerField, 'Use at most ${max} options.')
    .when('type', {
      is: 'choice',
      then: (options) =>
        options
          .required('Add at least one option.')
          .min(1, 'Add at least one option.')
          .test('distinct', 'Each option must be different.', allDiffer),
      otherwise: (options) => options.transform(() => undefined),
    }),
  required: boolean().strict().required(),
});

/** Every phone with a job that names a form stores all of it. */
const FORM_LENGTH = 100_000;

export const templateSchema = object({
  id: uuidText(),
  name: nameText("Enter the form's name."),
  fields: array(formFieldSchema.required())
    .required('Add at least one field.')
    .min(1, 'Add at least one field.')
    .max(LIMITS.fieldsPerForm, 'Use at most ${max} fields.')
    .test('distinct', 'Each field needs a key of its own.', (fields) =>
      allDiffer(fields?.map((field) => field?.key)),
    )
    .test(
      'size',
      `A form holds at most ${FORM_LENGTH} characters in all. Split it into two.`,
      (fields = []) => JSON.stringify(fields).length <= FORM_LENGTH,
    ),
});

export const templateVersionSchema = templateSchema.shape({
  /** The version that was edited. The save is refused if there is a newer one. */
  baseVersion: checkedNumber((version) =>
    Number.isInteger(version) && version > 0 ? undefined : 'baseVersion must be a version number.',
  ),
});

export type CompanyPatch = InferType<typeof companyPatchSchema>;
export type ClientInput = InferType<typeof clientSchema>;
export type ProductInput = InferType<typeof productSchema>;
export type StoreInput = InferType<typeof storeSchema>;
export type AdjustmentInput = InferType<typeof adjustmentSchema>;
export type ThresholdInput = InferType<typeof thresholdSchema>;
export type TemplateInput = InferType<typeof templateSchema>;
export type TemplateVersionInput = InferType<typeof templateVersionSchema>;
export type TransferInput = InferType<typeof transferSchema>;
