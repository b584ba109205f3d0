import { getDueAction } from '@/domain/ladder/deadlines';
import { findChallenge, ladderCollection, upsertChallenge } from '@/domain/ladder/ladder';
import { createReminderNotice } from '@/domain/ladder/ladderNotices';
import { runAtomically } from '@/functions/core/runAtomically';
import type { ServerContext } from '@/functions/core/serverContext';
import { sweepDocuments } from '@/functions/core/sweepDocuments';
import type { UnitOfWork } from '@/functions/core/UnitOfWork';
import { loadCompetition } from '@/functions/events/loadEvent';

import { discardChallenge, findChallengeMatch } from './challengeMatches';
import { forfeitChallenge } from './forfeitChallenge';
import { loadLadderContext } from './loadLadder';
import { saveLadder } from './saveLadder';

/** Sends the reminder before a challenge's deadline, and enforces the deadline. */
export function sweepChallenges(server: ServerContext): Promise<void> {
  const now = server.getNow();
  return sweepDocuments(
    server,
    ladderCollection,
    (ladders) => ladders.where('dueAt', '<=', now),
    async ({ id: seasonId, challenges }) => {
      for (const { id } of challenges.filter(({ dueAt }) => dueAt <= now)) {
        await runAtomically(server, (unit) => processChallenge(unit, seasonId, id));
      }
    },
  );
}

async function processChallenge(unit: UnitOfWork, seasonId: string, challengeId: string) {
  const ladder = await unit.get(ladderCollection.getKey(seasonId));
  const challenge = ladder && findChallenge(ladder, challengeId);
  if (!ladder || !challenge || challenge.dueAt > unit.now) return;

  const scope = await loadCompetition(unit, seasonId);
  const context = { ...(await loadLadderContext(unit, scope)), challenge };
  const deferChallenge = (dueAt: number) => upsertChallenge(ladder, { ...challenge, dueAt });
  const action = getDueAction(challenge, await findChallengeMatch(unit, challenge), unit.now);
  switch (action.type) {
    case 'remind':
      return saveLadder(unit, context, deferChallenge(challenge.deadline), {
        notices: [createReminderNotice(context, challenge)],
      });
    case 'defer':
      return saveLadder(unit, context, deferChallenge(action.dueAt));
    case 'forfeit': {
      const source = { actorId: null, now: unit.now, note: action.note };
      return forfeitChallenge(unit, context, action.side, source);
    }
    case 'expire':
      return discardChallenge(unit, context, 'expired', null);
  }
}
