import {
  clientPatchSchema,
  CONTACT_LABELS,
  excerpt,
  parseContactField,
  refused,
  understood,
  type Client,
  type ContactField,
  type Parsed,
} from '@jobcard/domain';
import { addressColumns, readAddress } from './addresses';
import { asTyped, INACTIVE, inactiveTest, readCode } from './cells';
import { checkValues, type Entry, type RowReader } from './plan';
import { firstText, linesOf, type Row } from './sheet';
import { columnsNamed, type Heading, type HeadingRules } from './table';

export type ClientValues = Pick<Client, 'name'> &
  Partial<Pick<Client, 'address' | 'accountCode' | ContactField>>;

const NAME = `clientname client customername customer customerfullname customerdisplayname displayname displaynameas
  accountname customerdescription`;
/** A plain sheet's Name is the contact at its Company, but QuickBooks' Name outranks its Company name. */
const COMPANY_OR_PERSON = 'company businessname organisation organization name companyname';
/** Xero calls the client a contact, and Pastel gives it a description. */
const OTHER_NAME = 'description contactname fullname';
const PERSON = 'contactname contactperson contact maincontactname maincontact primarycontact fullname';
const CODE = `accountcode accountnumber accountno accountreference accountref acccode accno account ac customercode
  clientcode customernumber customerno clientnumber clientno customeraccount pastelcode code reference`;
const PHONE = `phone phonenumber phonenumbers phoneno telephone telephonenumber telephoneno tel telno telnumber mainphone
  maincontactphone contactnumber contactno contactphone workphone mobile mobilenumber mobileno mobilephone
  maincontactmobile cell cellnumber cellno cellphone cellphonenumber`;
const EMAIL = 'email emailaddress mainemail maincontactemail contactemail email1';

function columnsOf(
  headings: Heading[],
): Record<'name' | 'firstName' | 'lastName' | 'accountCode' | ContactField, number[]> {
  const named = (keys: string): number[] => columnsNamed(headings, keys);
  const choices = [named(NAME).slice(0, 1), named(COMPANY_OR_PERSON), named(OTHER_NAME).slice(0, 1)];
  const name = choices.find(({ length }) => length > 0) ?? [];
  return {
    name,
    contactName: named(`${PERSON} name`).filter((column) => column !== name[0]),
    firstName: named('firstname'),
    lastName: named('lastname surname'),
    accountCode: named(CODE).slice(0, 1),
    phone: named(PHONE),
    email: named(EMAIL),
  };
}

export const CLIENT_HEADINGS: HeadingRules = {
  count(headings) {
    const { name, accountCode, phone, email, contactName } = columnsOf(headings);
    if (name.length === 0) return 0;
    return [name, accountCode, phone, email, contactName, addressColumns(headings)].filter(
      ({ length }) => length > 0,
    ).length;
  },
  advice: 'Head its columns Name and Address, and Contact, Phone, E-mail and Account code if it has them.',
};

/** A cell can hold several, as in `Phone: 021 555 0101 Fax: 021 555 0102`. */
const phonesIn = (line: string): string[] =>
  line
    .replace(/fax:[^a-z]*/gi, '')
    .split(/\b(?:phone|tel|mobile|cell|work|other):|[;,]| \/ | or |\/(?=\s*[0+][\d ]{9})/i)
    .map((part) => asTyped(part.trim()));

const emailsIn = (line: string): string[] => line.replace(/^mailto:/i, '').split(/[;,]/);

const MOST_TRIED = 4;
const LABELS = { name: 'Name', address: 'Address', accountCode: 'Account code' };
const identitySchema = clientPatchSchema.pick(['name', 'address', 'accountCode']);

export function clientReader(headings: Heading[]): RowReader<Entry<ClientValues>> {
  const columns = columnsOf(headings);
  const addresses = addressColumns(headings);
  const isInactive = inactiveTest(headings);

  function contactTexts(row: Row): [ContactField, (string | undefined)[]][] {
    const lines = (field: ContactField): string[] =>
      columns[field].flatMap((column) => linesOf(row.cells[column]));
    const person = [firstText(row, columns.firstName), firstText(row, columns.lastName)].join(' ');
    return [
      ['contactName', [firstText(row, columns.contactName), person]],
      ['phone', lines('phone').flatMap(phonesIn)],
      ['email', lines('email').flatMap(emailsIn)],
    ];
  }

  function read(row: Row): Parsed<Entry<ClientValues>> {
    if (isInactive(row)) return refused(INACTIVE);
    const name = firstText(row, columns.name);
    if (!name) return refused('It has no name.');
    const code = readCode(row, columns.accountCode);
    if (!code.ok) return code;
    const checked = checkValues(
      identitySchema,
      { name, address: readAddress(row, addresses), accountCode: code.value },
      LABELS,
    );
    if (!checked.ok) return checked;

    // A client is worth having without a contact detail that cannot be read.
    const entry: Entry<ClientValues> = { row: row.number, values: { ...checked.value, name }, notes: [] };
    for (const [field, texts] of contactTexts(row)) {
      const given = texts.flatMap((text) => text?.trim() || []).slice(0, MOST_TRIED);
      const tries = given.map((text) => parseContactField(field, text));
      const best = tries.find(({ ok }) => ok) ?? tries[0];
      if (best?.ok) entry.values[field] = best.value;
      else if (best)
        entry.notes.push(
          `${CONTACT_LABELS[field]} “${excerpt(given.join(', '))}” is left out. ${best.message}`,
        );
    }
    return understood(entry);
  }
  return { read, nameOf: (row) => firstText(row, [...columns.name, ...columns.accountCode]) };
}
