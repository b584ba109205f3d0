import type { Division } from '@/domain/events/competition';
import { createMatch } from '@/domain/matches/createMatch';
import type { Match } from '@/domain/matches/match';

import { getBracketMatchId } from './bracket';
import {
  BRONZE_SLOT,
  FINAL_SLOT,
  getChildSlots,
  getRoundLabel,
  listBracketNodes,
} from './bracketNodes';
import { createPossiblePlayerLookup } from './possiblePlayers';
import { createOpenLineup, syncBracket, type BracketContext } from './syncBracket';
import { timeMatches, UNTIMED_FIELDS, type TimingContext } from './timeMatches';

/** Creates every match of a bracket, timed so that nobody is booked twice, whoever wins. */
export function planBracket(context: BracketContext & TimingContext, division: Division): Match[] {
  const { event, bracket, teams, bookedMatches } = context;
  const emptyMatches = listBracketNodes(bracket).map(({ slot, round }) =>
    createMatch(event, division, {
      ...UNTIMED_FIELDS,
      ...division.eliminationScoringRules,
      id: getBracketMatchId(bracket, slot),
      stage: 'elimination',
      round,
      roundLabel: getRoundLabel(slot),
      bracketSlot: slot,
      sideA: null,
      sideB: null,
      lineups: { A: createOpenLineup(''), B: createOpenLineup('') },
    }),
  );
  const matches = syncBracket(context, emptyMatches);

  function listPrerequisiteIds({ bracketSlot }: Match): string[] {
    const slots = bracketSlot === null ? [] : getChildSlots(bracketSlot);
    const earlierSlots = bracketSlot === FINAL_SLOT ? [...slots, BRONZE_SLOT] : slots;
    return earlierSlots.map((slot) => getBracketMatchId(bracket, slot));
  }
  const listPlayerIds = createPossiblePlayerLookup([...bookedMatches, ...matches], teams);
  return timeMatches(context, matches, { listPlayerIds, listPrerequisiteIds });
}
