import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { FormMoneyField } from '@/components/ui/form/boundFields';
import { IconRow } from '@/components/ui/IconRow';
import { Sheet } from '@/components/ui/overlay/Sheet';
import { formatExactMoney } from '@/domain/format/money';
import { getAvailableCents, type Balance } from '@/domain/payments/balance';
import { paymentCommands } from '@/domain/payments/commands';
import { getRetainedCents, type Payment } from '@/domain/payments/payment';
import { useCommand } from '@/hooks/useCommand';
import { routeFailureToForm } from '@/lib/routeFailureToForm';
import { showSuccessToast } from '@/lib/toast';

interface RefundFormProps {
  balance: Balance;
  payment: Payment;
  onClose(): void;
}

interface RefundSheetProps extends Omit<RefundFormProps, 'payment'> {
  /** Null closes the sheet. */
  payment: Payment | null;
  getPlayerName(playerId: string): string;
}

export function RefundSheet({ payment, getPlayerName, ...formProps }: RefundSheetProps) {
  return (
    <Sheet
      isOpen={payment !== null}
      title={payment ? `Refund ${getPlayerName(payment.payerId)}` : ''}
      subtitle="It goes back to their card, and can’t be undone."
      onClose={formProps.onClose}
    >
      {payment && <RefundForm {...formProps} payment={payment} />}
    </Sheet>
  );
}

function RefundForm({ balance, payment, onClose }: RefundFormProps) {
  const { run, isRunning } = useCommand(paymentCommands.refundPayment);
  const refundableCents = getRetainedCents(payment);
  const form = useForm({
    resolver: zodResolver(paymentCommands.refundPayment.input),
    defaultValues: { teamId: balance.id, paymentId: payment.id, amountCents: refundableCents },
  });
  const amountCents = useWatch({ control: form.control, name: 'amountCents' });

  const submitRefund = form.handleSubmit(async (input) => {
    if (!(await run(input, routeFailureToForm(form))).ok) return;
    showSuccessToast('Refund started.');
    onClose();
  });

  return (
    <>
      <FormMoneyField
        control={form.control}
        name="amountCents"
        label="Amount to refund"
        currency={payment.currency}
        hint={`Up to ${formatExactMoney(refundableCents, payment.currency)}`}
      />
      {balance.closedAt === null && (
        <IconRow
          icon="account-check-outline"
          text={
            balance.isOwing
              ? 'They will owe this amount again.'
              : 'They keep their spot and owe nothing more.'
          }
        />
      )}
      {Math.min(amountCents, refundableCents) > getAvailableCents(balance) && (
        <IconRow
          icon="bank-transfer-out"
          color="warning"
          text="This was already paid out, so it is taken back from the payout account first."
        />
      )}
      <Button
        label={
          amountCents > 0 ? `Refund ${formatExactMoney(amountCents, payment.currency)}` : 'Refund'
        }
        variant="danger"
        isLoading={isRunning}
        onPress={submitRefund}
      />
    </>
  );
}
