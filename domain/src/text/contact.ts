import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { string } from 'yup';
import { LIMITS } from '../limits';
import type { ContactField } from '../records';
import { refused, understood, type Parsed } from './parsed';

export const CONTACT_LABELS: Record<ContactField, string> = {
  contactName: 'Contact name',
  phone: 'Phone',
  email: 'E-mail',
};

export function parseEmail(typed: string): Parsed<string> {
  const email = typed.trim().toLowerCase();
  return /@.+\./.test(email) && string().email().max(254).isValidSync(email)
    ? understood(email)
    : refused('Enter an e-mail address, such as name@example.co.za.');
}

/** `082 123 4567` to E.164. A number with no country code is South African. */
export function parsePhone(typed: string): Parsed<string> {
  // Phones wrap a copied number in invisible direction marks.
  const visible = typed.replace(/[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, '').trim();
  const phone = parsePhoneNumberFromString(visible, { defaultCountry: 'ZA', extract: false });
  if (phone?.ext) return refused('Leave the extension out of the phone number.');
  // The library also passes South Africa's short service numbers, which would hide a missed digit.
  const complete = phone?.country !== 'ZA' || phone.nationalNumber.length === 9;
  return phone?.isPossible() && complete
    ? understood(phone.number)
    : refused('Enter a phone number, such as 082 123 4567.');
}

/** A stored South African number as it is written there: `082 123 4567`. Others keep their country code. */
export const localPhone = (phone: string | null | undefined): string =>
  phone?.replace(/^\+27(\d\d)(\d{3})(\d{4})$/, '0$1 $2 $3') ?? '';

/** A contact field in its stored form. Blank clears it. */
export function parseContactField(field: ContactField, typed: string | null): Parsed<string | null> {
  const text = typed?.trim();
  if (!text) return understood(null);
  if (text.length > LIMITS.nameLength) return refused(`Use at most ${LIMITS.nameLength} characters.`);
  if (field === 'contactName') return understood(text);
  return field === 'phone' ? parsePhone(text) : parseEmail(text);
}
