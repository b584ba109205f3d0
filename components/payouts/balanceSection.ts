import type { IconName } from '@/components/ui/Icon';
import type { Balance } from '@/domain/payments/balance';

/** The props that the sections of `TeamFeeSheet` share. */
export interface BalanceSectionProps {
  balance: Balance;
  timeZone: string;
  getPlayerName(playerId: string): string;
}

export const CREDIT_ICONS = { cash: 'cash', waiver: 'gift-outline' } satisfies Record<
  string,
  IconName
>;
