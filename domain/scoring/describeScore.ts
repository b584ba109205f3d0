import { formatOrdinal, getFirstName, joinDetails } from '@/domain/format/text';
import type { Match } from '@/domain/matches/match';

import {
  findMilestone,
  findTimeOutSide,
  getCall,
  getServingCourt,
  isEndChangeDue,
  type Milestone,
} from './courtSituation';
import { getScoringFormat, type ScoreState } from './scoreState';
import { getOppositeSide, getPoints, SIDES, type ScoringRules, type Side } from './scoringRules';
import type { Sequence } from './sequence';

export const MILESTONE_LABELS: Record<Milestone['kind'], string> = {
  game_point: 'Game point',
  match_point: 'Match point',
  game_won: 'Won the game',
  match_won: 'Won the match',
};

/** Returns a player's first name, or the full name if another player in the match shares it. */
export function getCourtName({ lineups }: Match, side: Side, playerIndex: number): string {
  const displayName = lineups[side].players[playerIndex]?.displayName ?? 'Partner';
  const firstName = getFirstName(displayName);
  const playersWithFirstName = [...lineups.A.players, ...lineups.B.players].filter(
    (player) => getFirstName(player.displayName) === firstName,
  );
  return playersWithFirstName.length > 1 ? displayName : firstName;
}

/** Names the device that keeps `sequence`, such as "Dana’s phone". */
export function describeScorer(match: Match, sequence: Sequence | null): string {
  for (const side of SIDES) {
    const playerIndex = match.lineups[side].players.findIndex(({ id }) => id === sequence?.ownerId);
    if (playerIndex !== -1) return `${getCourtName(match, side, playerIndex)}’s phone`;
  }
  return 'Another phone';
}

/** Such as "Best of 3 · to 11, win by 2". */
export function formatScoringRules(rules: ScoringRules): string {
  const target = `to ${rules.pointsToWin}, win by ${rules.winBy}`;
  return joinDetails(
    rules.bestOf === 1 ? 'One game' : `Best of ${rules.bestOf}`,
    rules.scoringSystem === 'rally' ? `rally ${target}` : target,
  );
}

export function formatCall(state: ScoreState): string {
  return getCall(state).join(' – ');
}

/** Returns "1st" or "2nd" where a side has two servers. */
export function formatServerNumber({ serve }: ScoreState): string | null {
  return serve.serverNumber === null ? null : formatOrdinal(serve.serverNumber);
}

export function describeServe(match: Match, state: ScoreState): string {
  const serverName = getCourtName(match, state.serve.side, state.serve.playerIndex);
  return `${serverName} serves from the ${getServingCourt(state, getScoringFormat(match))}`;
}

/** What a referee would say, such as "Side out. Game point. 10, 7, 1." */
export function getSpokenCall(match: Match, state: ScoreState): string {
  const isSideOut = state.hasPlayedRally && state.previous?.serve.side !== state.serve.side;
  return (
    describeStoppage(match, state) ??
    joinSentences([
      isSideOut && 'Side out',
      ...listPrompts(match, state),
      getCall(state).join(', '),
    ])
  );
}

/** The whole scoreboard in words, for a screen reader. */
export function getScoreAnnouncement(match: Match, state: ScoreState): string {
  const scores = SIDES.map((side) => `${match.lineups[side].name} ${getPoints(state.game, side)}`);
  return (
    describeStoppage(match, state) ??
    joinSentences([
      scores.join(', '),
      describeServe(match, state),
      state.serve.serverNumber === 2 && 'Second server',
      ...listPrompts(match, state),
    ])
  );
}

function describeStoppage(match: Match, state: ScoreState): string | null {
  const timeOutSide = findTimeOutSide(state);
  if (timeOutSide) return `Time-out, ${match.lineups[timeOutSide].name}.`;

  const milestone = findMilestone(state, getScoringFormat(match));
  if (milestone?.kind !== 'game_won' && milestone?.kind !== 'match_won') return null;
  const { kind, side } = milestone;
  const score = `${getPoints(state.game, side)} to ${getPoints(state.game, getOppositeSide(side))}`;
  return `${kind === 'game_won' ? 'Game' : 'Match'}, ${match.lineups[side].name}, ${score}.`;
}

function listPrompts(match: Match, state: ScoreState): (string | false)[] {
  const format = getScoringFormat(match);
  const milestone = findMilestone(state, format);
  return [
    isEndChangeDue(state, format) && 'Change ends',
    milestone !== null && MILESTONE_LABELS[milestone.kind],
  ];
}

function joinSentences(sentences: (string | false)[]): string {
  return `${sentences.filter(Boolean).join('. ')}.`;
}
