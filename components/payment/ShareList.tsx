import type { ComponentProps } from 'react';

import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { formatExactMoney } from '@/domain/format/money';
import { getFirstName } from '@/domain/format/text';
import type { PaymentOption, Share } from '@/domain/payments/shares';
import type { Team } from '@/domain/roster/team';
import { useUserId } from '@/hooks/useSession';

interface ShareListProps {
  team: Team;
  shares: Share[];
  /** What the viewer is about to pay. */
  selectedOption: PaymentOption | undefined;
}

export function ShareList({ team, shares, selectedOption }: ShareListProps) {
  const userId = useUserId();
  const coveredIds = selectedOption?.coverage.map(({ playerId }) => playerId) ?? [];
  // Once the viewer's own share is paid, covering the others is an offer rather than a plan.
  const payingIds = coveredIds.includes(userId) ? coveredIds : [];

  return (
    <Card accessibilityLabel="Shares">
      {shares.map((share) => {
        const { playerId, settledCents, reservedCents, owedCents } = share;
        const name = team.members.find(({ id }) => id === playerId)?.displayName ?? 'Teammate';
        return (
          <ListRow
            key={playerId}
            left={<Avatar name={name} />}
            title={playerId === userId ? 'You' : getFirstName(name)}
            subtitle={formatExactMoney(owedCents + reservedCents || settledCents, team.currency)}
            right={<Pill {...getShareBadge(share, payingIds.includes(playerId))} />}
          />
        );
      })}
    </Card>
  );
}

function getShareBadge(share: Share, isBeingPaid: boolean): ComponentProps<typeof Pill> {
  if (share.reservedCents > 0) return { label: 'At checkout', tone: 'warning' };
  if (share.owedCents === 0) return { label: 'Paid', tone: 'success' };
  if (isBeingPaid) return { label: 'Paying now', tone: 'info' };
  return { label: 'Unpaid' };
}
