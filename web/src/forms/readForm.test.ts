import { clientSchema, parseRand, productSchema } from '@jobcard/domain';
import { describe, expect, it } from 'vitest';
import { changedPart, fieldAt, momentOf, readForm } from './readForm';

const rules = { schema: productSchema, parsers: { unitPriceCents: parseRand } };
const valve = { name: 'Ball valve', sku: 'BV-15', unit: 'each', unitPriceCents: '1200.00' };

function changes(formRules, opened, edits) {
  const typed = { ...opened, ...edits };
  return changedPart(formRules, opened, typed, readForm(formRules, typed).value);
}

describe('reading a form', () => {
  it('cleans what was typed', () => {
    const typed = { ...valve, name: ' Ball valve ', unitPriceCents: 'R 1 200,50' };
    expect(readForm(rules, typed)).toEqual({ ok: true, value: { ...valve, unitPriceCents: 120_050 } });
  });

  it("reports every wrong field at once, in the parser's words where it has some", () => {
    expect(readForm(rules, { ...valve, sku: ' ', unitPriceCents: '1,200' }).fields).toEqual({
      sku: 'Enter a SKU.',
      unitPriceCents: '1,200 could be read two ways. Type 1200, or use 2 decimals.',
    });
  });

  it('refuses an unreadable value in a field that may be left out', () => {
    expect(readForm({ ...rules, schema: productSchema.partial() }, { unitPriceCents: 'free' }).ok).toBe(
      false,
    );
  });

  it('reads a day and time as South African', () => {
    expect(momentOf('2027-01-06', '01:30')).toBe('2027-01-05T23:30:00.000Z');
  });

  it("shows a list item's message at the field that holds the list", () => {
    expect(['fields[2].options[0]', 'fields[10].label', 'templateIds[1]'].map(fieldAt)).toEqual([
      'fields.2.options',
      'fields.10.label',
      'templateIds',
    ]);
  });
});

describe('the changed part of an edit', () => {
  it('holds only the fields that differ', () => {
    expect(changes(rules, valve, { unit: ' box' })).toEqual({ unit: 'box' });
  });

  it('leaves out an amount that was typed again another way', () => {
    expect(changes(rules, valve, { unitPriceCents: 'R1 200' })).toEqual({});
  });

  it('holds a field that was cleared', () => {
    const client = { name: 'Sample Client', address: '1 Sample Street', phone: '082 123 4567', email: '' };
    expect(changes({ schema: clientSchema }, client, { phone: '' })).toEqual({ phone: null });
  });
});
