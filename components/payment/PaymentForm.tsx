import { router } from 'expo-router';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Flex';
import { IconRow } from '@/components/ui/IconRow';
import { ScreenBody } from '@/components/ui/screen/ScreenBody';
import { RECEIPTS_PATH } from '@/domain/core/routes';
import { formatExactMoney } from '@/domain/format/money';
import type { Balance } from '@/domain/payments/balance';
import { findPendingPayment } from '@/domain/payments/checkout';
import { isCollected } from '@/domain/payments/payment';
import { getPaymentOptions, getShares, type PaymentOption } from '@/domain/payments/shares';
import type { Registration } from '@/domain/roster/registration';
import type { Team } from '@/domain/roster/team';
import { useCheckout } from '@/hooks/useCheckout';
import { useNow } from '@/hooks/useNow';
import { useIsOnline } from '@/hooks/useSession';
import { goBack } from '@/lib/navigation';
import { describeRefundTerms } from '@/utils/describeBalance';

import { CheckoutNotice } from './CheckoutNotice';
import { FeeHero } from './FeeHero';
import { HostedPageModal } from './HostedPageModal';
import { PaymentOptionField } from './PaymentOptionField';
import { ShareList } from './ShareList';

interface PaymentFormProps {
  registration: Registration;
  team: Team;
  balance: Balance;
  timeZone: string;
}

export function PaymentForm({ registration, team, balance, timeZone }: PaymentFormProps) {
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

  const isForOthers = option?.coverage.every(({ playerId }) => playerId !== userId);
  const payButton = option && (
    <Button
      icon="lock-outline"
      label={`${isForOthers ? 'Pay the rest:' : 'Pay'} ${formatExactMoney(option.amountCents, balance.currency)}`}
      variant={isForOthers ? 'outline' : 'primary'}
      isLoading={checkout.isBusy}
      isDisabled={!isOnline || isProcessing}
      onPress={() => checkout.openCheckout(option.amountCents)}
    />
  );

  return (
    <ScreenBody footer={balance.isOwing ? payButton : <PaidActions hasReceipt={hasReceipt} />}>
      <FeeHero balance={balance} team={team} timeZone={timeZone} now={now} />
      <CheckoutNotice
        balance={balance}
        errorMessage={checkout.errorMessage}
        canPay={option !== undefined}
      />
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
        <ShareList team={team} shares={getShares(balance, userId, now)} selectedOption={option} />
      )}
      <IconRow icon="cash-refund" text={describeRefundTerms(balance, timeZone, now)} />
      {balance.isOwing && (
        <IconRow
          icon="timer-sand"
          text={
            partners.length > 0
              ? 'If the fee isn’t paid in time, the spot is released and any paid share comes back by itself.'
              : 'If the fee isn’t paid in time, your spot is released.'
          }
        />
      )}
      <HostedPageModal
        page={checkout.page}
        title="Secure checkout"
        subtitle="Dinkwell never sees your card"
        onClose={checkout.closeCheckout}
      />
    </ScreenBody>
  );
}

function PaidActions({ hasReceipt }: { hasReceipt: boolean }) {
  return (
    <Row>
      {hasReceipt && (
        <Button
          label="View receipt"
          variant="outline"
          isFlexible
          onPress={() => router.push(RECEIPTS_PATH)}
        />
      )}
      <Button label="Done" isFlexible onPress={goBack} />
    </Row>
  );
}
