import { useState } from 'react';

import {
  CREDIT_ICONS,
  CREDIT_KINDS,
  CREDIT_TEXTS,
  type CreditKind,
} from '@/components/payouts/balanceSection';
import { Notice } from '@/components/ui/Notice';
import { ActionSheet } from '@/components/ui/overlay/ActionSheet';
import type { Competition } from '@/domain/events/competition';
import { formatCount } from '@/domain/format/text';
import { paymentCommands } from '@/domain/payments/commands';
import { listUnpaidGuestTeams } from '@/domain/roster/holds';
import type { Roster } from '@/domain/roster/roster';
import { useCommand } from '@/hooks/useCommand';
import { showSuccessToast } from '@/lib/toast';

interface UnpaidGuestsNoticeProps {
  competition: Competition;
  roster: Roster;
}

/** Lets an organizer settle the fees of all guest teams at once. */
export function UnpaidGuestsNotice({ competition, roster }: UnpaidGuestsNoticeProps) {
  const { run, isRunning } = useCommand(paymentCommands.recordTeamCredits);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const teamIds = listUnpaidGuestTeams(roster).map(({ id }) => id);
  if (teamIds.length === 0) return null;

  const noun = competition.teamFormat === 'doubles' ? 'unpaid guest team' : 'unpaid guest';
  const title = formatCount(teamIds.length, noun);

  async function recordCredits(kind: CreditKind) {
    const outcome = await run({ competitionId: competition.id, teamIds, kind });
    if (outcome.ok) showSuccessToast(CREDIT_TEXTS[kind].confirmation);
  }

  return (
    <>
      <Notice
        tone="warning"
        icon="cash"
        title={title}
        message="Guests can’t pay in the app, and get no matches until their fee is settled."
        action={{
          label: isRunning ? 'Saving…' : 'Settle their fees',
          onPress: () => setIsSheetOpen(true),
        }}
      />
      <ActionSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={title}
        subtitle="You can undo it for each one under Payouts."
        actions={CREDIT_KINDS.map((kind) => ({
          label: CREDIT_TEXTS[kind].title,
          description: CREDIT_TEXTS[kind].subtitle,
          icon: CREDIT_ICONS[kind],
          onPress: () => recordCredits(kind),
        }))}
      />
    </>
  );
}
