import { Pill } from '@/components/ui/Pill';
import { formatOrdinal } from '@/domain/format/text';
import { getWaitlistPosition, type Roster } from '@/domain/roster/roster';
import type { Team } from '@/domain/roster/team';

/** Shows what a roster section's title does not already say about a team, if anything. */
export function TeamStatusPill({ roster, team }: { roster: Roster; team: Team }) {
  if (team.status === 'waitlist') {
    return <Pill label={`${formatOrdinal(getWaitlistPosition(roster, team.id))} in line`} />;
  }
  const isHeld = team.holdExpiresAt !== null || team.partnerDueAt !== null;
  return isHeld ? <Pill label="Spot held" tone="warning" /> : null;
}
