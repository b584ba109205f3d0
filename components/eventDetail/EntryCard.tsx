import { router } from 'expo-router';

import { TeamFeeCard } from '@/components/payment/TeamFeeCard';
import { LeaveButton } from '@/components/roster/LeaveButton';
import { TeamRow } from '@/components/roster/TeamRow';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Flex';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { getTeamPickerPath } from '@/domain/core/routes';
import { hasEnded } from '@/domain/roster/eligibility';
import type { Participation } from '@/domain/roster/participation';
import { holdsSpot } from '@/domain/roster/team';
import { describeTeamStatus } from '@/utils/roster/describeTeam';

/** The viewer's own entry in one competition. Renders nothing if they have none. */
export function EntryCard({ participation }: { participation: Participation }) {
  const { event, competition, roster, team } = participation;
  if (!team) return null;

  const title =
    competition.type === 'division' ? `Your entry in ${competition.name}` : 'Your entry';
  const isDoubles = competition.teamFormat === 'doubles';
  const isEditable = !hasEnded(participation);
  return (
    <>
      <Card accessibilityLabel={title}>
        <Row justify="space-between" isWrapping>
          <Text variant="caption">{title}</Text>
          {isEditable && <Pill {...describeTeamStatus(roster, team)} />}
        </Row>
        <TeamRow
          team={team}
          action={
            isEditable && !isDoubles && <LeaveButton participation={participation} team={team} />
          }
        />
        {isEditable && isDoubles && (
          <Row>
            <Button
              label="Manage team"
              variant="outline"
              size="small"
              isFlexible
              onPress={() => router.push(getTeamPickerPath(event.id, competition.id))}
            />
            <LeaveButton participation={participation} team={team} />
          </Row>
        )}
      </Card>
      {holdsSpot(team) && team.feeCents > 0 && <TeamFeeCard teamId={team.id} />}
    </>
  );
}
