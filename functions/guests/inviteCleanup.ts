import chunk from 'lodash/chunk';
import { z } from 'zod';

import { idSchema } from '@/domain/core/fieldSchemas';
import { isCompetitionReadOnly } from '@/domain/events/competition';
import { guestInviteCollection } from '@/domain/guests/guestInvite';
import { findTeamOfPlayer } from '@/domain/roster/roster';
import type { RosterUpdate } from '@/domain/roster/rosterUpdate';
import { isGuestId } from '@/domain/roster/team';
import { defineJob, runJob } from '@/functions/core/jobs';
import { runAtomically } from '@/functions/core/runAtomically';
import type { ServerContext } from '@/functions/core/serverContext';
import { sweepDocuments } from '@/functions/core/sweepDocuments';
import type { UnitOfWork } from '@/functions/core/UnitOfWork';
import type { CompetitionChange } from '@/functions/events/competitionChange';

import { deleteGuestInvite } from './guestInvites';

const INVITES_PER_COMMIT = 200;

export const deleteGuestInvitesJob = defineJob(
  'deleteGuestInvites',
  z.array(idSchema),
  async (unit, guestIds) => {
    await Promise.all(guestIds.map((guestId) => deleteGuestInvite(unit, guestId)));
  },
);

/** Roster observer. An invite follows its guest to another division, and ends with their entry. */
export async function syncGuestInvites(unit: UnitOfWork, update: RosterUpdate): Promise<void> {
  const { cause, teamChanges, after: roster } = update;
  if (cause === 'moved_out') return;
  const memberIds = teamChanges.flatMap(({ before, after }) => (before ?? after).memberIds);
  for (const guestId of memberIds.filter(isGuestId)) {
    const key = guestInviteCollection.getKey(guestId);
    if (!findTeamOfPlayer(roster, guestId)) {
      await deleteGuestInvite(unit, guestId);
    } else if (cause === 'moved_in' && (await unit.get(key))) {
      unit.update(key, { competitionId: roster.id });
    }
  }
}

/** Competition observer. Deletes the invites of an archived or cancelled competition. */
export async function closeGuestInvites(unit: UnitOfWork, { competition }: CompetitionChange) {
  if (!isCompetitionReadOnly(competition)) return;
  const invites = await unit.query(guestInviteCollection, (reference) =>
    reference.where('competitionId', '==', competition.id),
  );
  const guestIds = invites.map(({ guestId }) => guestId);
  await runJob(unit, deleteGuestInvitesJob, chunk(guestIds, INVITES_PER_COMMIT));
}

export function sweepGuestInvites(server: ServerContext): Promise<void> {
  return sweepDocuments(
    server,
    guestInviteCollection,
    (invites) => invites.where('expiresAt', '<=', server.getNow()),
    ({ guestId }) =>
      runAtomically(server, async (unit) => {
        const invite = await unit.get(guestInviteCollection.getKey(guestId));
        if (invite && invite.expiresAt <= unit.now) await deleteGuestInvite(unit, guestId);
      }),
  );
}
