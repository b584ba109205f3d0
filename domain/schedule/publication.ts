import compact from 'lodash/compact';
import groupBy from 'lodash/groupBy';
import pick from 'lodash/pick';
import sortBy from 'lodash/sortBy';
import union from 'lodash/union';
import zip from 'lodash/zip';

import { getSideTeamId, type Match } from '@/domain/matches/match';
import type { Team } from '@/domain/roster/team';
import { SIDES } from '@/domain/scoring/scoringRules';

import type { Bye } from './byes';
import { getSidePlayerIds } from './lineups';
import { diffMatches, type MatchChange } from './matchChanges';
import { moveMatch } from './matchTimes';
import { getEntrantIds } from './preview';

/** A draft and the published match that it supersedes. Either may have no counterpart. */
interface Replacement {
  draft: Match | null;
  superseded: Match | null;
}

/** Pairs each draft with a superseded match of the same sides, earliest first. */
export function pairReplacements(drafts: Match[], supersededMatches: Match[]): Replacement[] {
  const groupBySides = (matches: Match[]) => groupBy(sortBy(matches, 'scheduledAt'), getSidesKey);
  const draftsByKey = groupBySides(drafts);
  const supersededByKey = groupBySides(supersededMatches);
  const replacements = union(Object.keys(draftsByKey), Object.keys(supersededByKey))
    .flatMap((key) => zip(draftsByKey[key] ?? [], supersededByKey[key] ?? []))
    .map(([draft = null, superseded = null]) => ({ draft, superseded }));
  return sortBy(replacements, ({ draft, superseded }) => (draft ?? superseded)?.scheduledAt);
}

/**
 * Lists the changes that publish one replacement. A superseded match that has a draft keeps its
 * id, so that links, calendar entries and unsent points stay valid. One that has started is kept.
 */
export function applyReplacement(replacement: Replacement): MatchChange[] {
  const { draft, superseded } = replacement;
  return diffMatches(compact([draft, superseded]), compact([getPublishedMatch(replacement)]));
}

export function listScheduledTeams(teams: Team[], matches: Match[]): Team[] {
  const entrantIds = new Set(matches.flatMap(getEntrantIds));
  return teams.filter((team) => [team.id, ...team.memberIds].some((id) => entrantIds.has(id)));
}

/** Drops each bye whose team plays one of `matches` in that round. */
export function omitFilledByes(byes: Bye[], teams: Team[], matches: Match[]): Bye[] {
  const matchesByRound = groupBy(matches, 'round');
  return byes.filter(({ teamId, round }) =>
    listScheduledTeams(teams, matchesByRound[round] ?? []).every(({ id }) => id !== teamId),
  );
}

function getPublishedMatch({ draft, superseded }: Replacement): Match | null {
  if (superseded && superseded.status !== 'scheduled') return superseded;
  if (!draft) return null;
  if (!superseded) return { ...draft, published: true };
  const draftFields = pick(draft, 'round', 'roundLabel', 'lineups', 'playerIds', 'durationMinutes');
  return moveMatch({ ...superseded, ...draftFields }, draft);
}

function getSidesKey(match: Match): string {
  return JSON.stringify(
    SIDES.map((side) => getSideTeamId(match, side) ?? getSidePlayerIds(match, side).sort()),
  );
}
