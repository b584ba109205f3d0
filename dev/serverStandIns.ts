import type { ServerContext } from '@/functions/core/serverContext';

import { createHttpPaymentProvider } from './payments/httpPaymentProvider';
import { createHttpPushSender } from './push/httpPushSender';
import { getServiceUrl, type StackAddress } from './stackAddress';

export type ServerAdapters = Pick<ServerContext, 'paymentProvider' | 'pushSender'>;

/** Creates the adapters that call the stand-in servers of `stack`. */
export function createStandInAdapters(stack: StackAddress): ServerAdapters {
  return {
    paymentProvider: createHttpPaymentProvider(getServiceUrl(stack, 'payments')),
    pushSender: createHttpPushSender(getServiceUrl(stack, 'push')),
  };
}
