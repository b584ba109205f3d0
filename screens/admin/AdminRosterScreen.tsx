import { useState } from 'react';

import { RosterFooter } from '@/components/guests/RosterFooter';
import { UnpaidGuestsNotice } from '@/components/guests/UnpaidGuestsNotice';
import { InviteShareCard } from '@/components/invites/InviteShareCard';
import { ApprovalActions } from '@/components/roster/ApprovalActions';
import { RosterList } from '@/components/roster/RosterList';
import { TeamActionSheets } from '@/components/roster/TeamActionSheets';
import { TeamRow } from '@/components/roster/TeamRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Flex';
import { Pill } from '@/components/ui/Pill';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { useAdminScope } from '@/context/AdminScopeContext';
import { isCompetitionReadOnly } from '@/domain/events/competition';
import { joinDetails } from '@/domain/format/text';
import { canAddGuests } from '@/domain/guests/addGuests';
import { findTeam, needsApproval, type Roster } from '@/domain/roster/roster';
import type { Team } from '@/domain/roster/team';
import { useUsernameInvites } from '@/slices/guestsApi';
import { useRoster } from '@/slices/rosterApi';
import { describeMembers, getRosterBadge } from '@/utils/roster/describeTeam';

const SECTIONS = ['approval', 'partner', 'spot', 'waitlist'] as const;
const INVITED_BADGE = { label: 'Invited', tone: 'info' } as const;

export function AdminRosterScreen() {
  const rosterQuery = useRoster(useAdminScope().competition.id);
  return (
    <QueryBoundary query={rosterQuery}>{(roster) => <AdminRoster roster={roster} />}</QueryBoundary>
  );
}

function AdminRoster({ roster }: { roster: Roster }) {
  const { event, competition } = useAdminScope();
  const [selectedTeamId, setSelectedTeamId] = useState<string | null>(null);
  const invites = useUsernameInvites(event.id).data ?? [];
  const isEditable = !isCompetitionReadOnly(competition);

  function renderTeam(team: Team) {
    const isInvited = invites.some(({ guestId }) => team.memberIds.includes(guestId));
    const badge = getRosterBadge(roster, team) ?? (isInvited ? INVITED_BADGE : null);
    return (
      <>
        <TeamRow
          team={team}
          right={badge && <Pill {...badge} />}
          accessibilityLabel={joinDetails(
            `Manage ${team.name}`,
            describeMembers(team),
            badge?.label,
          )}
          onPress={isEditable ? () => setSelectedTeamId(team.id) : undefined}
        />
        {isEditable && needsApproval(team) && (
          // The list recycles rows, so the key keeps a running command with its own team.
          <ApprovalActions key={team.id} competition={competition} team={team} />
        )}
      </>
    );
  }

  return (
    <>
      <RosterList
        competition={competition}
        roster={roster}
        sections={SECTIONS}
        renderTeam={renderTeam}
        notice={isEditable && <UnpaidGuestsNotice competition={competition} roster={roster} />}
        footer={canAddGuests({ event, competition }) && <RosterFooter competition={competition} />}
        emptyState={
          <Column>
            <EmptyState
              icon="account-group-outline"
              title="Nobody has joined yet"
              message={
                isEditable
                  ? 'Share the invite code, and players sign themselves up. Or import the list you already have.'
                  : undefined
              }
            />
            {isEditable && <InviteShareCard event={event} />}
          </Column>
        }
      />
      <TeamActionSheets
        roster={roster}
        team={selectedTeamId === null ? null : findTeam(roster, selectedTeamId)}
        onClose={() => setSelectedTeamId(null)}
      />
    </>
  );
}
