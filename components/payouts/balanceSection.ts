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

export const CREDIT_TEXTS = {
  cash: {
    title: 'Mark as paid in cash',
    subtitle: 'You keep the cash. It stays out of payouts.',
    confirmation: 'Cash recorded.',
  },
  waiver: {
    title: 'Waive the fee',
    subtitle: 'They keep their spot without paying.',
    confirmation: 'Fee waived.',
  },
};

export type CreditKind = keyof typeof CREDIT_TEXTS;

export const CREDIT_KINDS: CreditKind[] = ['cash', 'waiver'];
