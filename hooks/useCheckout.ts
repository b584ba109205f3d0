import { useState } from 'react';

import { findPayment, type Balance } from '@/domain/payments/balance';
import { paymentCommands } from '@/domain/payments/commands';
import type { HostedPage } from '@/domain/payments/hostedPage';

import { useCommand } from './useCommand';

const EXPIRED_MESSAGE = 'That checkout expired, and you weren’t charged. Please try again.';

/** Drives the hosted checkout. Only the balance, which the server writes, reports its outcome. */
export function useCheckout(registrationId: string, balance: Balance) {
  const createPayment = useCommand(paymentCommands.createPayment);
  const cancelPayment = useCommand(paymentCommands.cancelPayment);
  const [checkout, setCheckout] = useState<{ paymentId: string; page: HostedPage } | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  // The command's response can arrive before the snapshot that contains its payment.
  const payment = checkout && findPayment(balance, checkout.paymentId);
  const isAwaitingCard = !payment || (payment.status === 'pending' && !payment.isProcessing);

  async function openCheckout(shareCents: number) {
    setCheckout(null);
    setErrorMessage(null);
    const outcome = await createPayment.run({ registrationId, shareCents }, ({ message }) =>
      setErrorMessage(message),
    );
    if (outcome.ok) setCheckout(outcome.output);
  }

  async function closeCheckout() {
    setCheckout(null);
    if (checkout) await cancelPayment.run({ paymentId: checkout.paymentId });
  }

  return {
    page: checkout && isAwaitingCard && balance.isOwing ? checkout.page : null,
    isBusy: createPayment.isRunning || cancelPayment.isRunning,
    errorMessage: payment?.failureReason === 'cancelled' ? EXPIRED_MESSAGE : errorMessage,
    openCheckout,
    closeCheckout,
  };
}
