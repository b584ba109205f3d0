import { Row } from '@/components/ui/Flex';
import { Hero } from '@/components/ui/Hero';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { formatExactMoney } from '@/domain/format/money';
import { getPaymentStatus, type Balance } from '@/domain/payments/balance';
import type { Team } from '@/domain/roster/team';
import { describeProgress, getBalanceBadge } from '@/utils/describeBalance';
import { formatVenueDateTime } from '@/utils/formatVenueTime';

interface FeeHeroProps {
  balance: Balance;
  team: Team;
  timeZone: string;
  now: number;
}

export function FeeHero({ balance, team, timeZone, now }: FeeHeroProps) {
  const { holdExpiresAt } = balance;
  return (
    <Hero>
      <Text variant="secondary">
        {team.members.length > 1 ? 'Team fee' : 'Entry fee'} for {team.name}
      </Text>
      <Text variant="money">{formatExactMoney(balance.feeCents, balance.currency)}</Text>
      <Row isWrapping>
        {getPaymentStatus(balance) === 'partial' && (
          <Pill tone="ball" label={`Partial · ${describeProgress(balance)} paid`} />
        )}
        {holdExpiresAt === null ? (
          <Pill tone="ball" icon="check" label={getBalanceBadge(balance).label} />
        ) : (
          <Pill
            icon="clock-outline"
            label={`Spot held until ${formatVenueDateTime(holdExpiresAt, timeZone, now)}`}
          />
        )}
      </Row>
    </Hero>
  );
}
