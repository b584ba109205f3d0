import * as logger from 'firebase-functions/logger';

import { CommandError } from '@/domain/core/CommandError';
import type { ServerContext } from '@/functions/core/serverContext';

import type { PaymentProvider } from './PaymentProvider';

export function getProviderOrRefuse({ paymentProvider }: ServerContext): PaymentProvider {
  if (paymentProvider) return paymentProvider;
  const message = 'Entry fees aren’t available, because card payments aren’t set up for this app.';
  throw new CommandError('failed-precondition', message);
}

/** Calls the provider for background work. Logs an error and resolves to null, for a later retry. */
export async function tryProviderCall<Result>(
  server: ServerContext,
  call: (provider: PaymentProvider) => Promise<Result>,
): Promise<Result | null> {
  const provider = getProviderOrRefuse(server);
  try {
    return await call(provider);
  } catch (error) {
    logger.warn('Payment provider call failed', error);
    return null;
  }
}

/** Calls the provider for a command, and converts an error into a refusal. */
export async function callProviderOrRefuse<Result>(
  server: ServerContext,
  call: (provider: PaymentProvider) => Promise<Result>,
): Promise<Result> {
  const result = await tryProviderCall(server, call);
  if (result !== null) return result;
  const message = 'We can’t reach the payment service right now. Please try again.';
  throw new CommandError('unavailable', message);
}
