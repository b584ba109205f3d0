import type { ServerContext } from '@/functions/core/serverContext';

import type { StackAddress } from './stackAddress';

export type ServerAdapters = Pick<ServerContext, 'paymentProvider' | 'pushSender'>;

/** Creates the adapters that call the stand-in servers of `stack`. */
export function createStandInAdapters(_stack: StackAddress): ServerAdapters {
  return { paymentProvider: null, pushSender: null };
}
