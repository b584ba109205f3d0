import { Card } from '@/components/ui/Card';
import { isOrganizer } from '@/domain/events/event';
import { isRegistrationOpen } from '@/domain/roster/eligibility';
import { isInvolved, type Participation } from '@/domain/roster/participation';
import { getNextStep } from '@/utils/roster/nextStep';

import { StepBar } from './StepBar';

/** Lets an organizer, whose main action is Manage, also play in their league. */
export function OrganizerEntryCard({ participation }: { participation: Participation }) {
  const { event, competition, player, now } = participation;
  const canEnter = isRegistrationOpen(competition, now) && !isInvolved(participation);
  if (!canEnter || !isOrganizer(event, player.id)) return null;

  const step = getNextStep(participation);
  return (
    <Card>
      <StepBar
        step={{ ...step, title: 'Playing too?', detail: step.title }}
        competitionName={competition.name}
      />
    </Card>
  );
}
