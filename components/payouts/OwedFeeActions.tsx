import { useState } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { ActionSheet } from '@/components/ui/overlay/ActionSheet';
import { formatMoney } from '@/domain/format/money';
import { getCreditCoverage } from '@/domain/payments/adjustments';
import { getOwedCents } from '@/domain/payments/balance';
import { paymentCommands } from '@/domain/payments/commands';
import { useCommand } from '@/hooks/useCommand';
import { useNow } from '@/hooks/useNow';
import { showSuccessToast } from '@/lib/toast';
import { formatVenueDateTime } from '@/utils/formatVenueTime';

import {
  CREDIT_ICONS,
  CREDIT_KINDS,
  CREDIT_TEXTS,
  type BalanceSectionProps,
  type CreditKind,
} from './balanceSection';
import { ExtendHoldSheet } from './ExtendHoldSheet';

/** What an organizer can do about a fee that is still owed. */
export function OwedFeeActions({ balance, timeZone, getPlayerName }: BalanceSectionProps) {
  const { id: teamId, holdExpiresAt, currency } = balance;
  const { run } = useCommand(paymentCommands.recordCredit);
  const now = useNow();
  const [openSheet, setOpenSheet] = useState<CreditKind | 'hold' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  if (holdExpiresAt === null) return null;

  const playerParts = getCreditCoverage(balance, null);
  const teamPart = { playerId: null, amountCents: getOwedCents(balance) };
  const parts = playerParts.length > 1 ? [teamPart, ...playerParts] : playerParts;

  async function recordCredit(kind: CreditKind, part: (typeof parts)[number]) {
    if ((await run({ teamId, kind, ...part })).ok)
      showSuccessToast(CREDIT_TEXTS[kind].confirmation);
  }

  return (
    <>
      {CREDIT_KINDS.map((kind) => (
        <ListRow
          key={kind}
          icon={CREDIT_ICONS[kind]}
          title={CREDIT_TEXTS[kind].title}
          onPress={() => setOpenSheet(kind)}
        />
      ))}
      <ListRow
        icon="clock-plus-outline"
        title="Extend the hold"
        subtitle={`Ends ${formatVenueDateTime(holdExpiresAt, timeZone, now)}`}
        onPress={() => setOpenSheet('hold')}
      />
      {CREDIT_KINDS.map((kind) => (
        <ActionSheet
          key={kind}
          isOpen={openSheet === kind}
          title={CREDIT_TEXTS[kind].title}
          subtitle={CREDIT_TEXTS[kind].subtitle}
          actions={parts.map((part) => ({
            label: part.playerId === null ? 'The whole team' : getPlayerName(part.playerId),
            description: formatMoney(part.amountCents, currency),
            icon: part.playerId === null ? 'account-multiple-outline' : 'account-outline',
            onPress: () => recordCredit(kind, part),
          }))}
          onClose={closeSheet}
        />
      ))}
      <ExtendHoldSheet
        teamId={teamId}
        holdExpiresAt={holdExpiresAt}
        timeZone={timeZone}
        isOpen={openSheet === 'hold'}
        onClose={closeSheet}
      />
    </>
  );
}
