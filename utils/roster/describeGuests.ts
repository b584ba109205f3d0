import type { Competition } from '@/domain/events/competition';
import { formatMoney } from '@/domain/format/money';
import { formatRating } from '@/domain/format/rating';
import { joinDetails } from '@/domain/format/text';
import type { NewGuest } from '@/domain/guests/commands';
import { isUsernameContact } from '@/domain/guests/contact';
import type { GuestEntry } from '@/domain/guests/replaceGuest';

import { formatFirstNames } from './describeTeam';

/** What accepting a guest's spot commits to, such as "Spring · with Sam · $40 fee to pay". */
export function describeGuestEntry({ guest, team }: GuestEntry, competition: Competition): string {
  const partners = team.members.filter(({ id }) => id !== guest.id);
  const isOwing = team.feeCents > 0 && team.status !== 'confirmed';
  return joinDetails(
    competition.name,
    partners.length > 0 && `with ${formatFirstNames(partners)}`,
    team.status === 'waitlist' && 'on the waitlist',
    isOwing ? `${formatMoney(team.feeCents, team.currency)} fee to pay` : 'nothing to pay',
  );
}

/** "3.5 · invites @dana". */
export function describeNewGuest({ skillRating, contact }: NewGuest): string {
  return joinDetails(
    skillRating === null ? 'No rating' : formatRating(skillRating),
    contact !== '' && `invites ${isUsernameContact(contact) ? '@' : ''}${contact}`,
  );
}
