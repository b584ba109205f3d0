import { Fragment, useState } from 'react';

import { RefundRow } from '@/components/payment/RefundRow';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { formatDate } from '@/domain/format/instant';
import { formatExactMoney } from '@/domain/format/money';
import { formatList, joinDetails } from '@/domain/format/text';
import type { Balance, Credit } from '@/domain/payments/balance';
import { paymentCommands } from '@/domain/payments/commands';
import { getRetainedCents, isCollected, type Payment } from '@/domain/payments/payment';
import { useCommand } from '@/hooks/useCommand';
import { useConfirm } from '@/hooks/useConfirm';

import { CREDIT_ICONS, type BalanceSectionProps } from './balanceSection';
import { RefundSheet } from './RefundSheet';

interface BalanceHistoryProps extends BalanceSectionProps {
  canUndoCredits: boolean;
}

/** A team's card payments, refunds, cash and waivers, with the organizer's action for each. */
export function BalanceHistory(props: BalanceHistoryProps) {
  const { balance, timeZone, getPlayerName } = props;
  const { currency, returnedCredits = [] } = balance;
  const [paymentToRefund, setPaymentToRefund] = useState<Payment | null>(null);
  const payments = balance.payments.filter(isCollected);
  const credits = balance.credits.filter(({ kind }) => kind !== 'discount');
  if (payments.length + credits.length + returnedCredits.length === 0) return null;

  return (
    <Card accessibilityLabel="Payment history">
      {payments.map((payment) => (
        <Fragment key={payment.id}>
          <ListRow
            icon="credit-card-outline"
            title={`${formatExactMoney(payment.amountCents, currency)} by card`}
            subtitle={joinDetails(
              getPlayerName(payment.payerId),
              formatDate(payment.paidAt, timeZone),
            )}
            action={
              getRetainedCents(payment) > 0 && (
                <Button
                  label="Refund"
                  accessibilityLabel={`Refund ${getPlayerName(payment.payerId)}`}
                  variant="outline"
                  size="small"
                  onPress={() => setPaymentToRefund(payment)}
                />
              )
            }
          />
          {payment.refunds.map((refund) => (
            <RefundRow key={refund.id} refund={refund} currency={currency} timeZone={timeZone} />
          ))}
        </Fragment>
      ))}
      {credits.map((credit) => (
        <CreditRow {...props} key={credit.id} credit={credit} />
      ))}
      {returnedCredits.map((credit) => (
        <ListRow
          key={credit.id}
          icon="cash-refund"
          title={`${formatExactMoney(credit.amountCents, currency)} cash returned`}
          subtitle={joinDetails(
            formatPlayerNames(credit, getPlayerName),
            formatDate(credit.returnedAt, timeZone),
          )}
        />
      ))}
      <RefundSheet
        balance={balance}
        payment={paymentToRefund}
        getPlayerName={getPlayerName}
        onClose={() => setPaymentToRefund(null)}
      />
    </Card>
  );
}

function CreditRow(props: BalanceHistoryProps & { credit: Credit }) {
  const { credit, balance, timeZone, getPlayerName, canUndoCredits } = props;
  const { run, isRunning } = useCommand(paymentCommands.undoCredit);
  const confirm = useConfirm();
  const { title, actionLabel, confirmation } = describeCredit(credit, balance);
  const playerNames = formatPlayerNames(credit, getPlayerName);

  async function undoCredit() {
    const isConfirmed = await confirm(confirmation);
    if (isConfirmed) await run({ teamId: balance.id, creditId: credit.id });
  }

  return (
    <ListRow
      icon={credit.kind === 'cash' ? CREDIT_ICONS.cash : CREDIT_ICONS.waiver}
      title={title}
      subtitle={joinDetails(playerNames, formatDate(credit.createdAt, timeZone))}
      action={
        (canUndoCredits || credit.isReturnable) && (
          <Button
            label={actionLabel}
            accessibilityLabel={`${actionLabel} ${title}`}
            variant="outline"
            size="small"
            isLoading={isRunning}
            onPress={undoCredit}
          />
        )
      }
    />
  );
}

function formatPlayerNames({ coverage }: Credit, getPlayerName: (playerId: string) => string) {
  return formatList(coverage.map(({ playerId }) => getPlayerName(playerId)));
}

function describeCredit({ kind, amountCents, isReturnable }: Credit, balance: Balance) {
  const amount = formatExactMoney(amountCents, balance.currency);
  if (isReturnable) {
    const confirmation = {
      title: `Have you handed back ${amount}?`,
      message: 'Your records will show it as returned today.',
      confirmLabel: 'I have',
    };
    return { title: `${amount} cash to return`, actionLabel: 'Returned', confirmation };
  }
  const title = `${amount} ${kind === 'cash' ? 'in cash' : 'waived'}`;
  const confirmation = {
    title: `Undo ${title}?`,
    message:
      balance.closedAt === null
        ? `They will owe ${amount} again, and lose their spot if they don’t pay it in time.`
        : 'This only removes the record. Hand back any cash yourself.',
    confirmLabel: 'Undo it',
    isDestructive: true,
  };
  return { title, actionLabel: 'Undo', confirmation };
}
