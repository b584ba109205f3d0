import { StyleSheet } from 'react-native';

import { Column } from '@/components/ui/Flex';
import { IconRow } from '@/components/ui/IconRow';
import { spacing } from '@/constants/layout';
import type { Competition } from '@/domain/events/competition';
import { formatRatingRange } from '@/domain/format/rating';
import { formatList } from '@/domain/format/text';
import { rosterCommands } from '@/domain/roster/commands';
import { isOutsideSkillRange } from '@/domain/roster/eligibility';
import { getPlayersAwaitingApproval, isPlaced, type Team } from '@/domain/roster/team';
import { useCommand } from '@/hooks/useCommand';
import { showSuccessToast } from '@/lib/toast';
import { formatFirstNames, formatNameWithRating } from '@/utils/roster/describeTeam';

import { AnswerButtons } from './AnswerButtons';

/** Says why a team waits for approval, and lets an organizer decide. */
export function ApprovalActions({ competition, team }: { competition: Competition; team: Team }) {
  const approve = useCommand(rosterCommands.approveTeam);
  const decline = useCommand(rosterCommands.declineTeam);
  const input = { competitionId: competition.id, teamId: team.id };
  const players = getPlayersAwaitingApproval(team);
  const names = formatFirstNames(players);
  const outOfRangePlayers = players.filter((player) => isOutsideSkillRange(player, competition));
  const range = formatRatingRange(competition.skillMin, competition.skillMax);

  async function approveTeam() {
    if ((await approve.run(input)).ok) showSuccessToast(`Approved ${names}.`);
  }

  return (
    <Column gap="sm" style={styles.actions}>
      {isPlaced(team) && (
        <IconRow
          icon="account-plus-outline"
          text={`New partner: ${formatList(players.map(formatNameWithRating))}`}
        />
      )}
      {outOfRangePlayers.length > 0 && (
        <IconRow
          icon="alert-outline"
          color="warning"
          text={`Rated outside ${range}: ${formatFirstNames(outOfRangePlayers)}`}
        />
      )}
      <AnswerButtons
        subject={team.name}
        acceptLabel="Approve"
        size="small"
        declineConfirmation={{
          title: `Decline ${names}?`,
          message: 'We’ll tell them that the entry wasn’t approved.',
        }}
        isAccepting={approve.isRunning}
        isDeclining={decline.isRunning}
        onAccept={approveTeam}
        onDecline={() => decline.run(input)}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  actions: { paddingVertical: spacing.xs },
});
