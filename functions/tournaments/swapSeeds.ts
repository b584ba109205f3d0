import { CommandError } from '@/domain/core/CommandError';
import { bracketCollection, type Bracket } from '@/domain/tournaments/bracket';
import { swapItems } from '@/domain/tournaments/bracketSeeds';
import { tournamentCommands } from '@/domain/tournaments/commands';
import { assertErasureAgreed } from '@/domain/tournaments/erasedResults';
import { defineAtomicHandler } from '@/functions/core/commandHandler';

import { loadOrganizedDivision, loadStageMatches } from './loadTournament';
import { updateBracket } from './updateBracket';

export const swapSeeds = defineAtomicHandler(
  tournamentCommands.swapSeeds,
  async (unit, { callerId, input: { divisionId, teamId, otherTeamId, agreement } }) => {
    const scope = await loadOrganizedDivision(unit, callerId, divisionId);
    const bracketKey = bracketCollection.getKey(divisionId);
    const bracket = await unit.getOrRefuse(bracketKey, 'This division has no bracket yet.');
    const seeds = swapItems(
      bracket.seeds,
      getSeedIndex(bracket, teamId),
      getSeedIndex(bracket, otherTeamId),
    );
    const changes = await updateBracket(unit, scope, {
      bracket: { ...bracket, seeds, isSeededByHand: true },
      matches: await loadStageMatches(unit, divisionId, 'elimination'),
    });
    assertErasureAgreed(changes, agreement);
  },
);

function getSeedIndex({ seeds }: Bracket, teamId: string): number {
  const index = seeds.findIndex((seed) => seed.teamId === teamId);
  if (index < 0) throw new CommandError('not-found', 'That team isn’t in the bracket.');
  return index;
}
