import { listTransfers, type Balance } from '@/domain/payments/balance';
import { isTransferDue } from '@/domain/payments/transfers';
import type { UnitOfWork } from '@/functions/core/UnitOfWork';

import { sendTransfers } from './sendTransfers';
import { stageBalance } from './stageBalance';

/** Stages a balance, and sends its due refunds after the commit. The sweep covers a crash. */
export async function saveBalance(unit: UnitOfWork, changedBalance: Balance): Promise<Balance> {
  const balance = await stageBalance(unit, changedBalance);
  if (listTransfers(balance).some((transfer) => isTransferDue(transfer, unit.now))) {
    unit.afterCommit(() => sendTransfers(unit.server, balance.id));
  }
  return balance;
}
