import { useState } from 'react';

import { InviteAccountSheet } from '@/components/guests/InviteAccountSheet';
import { TeamFeeSheet } from '@/components/payouts/TeamFeeSheet';
import { ActionSheet, type SheetAction } from '@/components/ui/overlay/ActionSheet';
import { findTeam, type Roster } from '@/domain/roster/roster';
import { holdsSpot, isGuestId, type Team } from '@/domain/roster/team';
import { useFormSheet } from '@/hooks/useFormSheet';
import { describeMembers } from '@/utils/roster/describeTeam';

import { useTeamActions } from './useTeamActions';

const SUBMENUS = [
  { name: 'pair', label: 'Pair up', icon: 'account-multiple-plus-outline' },
  { name: 'move', label: 'Move to another division', icon: 'swap-horizontal' },
  { name: 'fee', label: 'Entry fee', icon: 'cash' },
] as const;

type SubmenuName = (typeof SUBMENUS)[number]['name'];

interface TeamActionSheetsProps {
  roster: Roster;
  /** The team whose menu is open. */
  team: Team | null;
  onClose(): void;
}

/** An organizer's menu for one team, and the sheets that it leads to. */
export function TeamActionSheets({ roster, team, onClose }: TeamActionSheetsProps) {
  const { listPairings, listMoves, listRemovals } = useTeamActions(roster);
  const [submenu, setSubmenu] = useState<{ name: SubmenuName; teamId: string } | null>(null);
  const [inviteSheet, openInviteSheet] = useFormSheet();
  const closeSubmenu = () => setSubmenu(null);
  const getSubmenuTeam = (name: SubmenuName) =>
    submenu?.name === name ? findTeam(roster, submenu.teamId) : null;
  const pairedTeam = getSubmenuTeam('pair');
  const movedTeam = getSubmenuTeam('move');

  function listSubmenus(selectedTeam: Team): SheetAction[] {
    const availability: Record<SubmenuName, boolean> = {
      pair: listPairings(selectedTeam).length > 0,
      move: listMoves(selectedTeam).length > 0,
      fee: holdsSpot(selectedTeam) && selectedTeam.feeCents > 0,
    };
    return SUBMENUS.filter(({ name }) => availability[name]).map(({ name, label, icon }) => ({
      label,
      icon,
      onPress: () => setSubmenu({ name, teamId: selectedTeam.id }),
    }));
  }

  function listGuestActions(selectedTeam: Team): SheetAction[] {
    const guests = selectedTeam.members.filter(({ id }) => isGuestId(id));
    return guests.map((guest) => ({
      label: `Invite ${guest.displayName}`,
      description: 'Hand this guest spot to their account',
      icon: 'account-arrow-right-outline',
      onPress: () =>
        openInviteSheet((state) => (
          <InviteAccountSheet {...state} guest={guest} team={selectedTeam} />
        )),
    }));
  }

  return (
    <>
      <ActionSheet
        isOpen={team !== null}
        onClose={onClose}
        title={team?.name ?? ''}
        subtitle={team ? describeMembers(team) : undefined}
        actions={
          team ? [...listSubmenus(team), ...listGuestActions(team), ...listRemovals(team)] : []
        }
      />
      <ActionSheet
        isOpen={pairedTeam !== null}
        onClose={closeSubmenu}
        title="Choose a partner"
        subtitle={pairedTeam?.name}
        actions={pairedTeam ? listPairings(pairedTeam) : []}
      />
      <ActionSheet
        isOpen={movedTeam !== null}
        onClose={closeSubmenu}
        title="Choose a division"
        subtitle={movedTeam?.name}
        actions={movedTeam ? listMoves(movedTeam) : []}
      />
      <TeamFeeSheet team={getSubmenuTeam('fee')} onClose={closeSubmenu} />
      {inviteSheet}
    </>
  );
}
