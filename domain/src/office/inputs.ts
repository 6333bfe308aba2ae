import { array, boolean, object, string, type InferType, type StringSchema } from 'yup';
import { LIMITS } from '../limits';
import { FIELD_TYPES, ROLES, type ContactField } from '../records';
import { checkedNumber, isUuid, parsedText, timestampText, trimmedText, uuidText } from '../schemaParts';
import { PLANS } from '../subscription';
import { parseContactField, parseEmail } from '../text/contact';
import { refused, understood, type Parsed } from '../text/parsed';
import { priceProblem, stockAmountProblem, vatRateProblem } from '../text/typedNumbers';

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

const name = (missing: string): StringSchema<string> => trimmedText(LIMITS.nameLength).required(missing);
const chosen = (missing: string): StringSchema<string> =>
  string()
    .lowercase()
    .required(missing)
    .test('uuid', '${path} must be a UUID.', (value) => !value || isUuid(value));
const contact = (field: ContactField): StringSchema<string | null | undefined> =>
  trimmedText(Infinity)
    .concat(parsedText((typed) => parseContactField(field, typed)))
    .nullable();

const email = parsedText(parseEmail).required('Enter an e-mail address.');
const newPassword = string()
  .strict()
  .required('Choose a password.')
  .min(8, 'Use at least ${min} characters.')
  .max(200, 'Use at most ${max} characters.');
const role = string().required('Choose a role.').oneOf(ROLES, 'Choose admin, manager or employee.');
const price = checkedNumber(priceProblem).required('Enter a price.');

export const accountCodeText = trimmedText(40)
  .transform((value: unknown) => (value === '' ? null : value))
  .nullable();

export const loginSchema = object({
  email: trimmedText(254).lowercase().required('Enter your e-mail address.'),
  password: string().strict().required('Enter your password.').max(200, 'Use at most ${max} characters.'),
});

export const signUpSchema = object({
  companyName: name("Enter the company's name."),
  fullName: name('Enter your name.'),
  email,
  password: newPassword,
});

export const setPasswordSchema = object({ token: trimmedText(200).required(), password: newPassword });

export const inviteSchema = object({ id: uuidText(), email, fullName: name('Enter their name.'), role });

export const userPatchSchema = object({
  active: boolean().strict(),
  role,
  fullName: name('Enter their name.'),
}).partial();

export const companyPatchSchema = object({
  name: name("Enter the company's name."),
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
  name: name("Enter the client's name."),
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
  name: name("Enter the product's name."),
  unit: trimmedText(20).required('Enter a unit, such as each or m.'),
  unitPriceCents: price,
  active: boolean().strict(),
});
export const productPatchSchema = productSchema.omit(['id']).partial();

export const storeSchema = object({ id: uuidText(), name: name("Enter the store's name.") });

const stockPlace = { storeId: chosen('Choose a store.'), productId: chosen('Choose a product.') };

export const adjustmentSchema = object({
  id: uuidText(),
  ...stockPlace,
  delta: checkedNumber((delta) =>
    delta === 0 ? 'An adjustment cannot be 0.' : stockAmountProblem(delta),
  ).required('Enter a quantity.'),
});

export const thresholdSchema = object({
  ...stockPlace,
  lowThreshold: checkedNumber((level) =>
    level < 0 ? 'A threshold cannot be negative.' : stockAmountProblem(level),
  )
    .nullable()
    .defined('Give a threshold, or null for none.'),
});

const allDiffer = (values?: unknown[]): boolean => !values || new Set(values).size === values.length;

const formFieldSchema = object({
  key: trimmedText(64)
    .required()
    .matches(/^[^\W_][\w-]*$/, 'A key starts with a letter or digit, and may also have _ and -.'),
  label: name('Enter a label.'),
  type: string().required().oneOf(FIELD_TYPES, 'Choose a field type: ${values}.'),
  options: array(name('An option cannot be blank.'))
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

export const templateSchema = object({
  id: uuidText(),
  name: name("Enter the form's name."),
  fields: array(formFieldSchema.required())
    .required('Add at least one field.')
    .min(1, 'Add at least one field.')
    .max(LIMITS.fieldsPerForm, 'Use at most ${max} fields.')
    .test('distinct', 'Each field needs a key of its own.', (fields) =>
      allDiffer(fields?.map((field) => field?.key)),
    ),
});

export const jobSchema = object({
  id: uuidText(),
  clientId: chosen('Choose a client.'),
  assigneeId: chosen('Choose who does the job.'),
  description: trimmedText(LIMITS.descriptionLength).required('Describe the work.'),
  scheduledAt: timestampText().required('Choose a date and time.'),
  templateIds: array(uuidText().required())
    .max(LIMITS.formsPerJob, 'Attach at most ${max} forms.')
    .test('distinct', 'Attach each form once.', allDiffer),
});
export const jobPatchSchema = jobSchema
  .omit(['id'])
  .shape({ notes: string().strict().max(LIMITS.notesLength, 'Use at most ${max} characters.') })
  .partial();

export const reviewSchema = object({
  decision: string()
    .required()
    .oneOf(['accept', 'dismiss'] as const, 'The decision must be accept or dismiss.'),
  seen: checkedNumber((count) =>
    Number.isInteger(count) && count >= 0 ? undefined : 'seen must be a count.',
  ),
  /** The detail's `reviewVersion`, which also covers flags and work that another manager has decided. */
  reviewVersion: checkedNumber(() => undefined),
});

export type LoginInput = InferType<typeof loginSchema>;
export type SignUpInput = InferType<typeof signUpSchema>;
export type InviteInput = InferType<typeof inviteSchema>;
export type UserPatch = InferType<typeof userPatchSchema>;
export type CompanyPatch = InferType<typeof companyPatchSchema>;
export type ClientInput = InferType<typeof clientSchema>;
export type ProductInput = InferType<typeof productSchema>;
export type StoreInput = InferType<typeof storeSchema>;
export type AdjustmentInput = InferType<typeof adjustmentSchema>;
export type ThresholdInput = InferType<typeof thresholdSchema>;
export type TemplateInput = InferType<typeof templateSchema>;
export type JobInput = InferType<typeof jobSchema>;
export type JobPatch = InferType<typeof jobPatchSchema>;
export type ReviewInput = InferType<typeof reviewSchema>;
