import { joinDetails } from '@/domain/format/text';
import { findPlayerSide, type Match } from '@/domain/matches/match';
import { findMilestone, isEndChangeDue } from '@/domain/scoring/courtSituation';
import {
  describeScorer,
  describeServe,
  formatCall,
  MILESTONE_LABELS,
} from '@/domain/scoring/describeScore';
import {
  findSideAtWinningScore,
  getScoringFormat,
  type ScoreState,
} from '@/domain/scoring/scoreState';
import { getOppositeSide, getPoints, type Side } from '@/domain/scoring/scoringRules';
import type { ScoringView } from '@/domain/scoring/scoringView';

import type { WatchScore, WatchSide } from './messages';

interface MatchScore {
  match: Match;
  view: ScoringView;
  state: ScoreState;
}

/** Describes the score from the side of `userId`, ready for the watch to display. */
export function buildWatchScore({ match, view, state }: MatchScore, userId: string): WatchScore {
  const ownSide = findPlayerSide(match, userId) ?? 'A';
  const isScoredElsewhere = view.scorer === 'other_device';
  const { headline, detail } = describeSituation(match, state, ownSide);
  return {
    matchId: match.id,
    attempt: match.attempt,
    headline,
    detail: isScoredElsewhere
      ? `${describeScorer(match, view.displayedSequence)} is scoring`
      : detail,
    us: buildWatchSide(match, state, ownSide),
    them: buildWatchSide(match, state, getOppositeSide(ownSide)),
    isInPlay: view.scorer !== 'nobody',
    isScoredElsewhere,
    canScore: findMilestone(state, getScoringFormat(match))?.kind !== 'match_won',
    canUndo: state.previous !== null,
  };
}

function buildWatchSide(match: Match, { game, serve }: ScoreState, side: Side): WatchSide {
  const isServing = serve.side === side && !findSideAtWinningScore(game, match);
  return { side, points: getPoints(game, side), isServing };
}

function describeSituation(match: Match, state: ScoreState, ownSide: Side) {
  const format = getScoringFormat(match);
  const milestone = findMilestone(state, format);
  const winner = milestone?.side === ownSide ? 'You' : 'They';
  if (milestone?.kind === 'match_won') {
    return { headline: `${winner} won`, detail: 'Submit on your phone' };
  }
  if (milestone?.kind === 'game_won') {
    const gameNumber = state.endedGames.length + 1;
    return {
      headline: `${winner} won game ${gameNumber}`,
      detail: `Next rally starts game ${gameNumber + 1}`,
    };
  }
  const prompts = joinDetails(
    isEndChangeDue(state, format) && 'Change ends',
    milestone && MILESTONE_LABELS[milestone.kind],
  );
  return { headline: formatCall(state), detail: prompts || describeServe(match, state) };
}
