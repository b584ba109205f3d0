import type { ComponentProps } from 'react';

import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { formatExactMoney } from '@/domain/format/money';
import { getFirstName, joinDetails } from '@/domain/format/text';
import type { Balance } from '@/domain/payments/balance';
import type { PaymentOption, Share } from '@/domain/payments/shares';
import type { Team } from '@/domain/roster/team';
import { useUserId } from '@/hooks/useSession';
import { describeSharePayers } from '@/utils/describeSharePayers';

interface ShareListProps {
  team: Team;
  balance: Balance;
  shares: Share[];
  /** What the viewer is about to pay. */
  selectedOption: PaymentOption | undefined;
}

export function ShareList({ team, balance, shares, selectedOption }: ShareListProps) {
  const userId = useUserId();
  const coveredIds = selectedOption?.coverage.map(({ playerId }) => playerId) ?? [];
  // Once the viewer's own share is paid, covering the others is an offer rather than a plan.
  const payingIds = coveredIds.includes(userId) ? coveredIds : [];

  return (
    <Card accessibilityLabel="Shares">
      {shares.map((share) => {
        const { playerId, settledCents, reservedCents, owedCents } = share;
        const name = team.members.find(({ id }) => id === playerId)?.displayName ?? 'Teammate';
        const isViewer = playerId === userId;
        const amount = formatExactMoney(owedCents + reservedCents || settledCents, team.currency);
        return (
          <ListRow
            key={playerId}
            left={<Avatar name={name} />}
            title={isViewer ? 'You' : getFirstName(name)}
            subtitle={joinDetails(amount, describeSharePayers(team, balance, playerId, userId))}
            right={<Pill {...getShareBadge(share, payingIds.includes(playerId), isViewer)} />}
          />
        );
      })}
    </Card>
  );
}

function getShareBadge(
  share: Share,
  isBeingPaid: boolean,
  isViewer: boolean,
): ComponentProps<typeof Pill> {
  if (share.reservedCents > 0) return { label: 'At checkout', tone: 'warning' };
  if (share.owedCents === 0) return { label: 'Paid', tone: 'success' };
  if (isBeingPaid) return { label: isViewer ? 'Paying now' : 'You cover it', tone: 'info' };
  return { label: 'Unpaid' };
}
