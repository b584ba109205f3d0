import { Fragment } from 'react';

import { GuestInviteRow } from '@/components/guests/GuestInviteRow';
import { PendingChallengeRow } from '@/components/ladder/PendingChallengeRow';
import { PendingPaymentRow } from '@/components/payment/PendingPaymentRow';
import { PendingConfirmationRow } from '@/components/results/PendingConfirmationRow';
import { PartnerNeededRow } from '@/components/roster/PartnerNeededRow';
import { TeamInviteRow } from '@/components/roster/TeamInviteRow';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { usePendingConfirmations } from '@/hooks/usePendingConfirmations';
import { useMyGuestInvites } from '@/slices/guestsApi';
import { useAwaitedChallenges } from '@/slices/ladderApi';
import { usePendingPayments } from '@/slices/paymentsApi';
import { useMyRegistrations, useMyTeamInvites } from '@/slices/rosterApi';

/** Everything that waits on the user. Renders nothing when there is none. */
export function PendingActions() {
  const matches = usePendingConfirmations();
  const turns = useAwaitedChallenges().data ?? [];
  const partnerlessEntries = useMyRegistrations().data?.filter((entry) => entry.partnerDueAt) ?? [];
  const balances = usePendingPayments().data ?? [];
  const invitingTeams = useMyTeamInvites().data ?? [];
  const guestInvites = useMyGuestInvites().data ?? [];
  const rows = [
    ...matches.map((match) => <PendingConfirmationRow key={match.id} match={match} />),
    ...turns.map((turn) => <PendingChallengeRow key={turn.seasonId} turn={turn} />),
    ...partnerlessEntries.map((entry) => <PartnerNeededRow key={entry.id} registration={entry} />),
    ...balances.map((balance) => <PendingPaymentRow key={balance.id} balance={balance} />),
    ...invitingTeams.map((team) => <TeamInviteRow key={team.id} team={team} />),
    ...guestInvites.map((invite) => <GuestInviteRow key={invite.guestId} invite={invite} />),
  ];
  if (rows.length === 0) return null;

  return (
    <>
      <SectionHeader title="Needs you" />
      <Card>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </>
  );
}
