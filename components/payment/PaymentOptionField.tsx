import { OptionCardsField } from '@/components/ui/form/OptionCardsField';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { formatMoney } from '@/domain/format/money';
import { getFirstName } from '@/domain/format/text';
import { getOwedCents, type Balance } from '@/domain/payments/balance';
import type { PaymentOption } from '@/domain/payments/shares';
import type { Player } from '@/domain/roster/team';

const FIELD_LABEL = 'How would you like to pay?';

interface PaymentOptionFieldProps {
  balance: Balance;
  /** The payer's teammates. */
  partners: Player[];
  options: PaymentOption[];
  value: PaymentOption['kind'];
  onChange(kind: PaymentOption['kind']): void;
}

export function PaymentOptionField({
  balance,
  partners,
  options,
  ...fieldProps
}: PaymentOptionFieldProps) {
  const cards = options.map(({ kind, amountCents }) => ({
    ...(kind === 'share' ? describeShare(partners) : describeRest(balance, amountCents)),
    value: kind,
    trailingText: formatMoney(amountCents, balance.currency),
  }));
  return (
    <>
      <SectionHeader title={FIELD_LABEL} />
      <OptionCardsField {...fieldProps} label={FIELD_LABEL} isLabelHidden options={cards} />
    </>
  );
}

function describeShare([partner, ...otherPartners]: Player[]) {
  return partner && otherPartners.length === 0
    ? {
        label: `Split 50/50 with ${getFirstName(partner.displayName)}`,
        description: 'Confirmed once you both pay',
      }
    : { label: 'Pay my share', description: 'Confirmed once everyone pays' };
}

function describeRest(balance: Balance, amountCents: number) {
  return {
    label: amountCents === balance.feeCents ? 'Pay the full fee' : 'Pay the rest',
    description:
      amountCents === getOwedCents(balance)
        ? 'Confirms your team at once'
        : 'Confirmed once your teammate finishes',
  };
}
