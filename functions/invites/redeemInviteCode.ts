import uniqBy from 'lodash/uniqBy';

import { CommandError } from '@/domain/core/CommandError';
import { MINUTE_MS } from '@/domain/core/durations';
import { inviteCommands } from '@/domain/invites/commands';
import {
  getLockoutMs,
  getRecentGuesses,
  GUESS_WINDOW_MS,
  inviteGuessLogCollection,
  type FailedGuess,
} from '@/domain/invites/guessLimit';
import { CODE_NOT_FOUND, inviteCodeCollection } from '@/domain/invites/inviteCode';
import { defineHandler } from '@/functions/core/commandHandler';
import { deriveId } from '@/functions/core/ids';
import { runAtomically } from '@/functions/core/runAtomically';
import type { UnitOfWork } from '@/functions/core/UnitOfWork';
import { grantEventAccess } from '@/functions/events/eventAccess';

export const redeemInviteCode = defineHandler(
  inviteCommands.redeemInviteCode,
  async (server, { callerId, commandId, input: { inviteCode } }) => {
    const eventId = await runAtomically(server, async (unit) => {
      const guessLogKey = inviteGuessLogCollection.getKey(callerId);
      const guessLog = await unit.get(guessLogKey);
      const recentGuesses = getRecentGuesses(guessLog?.failedGuesses ?? [], unit.now);
      assertGuessAllowed(recentGuesses, unit.now);

      const grantedEventId = await grantAccessByCode(unit, callerId, inviteCode);
      const guess = { id: deriveId(commandId, inviteCode), failedAt: unit.now };
      unit.set(guessLogKey, {
        failedGuesses: grantedEventId ? recentGuesses : uniqBy([...recentGuesses, guess], 'id'),
        expiresAt: new Date(unit.now + GUESS_WINDOW_MS),
      });
      // A correct guess is serialized too. Otherwise it would bypass the limit in a parallel burst.
      if (guessLog) unit.guardDocument(guessLogKey);
      return grantedEventId;
    });

    // The refusal follows the commit, because throwing inside the unit would discard the guess.
    if (eventId === null) throw new CommandError('not-found', CODE_NOT_FOUND, 'inviteCode');
    return { eventId };
  },
);

function assertGuessAllowed(failedGuesses: FailedGuess[], now: number): void {
  const lockoutMinutes = Math.ceil(getLockoutMs(failedGuesses, now) / MINUTE_MS);
  if (lockoutMinutes === 0) return;
  const duration = lockoutMinutes === 1 ? 'a minute' : `${lockoutMinutes} minutes`;
  throw new CommandError('resource-exhausted', `Too many wrong codes. Try again in ${duration}.`);
}

/** Returns the id of the code's event, or null if the code is unknown. */
async function grantAccessByCode(
  unit: UnitOfWork,
  userId: string,
  inviteCode: string,
): Promise<string | null> {
  const codeKey = inviteCodeCollection.getKey(inviteCode);
  const codeEntry = await unit.get(codeKey);
  if (!codeEntry) return null;

  unit.update(codeKey, { redemptionCount: codeEntry.redemptionCount + 1 });
  grantEventAccess(unit, { eventId: codeEntry.eventId, userId, grant: 'code' });
  return codeEntry.eventId;
}
