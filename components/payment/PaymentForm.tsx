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
import {
  getPaymentOptions,
  getShares,
  isSharePaid,
  type PaymentOption,
} from '@/domain/payments/shares';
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

  const shares = getShares(balance, userId, now);
  const isOwnSharePaid = shares.some((share) => share.playerId === userId && isSharePaid(share));
  const amount = formatExactMoney(option?.amountCents ?? 0, balance.currency);

  const footer = (
    <>
      {option && !isProcessing && (
        <Button
          icon="lock-outline"
          label={isOwnSharePaid ? `Pay the rest: ${amount}` : `Pay ${amount}`}
          variant={isOwnSharePaid ? 'outline' : 'primary'}
          isLoading={checkout.isBusy}
          isDisabled={!isOnline}
          onPress={() => checkout.openCheckout(option.amountCents)}
        />
      )}
      {(isOwnSharePaid || isProcessing || !option) && <ExitActions hasReceipt={hasReceipt} />}
    </>
  );

  return (
    <ScreenBody footer={footer}>
      <FeeHero balance={balance} team={team} timeZone={timeZone} now={now} />
      <CheckoutNotice
        balance={balance}
        errorMessage={checkout.errorMessage}
        canPay={option !== undefined}
        isOwnSharePaid={isOwnSharePaid}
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
      {partners.length > 0 && <ShareList team={team} shares={shares} selectedOption={option} />}
      <IconRow icon="cash-refund" text={describeRefundTerms(balance, timeZone, now)} />
      {balance.isOwing && (
        <IconRow
          icon="timer-sand"
          text={
            partners.length > 0
              ? 'We’ll remind whoever owes. If time runs out, the spot is released and any share paid by card is refunded.'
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

function ExitActions({ hasReceipt }: { hasReceipt: boolean }) {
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
