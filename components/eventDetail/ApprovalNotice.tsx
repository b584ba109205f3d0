import { Notice } from '@/components/ui/Notice';
import { formatRating, formatRatingRange } from '@/domain/format/rating';
import {
  isOutsideSkillRange,
  isRegistrationOpen,
  requiresApproval,
} from '@/domain/roster/eligibility';
import type { Participation } from '@/domain/roster/participation';
import { isPlaced } from '@/domain/roster/team';

/** Explains why the viewer's entry will wait, or is waiting, for the organizer. */
export function ApprovalNotice({ participation }: { participation: Participation }) {
  const { competition, player, team, now } = participation;
  const isUndecided = team
    ? !isPlaced(team) && !team.isApproved
    : isRegistrationOpen(competition, now);
  if (!isUndecided || !requiresApproval(player, participation)) return null;

  const range = formatRatingRange(competition.skillMin, competition.skillMax);
  const message =
    player.skillRating !== null && isOutsideSkillRange(player, competition)
      ? `Your ${formatRating(player.skillRating)} rating is outside ${range}, so the organizer approves your entry first.`
      : 'The organizer approves each entry before it takes a spot.';
  return <Notice icon="account-clock-outline" message={message} />;
}
