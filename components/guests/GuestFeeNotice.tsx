import { Notice } from '@/components/ui/Notice';
import type { Competition } from '@/domain/events/competition';
import { getEntrantNoun } from '@/domain/events/labels';
import { formatMoney } from '@/domain/format/money';
import { useNow } from '@/hooks/useNow';

/** Renders nothing for a free competition. */
export function GuestFeeNotice({ competition }: { competition: Competition }) {
  const { feeCents, currency, teamFormat, startsAt } = competition;
  const deadline = useNow() < startsAt ? 'before play starts' : 'within 48 hours';
  if (feeCents === 0) return null;
  return (
    <Notice
      icon="cash"
      title={`Each ${getEntrantNoun(teamFormat)} owes ${formatMoney(feeCents, currency)}`}
      message={`Guests can’t pay in the app. On the roster, record their cash or waive the fee ${deadline}, or the spot is released.`}
    />
  );
}
