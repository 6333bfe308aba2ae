import { boolean, object, string, type InferType } from 'yup';
import { ROLES } from '../records';
import { nameText, parsedText, trimmedText, uuidText } from '../schemaParts';
import { parseEmail } from '../text/contact';

const email = parsedText(parseEmail).required('Enter an e-mail address.');
const newPassword = string()
  .strict()
  .required('Choose a password.')
  .min(8, 'Use at least ${min} characters.')
  .max(200, 'Use at most ${max} characters.');
const role = string().required('Choose a role.').oneOf(ROLES, 'Choose admin, manager or employee.');

export const loginSchema = object({
  email: trimmedText(254).lowercase().required('Enter your e-mail address.'),
  password: string().strict().required('Enter your password.').max(200, 'Use at most ${max} characters.'),
});

export const signUpSchema = object({
  companyName: nameText("Enter the company's name."),
  fullName: nameText('Enter your name.'),
  email,
  password: newPassword,
});

export const setPasswordSchema = object({ token: trimmedText(200).required(), password: newPassword });

export const inviteSchema = object({ id: uuidText(), email, fullName: nameText('Enter their name.'), role });

export const userPatchSchema = object({
  active: boolean().strict(),
  email,
  role,
  fullName: nameText('Enter their name.'),
}).partial();

export type LoginInput = InferType<typeof loginSchema>;
export type SignUpInput = InferType<typeof signUpSchema>;
export type InviteInput = InferType<typeof inviteSchema>;
export type UserPatch = InferType<typeof userPatchSchema>;
