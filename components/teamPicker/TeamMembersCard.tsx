import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { joinDetails } from '@/domain/format/text';
import { rosterCommands } from '@/domain/roster/commands';
import type { Player, Team } from '@/domain/roster/team';
import { useCommand } from '@/hooks/useCommand';
import { useConfirm } from '@/hooks/useConfirm';
import { useUserId } from '@/hooks/useSession';
import { describePlayer } from '@/utils/roster/describeTeam';

const AVATAR_SIZE = 40;

export function TeamMembersCard({ team }: { team: Team }) {
  const userId = useUserId();
  const confirm = useConfirm();
  const { run } = useCommand(rosterCommands.withdrawInvite);

  async function withdrawInvite({ id, displayName }: Player) {
    const isConfirmed = await confirm({
      title: 'Withdraw this invite?',
      message: `${displayName} won’t be able to join your team unless you invite them again.`,
      confirmLabel: 'Withdraw',
      isDestructive: true,
    });
    if (isConfirmed) await run({ competitionId: team.competitionId, inviteeId: id });
  }

  return (
    <Card accessibilityLabel="Players">
      {team.members.map((member) => (
        <ListRow
          key={member.id}
          left={<Avatar name={member.displayName} size={AVATAR_SIZE} />}
          title={member.displayName}
          subtitle={describePlayer(member)}
          right={member.id === userId && <Pill label="You" tone="info" />}
        />
      ))}
      {team.invitees.map((invitee) => (
        <ListRow
          key={invitee.id}
          left={<IconTile icon="account-clock-outline" tone="warning" size={AVATAR_SIZE} />}
          title={invitee.displayName}
          subtitle={joinDetails(
            team.applicantIds.includes(invitee.id) ? 'Needs approval' : 'Invited',
            describePlayer(invitee),
          )}
          action={
            <IconButton
              icon="close"
              label={`Withdraw the invite to ${invitee.displayName}`}
              onPress={() => withdrawInvite(invitee)}
            />
          }
        />
      ))}
    </Card>
  );
}
