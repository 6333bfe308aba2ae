import { expect, test } from 'vitest';
import { localPhone, parseContactField, parseEmail, parsePhone } from './contact';

test.each([
  '082 123 4567',
  '0821234567',
  '(082) 123-4567',
  '082.123.4567',
  '+27 82 123 4567',
  '+27 (0)82 123 4567',
  '0027821234567',
  '27821234567',
  '821234567',
  '082\u00a0123\u00a04567',
  // Phones wrap a copied number in invisible direction marks.
  '\u202a+27 82 123 4567\u202c',
])('the phone number %j becomes E.164', (typed) => {
  expect(parsePhone(typed)).toEqual({ ok: true, value: '+27821234567' });
});

test("a neighbouring country's number keeps its code", () => {
  expect(parsePhone('+264 61 123 456')).toEqual({ ok: true, value: '+26461123456' });
});

test.each(['082 123 456', '082 123 45678', 'call Sam', '082 123 4567 / 083 123 4567', '021 123 4567 ext 12'])(
  'the phone number "%s" gets a message',
  (typed) => {
    expect(parsePhone(typed).ok).toBe(false);
  },
);

test('an e-mail address loses its capitals and the spaces around it', () => {
  expect(parseEmail(' Sample.User@Example.COM ')).toEqual({ ok: true, value: 'sample.user@example.com' });
});

test.each(['sample', 'sample@example', 'a b@example.com', 'a@example.com, b@example.com'])(
  'the e-mail address "%s" gets a message',
  (typed) => {
    expect(parseEmail(typed).ok).toBe(false);
  },
);

test.each(['contactName', 'phone', 'email'])('a blank %s clears the field', (field) => {
  expect(parseContactField(field, '  ')).toEqual({ ok: true, value: null });
});

test('a stored number is shown as South Africans write it, unless it is foreign', () => {
  expect(['+27821234567', '+264811234567', null].map(localPhone)).toEqual([
    '082 123 4567',
    '+264811234567',
    '',
  ]);
});
