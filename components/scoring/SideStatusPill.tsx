import { Pill } from '@/components/ui/Pill';
import { joinDetails } from '@/domain/format/text';
import { findGameError } from '@/domain/scoring/checkResult';
import { findMilestone } from '@/domain/scoring/courtSituation';
import { formatServerNumber, MILESTONE_LABELS } from '@/domain/scoring/describeScore';
import { findSideAtWinningScore } from '@/domain/scoring/scoreState';
import type { Side } from '@/domain/scoring/scoringRules';
import type { LiveScoreResult } from '@/hooks/useLiveScore';

/** Says that a side serves, is at game or match point, has won, or is past the winning score. */
export function SideStatusPill({ score, side }: { score: LiveScoreResult; side: Side }) {
  const { state, format } = score;
  const milestone = findMilestone(state, format);
  const milestoneLabel = milestone?.side === side ? MILESTONE_LABELS[milestone.kind] : null;

  if (findSideAtWinningScore(state.game, format)) {
    if (!milestoneLabel) return null;
    return findGameError(state.game, format) ? (
      <Pill label="Too many points" tone="danger" icon="alert-circle-outline" />
    ) : (
      <Pill label={milestoneLabel} tone="ball" icon="trophy" />
    );
  }
  if (state.serve.side !== side) {
    return milestoneLabel && <Pill label={milestoneLabel} tone="warning" />;
  }
  const label = milestoneLabel ?? joinDetails('Serving', formatServerNumber(state));
  return <Pill label={label} tone="ball" icon="circle" />;
}
