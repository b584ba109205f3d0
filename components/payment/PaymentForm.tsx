import { router } from 'expo-router';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ScreenBody } from '@/components/ui/screen/ScreenBody';
import { getTeamPickerPath, RECEIPTS_PATH } from '@/domain/core/routes';
import type { SportEvent } from '@/domain/events/event';
import { formatExactMoney } from '@/domain/format/money';
import type { Balance } from '@/domain/payments/balance';
import { findPendingPayment, isHoldExpired } from '@/domain/payments/checkout';
import { isCollected } from '@/domain/payments/payment';
import {
  getPaymentOptions,
  getShares,
  isOwnSharePaid,
  type PaymentOption,
} from '@/domain/payments/shares';
import type { Registration } from '@/domain/roster/registration';
import type { Team } from '@/domain/roster/team';
import { useCheckout } from '@/hooks/useCheckout';
import { useNow } from '@/hooks/useNow';
import { useIsOnline } from '@/hooks/useSession';
import { goBack } from '@/lib/navigation';
import { describeCheckout } from '@/utils/describeCheckout';

import { FeeHero } from './FeeHero';
import { HostedPageModal } from './HostedPageModal';
import { PaymentOptionField } from './PaymentOptionField';
import { PaymentTerms } from './PaymentTerms';
import { ShareList } from './ShareList';

interface PaymentFormProps {
  registration: Registration;
  team: Team;
  balance: Balance;
  event: SportEvent;
}

export function PaymentForm({ registration, team, balance, event }: PaymentFormProps) {
  const { userId } = registration;
  const now = useNow();
  const isOnline = useIsOnline();
  const checkout = useCheckout(registration.id, balance);
  const [preferredKind, setPreferredKind] = useState<PaymentOption['kind']>('share');

  const partners = team.members.filter(({ id }) => id !== userId);
  const options = getPaymentOptions(balance, userId, now);
  const option = options.find(({ kind }) => kind === preferredKind) ?? options[0];
  const isProcessing = findPendingPayment(balance, userId)?.isProcessing ?? false;
  const hasReceipt = balance.payments.filter(isCollected).some(({ payerId }) => payerId === userId);

  const shares = getShares(balance, userId, now);
  const hasPaidShare = isOwnSharePaid(balance, userId, now);
  const { errorMessage } = checkout;
  const needsPartner = team.partnerDueAt !== null;
  const notice = describeCheckout(balance, { userId, now, isOnline, needsPartner, errorMessage });
  const amount = formatExactMoney(option?.amountCents ?? 0, balance.currency);

  const footer = (
    <>
      {option && !isProcessing && (
        <Button
          icon="lock-outline"
          label={hasPaidShare ? `Pay the rest: ${amount}` : `Pay ${amount}`}
          variant={hasPaidShare ? 'outline' : 'primary'}
          isLoading={checkout.isBusy}
          isDisabled={!isOnline || isHoldExpired(balance, now)}
          onPress={() => checkout.openCheckout(option.amountCents)}
        />
      )}
      {(hasPaidShare || isProcessing || !option) && <ExitActions hasReceipt={hasReceipt} />}
    </>
  );

  return (
    <ScreenBody footer={footer}>
      <FeeHero balance={balance} team={team} timeZone={event.timeZone} now={now} />
      {needsPartner && <PartnerNeededNotice team={team} />}
      {notice && <Notice {...notice} />}
      {options.length > 1 && !isProcessing && (
        <PaymentOptionField
          balance={balance}
          partners={partners}
          options={options}
          value={preferredKind}
          onChange={setPreferredKind}
        />
      )}
      {partners.length > 0 && (
        <ShareList team={team} balance={balance} shares={shares} selectedOption={option} />
      )}
      <PaymentTerms event={event} balance={balance} now={now} />
      <HostedPageModal
        page={checkout.page}
        title="Secure checkout"
        subtitle="Dinkwell never sees your card"
        onClose={checkout.closeCheckout}
      />
    </ScreenBody>
  );
}

function PartnerNeededNotice({ team }: { team: Team }) {
  const path = getTeamPickerPath(team.eventId, team.competitionId);
  return (
    <Notice
      tone="warning"
      title="You need a new partner"
      message="Paying alone doesn’t keep the spot. A new partner can pay what is still owed."
      action={{ label: 'Find a partner', onPress: () => router.dismissTo(path) }}
    />
  );
}

function ExitActions({ hasReceipt }: { hasReceipt: boolean }) {
  return (
    <ButtonRow>
      {hasReceipt && (
        <Button
          label="View receipt"
          variant="outline"
          isFlexible
          onPress={() => router.push(RECEIPTS_PATH)}
        />
      )}
      <Button label="Done" isFlexible onPress={goBack} />
    </ButtonRow>
  );
}
