import type { SheetAction } from '@/components/ui/overlay/ActionSheet';
import { useAdminScope } from '@/context/AdminScopeContext';
import type { Competition } from '@/domain/events/competition';
import { formatFee } from '@/domain/format/money';
import { formatRatingRange } from '@/domain/format/rating';
import { joinDetails } from '@/domain/format/text';
import { rosterCommands } from '@/domain/roster/commands';
import { canMoveTeam } from '@/domain/roster/divisionMoves';
import { getTeamsNeedingPartner, needsPartner, type Roster } from '@/domain/roster/roster';
import type { Player, Team } from '@/domain/roster/team';
import { useCommand } from '@/hooks/useCommand';
import { useConfirm } from '@/hooks/useConfirm';
import { showSuccessToast } from '@/lib/toast';
import {
  describeMove,
  describeRecipients,
  describeRemoval,
} from '@/utils/roster/describeConsequences';
import { describeMembers, formatFirstNames } from '@/utils/roster/describeTeam';

/** Returns functions that list what an organizer can do with a team. Each action asks first. */
export function useTeamActions(roster: Roster) {
  const { event, competition, competitions } = useAdminScope();
  const competitionId = competition.id;
  const confirm = useConfirm();
  const pairPlayers = useCommand(rosterCommands.pairPlayers);
  const moveTeam = useCommand(rosterCommands.moveTeam);
  const removeTeam = useCommand(rosterCommands.removeTeam);
  const removeMember = useCommand(rosterCommands.removeMember);

  async function confirmPairing(team: Team, otherTeam: Team) {
    const players = [...team.members, ...otherTeam.members];
    const names = formatFirstNames(players);
    const message = `They become a team right away. ${describeRecipients(players)}`;
    if (!(await confirm({ title: `Pair up ${names}?`, message, confirmLabel: 'Pair up' }))) return;
    const { ok } = await pairPlayers.run({
      competitionId,
      teamId: team.id,
      otherTeamId: otherTeam.id,
    });
    if (ok) showSuccessToast(`${names} are a team.`);
  }

  async function confirmMove(team: Team, target: Competition) {
    const title = `Move ${team.name} to ${target.name}?`;
    if (!(await confirm({ title, message: describeMove(team, target), confirmLabel: 'Move' })))
      return;
    const { ok } = await moveTeam.run({
      competitionId,
      teamId: team.id,
      targetCompetitionId: target.id,
    });
    if (ok) showSuccessToast(`Moved ${team.name} to ${target.name}.`);
  }

  /** Removes `member`, or the whole team if it is null. */
  async function confirmRemoval(team: Team, member: Player | null) {
    const name = member?.displayName ?? team.name;
    const isConfirmed = await confirm({
      title: `Remove ${name}?`,
      message: describeRemoval({ competition, roster }, team, member ? [member] : team.members),
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const { ok } = member
      ? await removeMember.run({ competitionId, playerId: member.id })
      : await removeTeam.run({ competitionId, teamId: team.id });
    if (ok) showSuccessToast(`Removed ${name}.`);
  }

  function listPairings(team: Team): SheetAction[] {
    if (!needsPartner(team)) return [];
    return getTeamsNeedingPartner(roster)
      .filter(({ id }) => id !== team.id)
      .map((otherTeam) => ({
        label: otherTeam.name,
        description: describeMembers(otherTeam),
        icon: 'account-plus-outline',
        onPress: () => confirmPairing(team, otherTeam),
      }));
  }

  function listMoves(team: Team): SheetAction[] {
    return competitions
      .filter((target) => canMoveTeam(team, competition, target))
      .map((target) => ({
        label: target.name,
        description: joinDetails(
          formatRatingRange(target.skillMin, target.skillMax),
          `${event.spotsTaken[target.id] ?? 0} of ${target.capacity} spots taken`,
          formatFee(target.feeCents, target.currency),
        ),
        icon: 'layers-outline',
        onPress: () => confirmMove(team, target),
      }));
  }

  function listRemovals(team: Team): SheetAction[] {
    const hasPartners = team.members.length > 1;
    return (hasPartners ? [...team.members, null] : [null]).map((member) => ({
      label: `Remove ${member?.displayName ?? (hasPartners ? 'the team' : team.name)}`,
      icon: member ? 'account-remove-outline' : 'trash-can-outline',
      isDestructive: true,
      onPress: () => confirmRemoval(team, member),
    }));
  }

  return { listPairings, listMoves, listRemovals };
}
