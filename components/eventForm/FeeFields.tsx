import { useState } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';

import { PayoutAccountCard } from '@/components/payouts/PayoutAccountCard';
import { FormMoneyField } from '@/components/ui/form/boundFields';
import { SwitchField } from '@/components/ui/form/SwitchField';
import type { EntrySettings } from '@/domain/events/eventSettings';
import { getEntrantNoun } from '@/domain/events/labels';
import { usePayoutCurrency } from '@/hooks/usePayoutCurrency';
import { useUserId } from '@/hooks/useSession';
import { useMyAccount } from '@/slices/accountApi';

export function FeeFields({ ownerId }: { ownerId: string }) {
  const { control } = useFormContext<EntrySettings>();
  const { field } = useController({ control, name: 'feeCents' });
  const teamFormat = useWatch({ control, name: 'teamFormat' });
  const [hasFee, setHasFee] = useState(field.value !== 0);
  const currency = usePayoutCurrency(ownerId);
  const payoutAccountStatus = useMyAccount().data?.payoutAccountStatus;
  // A co-organizer cannot read the owner's account, so only the server checks it for them.
  const needsPayoutAccount = useUserId() === ownerId && payoutAccountStatus !== 'active';

  function toggleFee(isEnabled: boolean) {
    setHasFee(isEnabled);
    field.onChange(isEnabled ? null : 0);
  }

  return (
    <>
      <SwitchField
        label="Charge an entry fee"
        hint={
          needsPayoutAccount
            ? 'Unavailable without a payout account.'
            : 'Players pay by card in the app.'
        }
        value={hasFee}
        onChange={toggleFee}
        isDisabled={needsPayoutAccount && !hasFee}
      />
      {hasFee && (
        <FormMoneyField
          control={control}
          name="feeCents"
          currency={currency}
          label={`Fee per ${getEntrantNoun(teamFormat)}`}
          hint={teamFormat === 'doubles' ? 'Partners can split it.' : null}
        />
      )}
      {needsPayoutAccount && <PayoutAccountCard isSecondary />}
    </>
  );
}
