import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { sampleId } from '../samples';
import { check } from '../schemaParts';
import * as inputs from '..';

const {
  clientPatchSchema,
  clientSchema,
  companyPatchSchema,
  jobPatchSchema,
  productPatchSchema,
  templateSchema,
  thresholdSchema,
  userPatchSchema,
} = inputs;
const schemas = Object.entries(inputs).filter(([name]) => name.endsWith('Schema'));

describe.each(schemas)('%s', (_name, schema) => {
  test.each([[null], [[]], ['text'], [5]])('refuses %j in place of an object', (body) => {
    expect(check(schema, body)).toMatchObject({ ok: false, message: 'The input must be an object.' });
  });

  test('answers any JSON with a value or a message, and never throws', () => {
    const keys = fc.constantFrom(...Object.keys(schema.fields), 'constructor', 'toString', '__proto__');
    fc.assert(
      fc.property(fc.dictionary(keys, fc.jsonValue({ maxDepth: 2 }), { maxKeys: 3 }), (body) => {
        const checked = check(schema, JSON.parse(JSON.stringify(body)));
        if (checked.ok)
          expect(Object.keys(schema.fields)).toEqual(expect.arrayContaining(Object.keys(checked.value)));
        else expect(checked.message).not.toMatch(/final value|^$/);
      }),
      { seed: 8 },
    );
  });
});

test('a client is stored trimmed, with blanks as null and unknown fields dropped', () => {
  const typed = {
    name: ' Karoo ',
    address: '1 Main Rd\n',
    phone: '082 123 4567',
    email: ' ',
    accountCode: '',
    companyId: 'x',
  };
  expect(check(clientSchema, typed).value).toEqual({
    name: 'Karoo',
    address: '1 Main Rd',
    phone: '+27821234567',
    email: null,
    accountCode: null,
  });
});

test('each wrong field gets its own message', () => {
  expect(Object.keys(check(clientSchema, { name: ' ', phone: '12' }).fields).sort()).toEqual([
    'address',
    'name',
    'phone',
  ]);
});

test.each([clientPatchSchema, companyPatchSchema, jobPatchSchema, productPatchSchema, userPatchSchema])(
  'patch %# adds nothing that was not sent',
  (schema) => {
    expect(check(schema, {}).value).toStrictEqual({});
  },
);

test.each(
  [
    [clientPatchSchema, 'name', ''],
    [clientPatchSchema, 'name', null],
    [clientPatchSchema, 'name', ['Karoo']],
    [clientPatchSchema, 'name', true],
    [clientPatchSchema, 'name', 'a\0b'],
    [companyPatchSchema, 'primaryColor', null],
    [companyPatchSchema, 'primaryColor', 'green'],
    [companyPatchSchema, 'vatRate', 15],
    [companyPatchSchema, 'vatNumber', '123'],
    [productPatchSchema, 'unitPriceCents', '1 5'],
    [productPatchSchema, 'unitPriceCents', 10.5],
    [userPatchSchema, 'active', 'false'],
    [userPatchSchema, 'role', 'owner'],
    [jobPatchSchema, 'clientId', ''],
    [jobPatchSchema, 'scheduledAt', '2027-01-06T08:00'],
    [jobPatchSchema, 'templateIds', null],
  ].map(([schema, field, value]) => [field, value, schema]),
)('a patch of %s to %j is refused beside that field', (field, value, schema) => {
  expect(Object.keys(check(schema, { [field]: value }).fields)).toEqual([field]);
});

test('company settings are taken as people type them, and VAT may be 0', () => {
  const typed = { primaryColor: ' 0a7f3f', secondaryColor: '#fc0', vatNumber: '412 345 6789', vatRate: 0 };
  expect(check(companyPatchSchema, typed).value).toEqual({
    primaryColor: '#0A7F3F',
    secondaryColor: '#FFCC00',
    vatNumber: '4123456789',
    vatRate: 0,
  });
});

test('null clears a threshold, but leaving it out is a mistake', () => {
  const place = { storeId: sampleId(1), productId: sampleId(2) };
  expect(check(thresholdSchema, { ...place, lowThreshold: null }).value.lowThreshold).toBeNull();
  expect(check(thresholdSchema, place).fields).toHaveProperty('lowThreshold');
});

describe('a form', () => {
  const field = (fields) => ({ key: 'a', label: 'A', type: 'text', required: false, ...fields });
  const checkFields = (...fields) => check(templateSchema, { name: 'Form', fields });

  test('keeps options on a choice only', () => {
    expect(checkFields(field({ options: ['x'] })).value.fields).toEqual([field()]);
    expect(checkFields(field({ type: 'choice' })).fields).toEqual({
      'fields[0].options': 'Add at least one option.',
    });
  });

  test('refuses a repeated key or option', () => {
    expect(checkFields(field(), field()).message).toMatch(/key of its own/);
    expect(checkFields(field({ type: 'choice', options: ['x', ' x'] })).message).toMatch(/different/);
  });

  test('far past its limit is refused without checking every field', () => {
    const { fields } = check(templateSchema, { name: 'Form', fields: Array(100_000).fill({}) });
    expect(fields.fields).toBe('Use at most 200 fields.');
    expect(Object.keys(fields).length).toBeLessThan(1_000);
  });
});
