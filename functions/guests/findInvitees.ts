import type { Auth } from 'firebase-admin/auth';
import chunk from 'lodash/chunk';
import uniq from 'lodash/uniq';

import { usernameCollection } from '@/domain/account/username';
import { CommandError } from '@/domain/core/CommandError';
import { isEmailContact, isUsernameContact } from '@/domain/guests/contact';
import { findTeamOfPlayer, type Roster } from '@/domain/roster/roster';
import type { UnitOfWork } from '@/functions/core/UnitOfWork';

/** The limit of `Auth.getUsers`. */
const MAX_IDENTIFIERS_PER_LOOKUP = 100;

type ContactEntry = [contact: string, userId: string];

/** Returns user ids by contact. A contact without an account has no entry. */
export async function findInvitees(
  unit: UnitOfWork,
  contacts: string[],
): Promise<Map<string, string>> {
  const uniqueContacts = uniq(contacts);
  const emailBatches = chunk(uniqueContacts.filter(isEmailContact), MAX_IDENTIFIERS_PER_LOOKUP);
  const entries = await Promise.all([
    ...uniqueContacts.filter(isUsernameContact).map((username) => findByUsername(unit, username)),
    ...emailBatches.map((emails) => findByEmails(unit.server.auth, emails)),
  ]);
  return new Map(entries.flat());
}

/** Refuses an unknown or registered username. An e-mail address is never refused. */
export async function assertInvitable(unit: UnitOfWork, roster: Roster, contact: string) {
  if (!isUsernameContact(contact)) return;
  const userId = (await findInvitees(unit, [contact])).get(contact);
  if (!userId) {
    throw new CommandError('not-found', `Nobody has the username @${contact}.`, 'contact');
  }
  if (findTeamOfPlayer(roster, userId)) {
    const message = `@${contact} already has an entry here. Remove that one first.`;
    throw new CommandError('already-exists', message, 'contact');
  }
}

async function findByUsername(unit: UnitOfWork, username: string): Promise<ContactEntry[]> {
  const owner = await unit.get(usernameCollection.getKey(username));
  return owner ? [[username, owner.userId]] : [];
}

/** Anyone can sign up with any address, so only a verified one identifies its owner. */
async function findByEmails(auth: Auth, emails: string[]): Promise<ContactEntry[]> {
  const { users } = await auth.getUsers(emails.map((email) => ({ email })));
  return users.flatMap(({ uid, email, emailVerified }): ContactEntry[] =>
    email && emailVerified ? [[email.toLowerCase(), uid]] : [],
  );
}
