import { z } from 'zod';

import { emailSchema } from '@/domain/account/credentials';
import { usernameSchema } from '@/domain/account/username';

/** A leading "@" marks a username, not an e-mail address. */
export function isEmailContact(contact: string): boolean {
  return contact.lastIndexOf('@') > 0;
}

export function isUsernameContact(contact: string): boolean {
  return contact !== '' && !isEmailContact(contact);
}

function isValidContact(contact: string): boolean {
  return (isEmailContact(contact) ? emailSchema : usernameSchema).safeParse(contact).success;
}

const CONTACT_MESSAGE = 'Enter a username or an e-mail address.';

/** A normalized username or e-mail address that identifies an account to invite, or empty. */
export const optionalContactSchema = z
  .string()
  .overwrite((contact) => contact.trim().replace(/^@/, '').toLowerCase())
  .refine((contact) => contact === '' || isValidContact(contact), CONTACT_MESSAGE);

export const contactSchema = optionalContactSchema.min(1, CONTACT_MESSAGE);
