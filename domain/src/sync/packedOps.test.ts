import fc from 'fast-check';
import { expect, test } from 'vitest';
import { recordChecksum } from './lean';
import { packOps, unpackOps } from './packedOps';

const overTheWire = (value) => JSON.parse(JSON.stringify(value));

test('a form’s answers travel as one op, each with its own id and time', () => {
  const answer = (id, updatedAt, answers) => ({
    id,
    entity: 'formResponse',
    entityId: 'response',
    op: 'upsert',
    payload: { jobId: 'job', templateId: 'form', templateVersion: 1, updatedAt, answers },
  });
  const ops = [answer('a', '08:00', { leaks: false }), answer('b', '08:05', { pressure: 400 })];
  expect(packOps(ops)).toEqual([
    { ...ops[0], followedBy: [{ id: 'b', updatedAt: '08:05', answers: { pressure: 400 } }] },
  ]);
});

test('any ops unpack to exactly what was packed, in order', () => {
  const value = fc.constantFrom(undefined, null, 0, 'text', { nested: true });
  const op = fc.record(
    {
      id: fc.uuid(),
      entity: fc.constantFrom('job', 'photo'),
      entityId: fc.constantFrom('a', 'b'),
      payload: fc.dictionary(fc.constantFrom('notes', 'caption'), value),
      recovered: fc.constant(true),
    },
    { requiredKeys: ['id', 'entity', 'entityId', 'payload'] },
  );
  const roundTrip = fc.property(fc.array(op, { minLength: 30 }), (ops) => {
    const before = overTheWire(ops);
    expect(unpackOps(overTheWire(packOps(ops)))).toStrictEqual(before);
    expect(overTheWire(ops)).toStrictEqual(before);
  });
  fc.assert(roundTrip, { seed: 1 });
});

test('a checksum ignores the order of keys and updatedAt, and nothing else', () => {
  const card = { id: 'a', lines: [{ quantity: 1, price: 2 }], updatedAt: 'then' };
  expect(recordChecksum({ updatedAt: 'now', lines: [{ price: 2, quantity: 1 }], id: 'a' })).toBe(
    recordChecksum(card),
  );
  const others = Array.from({ length: 20_000 }, (_, quantity) => ({
    ...card,
    lines: [{ quantity, price: 2 }],
  }));
  expect(new Set(others.map(recordChecksum)).size).toBe(others.length);
});
