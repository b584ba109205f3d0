import { startPaymentStandIn } from '@/dev/payments/paymentServer';
import { startPushStandIn } from '@/dev/push/startPushStandIn';
import type { StackAddress } from '@/dev/stackAddress';
import { startWatchStandIn } from '@/dev/watch/watchServer';

import type { StopFunction } from './emulators';

/** `dataDirectory` is where state survives a restart. It is null in tests. */
type StandInStarter = (stack: StackAddress, dataDirectory: string | null) => Promise<StopFunction>;

const STAND_IN_STARTERS: StandInStarter[] = [
  startPaymentStandIn,
  startPushStandIn,
  startWatchStandIn,
];

export const startStandInServers: StandInStarter = async (stack, dataDirectory) => {
  const stopFunctions = await Promise.all(
    STAND_IN_STARTERS.map((startServer) => startServer(stack, dataDirectory)),
  );
  return async () => {
    await Promise.all(stopFunctions.map((stop) => stop()));
  };
};
