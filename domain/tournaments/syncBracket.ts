import mapValues from 'lodash/mapValues';

import { getItem } from '@/domain/engine/getItem';
import { getLineupPlayerIds } from '@/domain/matches/createMatch';
import {
  getSideTeamId,
  hasBothLineups,
  isSettled,
  type Lineup,
  type Match,
} from '@/domain/matches/match';
import { voidMatchResult } from '@/domain/results/matchTransitions';
import type { Team } from '@/domain/roster/team';
import { getOppositeSide, SIDES, type Side } from '@/domain/scoring/scoringRules';

import type { Bracket } from './bracket';
import {
  describeOpenSide,
  listBracketNodes,
  listFeederSlots,
  type BracketNode,
  type SideSource,
} from './bracketNodes';
import { forfeitMissingSides } from './forfeits';
import { pickTeamLineup } from './pickTeamLineup';

export interface BracketContext {
  bracket: Bracket;
  /** The division's current teams. A seeded team that is absent has withdrawn. */
  teams: Team[];
  now: number;
}

/** A side is `vacant` after a double forfeit or a withdrawal: nobody will fill it. */
type Occupant = { type: 'team'; teamId: string } | { type: 'undecided' | 'vacant'; name: string };

type EntriesBySlot = Map<number, { node: BracketNode; match: Match }>;

const VACANT: Occupant = { type: 'vacant', name: 'No opponent' };

/**
 * Derives each match's sides from the seeds and the earlier results, and returns the matches in
 * playing order. A match whose sides change loses its score, and one that lacks a side is
 * forfeited. `matches` may be a subset: a match without all its feeders is returned unchanged.
 */
export function syncBracket(context: BracketContext, matches: Match[]): Match[] {
  const storedBySlot = new Map(matches.map((match) => [match.bracketSlot, match]));
  const synced: EntriesBySlot = new Map();
  for (const node of listBracketNodes(context.bracket)) {
    const match = storedBySlot.get(node.slot);
    if (!match) continue;
    if (listFeederSlots(node).every((slot) => synced.has(slot))) {
      const occupants = mapValues(node.sources, (source) => resolveSource(context, synced, source));
      synced.set(node.slot, { node, match: syncMatch(context, match, occupants) });
    } else {
      synced.set(node.slot, { node, match });
    }
  }
  return [...synced.values()].map(({ match }) => match);
}

function resolveSource(
  context: BracketContext,
  synced: EntriesBySlot,
  source: SideSource,
): Occupant {
  if (source.type === 'seed') {
    return { type: 'team', teamId: getItem(context.bracket.seeds, source.seed - 1).teamId };
  }
  const feeder = synced.get(source.slot);
  if (!feeder) throw new RangeError(`Feeder slot ${source.slot} has not been synced`);
  const { node, match } = feeder;
  if (!isSettled(match)) return { type: 'undecided', name: describeOpenSide(node, source.type) };
  if (match.winnerSide === null) return VACANT;

  const side = source.type === 'winner' ? match.winnerSide : getOppositeSide(match.winnerSide);
  const teamId = getSideTeamId(match, side);
  return teamId === null ? VACANT : { type: 'team', teamId };
}

function syncMatch(context: BracketContext, match: Match, resolved: Record<Side, Occupant>): Match {
  const { teams, now } = context;
  const isDecided = SIDES.every((side) => resolved[side].type !== 'undecided');
  // A withdrawn team stays in a pairing that it already had, and enters no new one.
  const wasPaired = isDecided && (hasBothLineups(match) || isSettled(match));
  function getOccupant(side: Side): Occupant {
    const occupant = resolved[side];
    const hasWithdrawn =
      occupant.type === 'team' && !teams.some(({ id }) => id === occupant.teamId);
    return hasWithdrawn && !(wasPaired && holdsOccupant(match, side, occupant)) ? VACANT : occupant;
  }

  const changedSides = SIDES.filter((side) => !holdsOccupant(match, side, getOccupant(side)));
  const filledMatch = changedSides.reduce(
    (previous, side) => fillSide(context, previous, side, getOccupant(side)),
    changedSides.length > 0 ? restartMatch(match, now) : match,
  );
  return isDecided ? forfeitMissingSides(filledMatch, teams, now) : filledMatch;
}

function holdsOccupant(match: Match, side: Side, occupant: Occupant): boolean {
  const teamId = getSideTeamId(match, side);
  if (occupant.type === 'team') return teamId === occupant.teamId;
  return teamId === null && match.lineups[side].name === occupant.name;
}

function restartMatch(match: Match, now: number): Match {
  if (match.status !== 'scheduled') {
    return voidMatchResult(match, { actorId: null, now, note: 'The bracket changed.' });
  }
  // An offline phone may hold points of the previous pairing.
  return hasBothLineups(match) ? { ...match, attempt: match.attempt + 1 } : match;
}

function fillSide(context: BracketContext, match: Match, side: Side, occupant: Occupant): Match {
  const teamId = occupant.type === 'team' ? occupant.teamId : null;
  const lineups = { ...match.lineups, [side]: createOccupantLineup(context, match, occupant) };
  const sideFields = side === 'A' ? { sideA: teamId } : { sideB: teamId };
  return { ...match, ...sideFields, lineups, playerIds: getLineupPlayerIds(lineups) };
}

function createOccupantLineup(context: BracketContext, match: Match, occupant: Occupant): Lineup {
  if (occupant.type !== 'team') return createOpenLineup(occupant.name);
  const team = context.teams.find(({ id }) => id === occupant.teamId);
  const qualifier = context.bracket.seeds.find(({ teamId }) => teamId === occupant.teamId);
  if (!team) throw new RangeError(`Team ${occupant.teamId} is not in context.teams`);
  return pickTeamLineup(team, (qualifier?.poolMatchCount ?? 0) + match.round - 1);
}

export function createOpenLineup(name: string): Lineup {
  return { name, hasGeneratedName: false, players: [] };
}
