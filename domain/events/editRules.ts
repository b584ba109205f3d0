import isEqual from 'lodash/isEqual';

import { CommandError } from '@/domain/core/CommandError';
import { isSettled, type Match } from '@/domain/matches/match';
import { countSpotsTaken, type Roster } from '@/domain/roster/roster';
import type { ScoringRules } from '@/domain/scoring/scoringRules';

import type { Competition, Division } from './competition';
import { isLadder, type SportEvent } from './event';

interface EditedScope {
  event: SportEvent;
  competition: Competition;
}

/** One competition and its event, before and after an organizer's edit. */
export interface SettingsEdit {
  before: EditedScope;
  after: EditedScope;
}

/** Refuses an edit that contradicts the teams that have registered. */
export function assertEditFitsRoster({ before, after }: SettingsEdit, roster: Roster): void {
  if (roster.teams.length === 0) return;
  if (isLadder(before.event) !== isLadder(after.event)) {
    refuseEdit('format', 'Players have joined, so it can’t change to or from a ladder.');
  }
  if (before.competition.teamFormat !== after.competition.teamFormat) {
    refuseEdit('teamFormat', 'Players have joined, so singles or doubles can’t change.');
  }
  const spotsTaken = countSpotsTaken(roster);
  if (after.competition.capacity < spotsTaken) {
    refuseEdit('capacity', `${spotsTaken} spots are already taken, so allow at least that many.`);
  }
}

/** Refuses a change to a stage of a division that has already been drawn. */
export function assertEditFitsDraw(before: Division, after: Division): void {
  if (before.status === 'open') return;
  if (before.poolSize !== after.poolSize) {
    refuseEdit('poolSize', 'The pools are already drawn, so their size can’t change.');
  }
  if (before.status === 'pools') return;
  for (const field of ['advancePerPool', 'hasBronzeMatch'] as const) {
    if (before[field] !== after[field]) {
      refuseEdit(field, 'The bracket is already drawn, so this can’t change.');
    }
  }
}

/** False when the edit can neither change nor contradict a match, so none needs to be read. */
export function affectsMatches({ before, after }: SettingsEdit): boolean {
  const getMatchInputs = ({ event, competition }: EditedScope) => [
    event.name,
    event.timeZone,
    competition.name,
    getStageRules(competition, 'pool'),
    getStageRules(competition, 'elimination'),
  ];
  const hasFewerCourts = after.event.courtCount < before.event.courtCount;
  return hasFewerCourts || !isEqual(getMatchInputs(before), getMatchInputs(after));
}

/** Refuses an edit that contradicts the matches that exist. */
export function assertEditFitsMatches({ before, after }: SettingsEdit, matches: Match[]): void {
  if (matches.length > 0 && before.event.timeZone !== after.event.timeZone) {
    refuseEdit('timeZone', 'Matches are already scheduled, so the time zone can’t change.');
  }
  const displacedMatch = matches.find(
    (match) => !isSettled(match) && match.court !== null && match.court > after.event.courtCount,
  );
  if (displacedMatch) {
    refuseEdit('courtCount', `Court ${displacedMatch.court} still has matches. Move them first.`);
  }
}

/** Updates a match's copies of the names, and its scoring rules unless play has started. */
export function applyEditToMatch({ after }: Pick<SettingsEdit, 'after'>, match: Match): Match {
  const { event, competition } = after;
  const rules = match.status === 'scheduled' ? getStageRules(competition, match.stage) : {};
  return { ...match, ...rules, eventName: event.name, competitionName: competition.name };
}

function getStageRules(competition: Competition, stage: Match['stage']): ScoringRules {
  return competition.type === 'division' && stage === 'elimination'
    ? competition.eliminationScoringRules
    : competition.scoringRules;
}

function refuseEdit(field: string, message: string): never {
  throw new CommandError('failed-precondition', message, field);
}
