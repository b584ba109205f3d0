import { randomUUID } from 'node:crypto';

import sumBy from 'lodash/sumBy';

import type {
  MovementOptions,
  ProviderAccount,
  ProviderPayment,
  TransferResult,
} from '@/functions/payments/PaymentProvider';

export interface PaymentRecord extends ProviderPayment {
  clientSecret: string;
  description: string;
}

export interface AccountRecord extends ProviderAccount {
  userId: string;
  email: string;
  /** False once the owner has emptied the account, which makes reversals fail. */
  hasFunds: boolean;
}

export interface TransferRequest extends MovementOptions {
  kind: 'refund' | 'payout' | 'reversal';
  /** The id of the refunded payment, the receiving account, or the reversed payout. */
  targetId: string;
  amountCents: number;
}

interface TransferRecord extends TransferRequest {
  id: string;
  failureMessage: string | null;
}

/** The provider's own record of every movement. It shares no code with the app's ledger. */
export class ProviderRecords {
  payments: PaymentRecord[] = [];
  accounts: AccountRecord[] = [];
  transfers: TransferRecord[] = [];

  addPayment(amountCents: number, options: MovementOptions & { description: string }) {
    const existing = this.payments.find((item) => item.idempotencyKey === options.idempotencyKey);
    if (existing) return assertSameAmount(existing, amountCents);

    const payment: PaymentRecord = {
      ...options,
      amountCents,
      providerPaymentId: `pay_${randomUUID()}`,
      clientSecret: `secret_${randomUUID()}`,
      status: 'open',
    };
    this.payments.push(payment);
    return payment;
  }

  getPayment(providerPaymentId: string): PaymentRecord {
    const payment = this.payments.find((item) => item.providerPaymentId === providerPaymentId);
    if (!payment) throw new Error(`Unknown providerPaymentId ${providerPaymentId}`);
    return payment;
  }

  addAccount(userId: string, email: string): AccountRecord {
    const existing = this.accounts.find((account) => account.userId === userId);
    if (existing) return existing;

    const account: AccountRecord = {
      accountId: `acct_${randomUUID()}`,
      userId,
      email,
      status: 'pending',
      currency: null,
      hasFunds: true,
    };
    this.accounts.push(account);
    return account;
  }

  getAccount(accountId: string): AccountRecord {
    const account = this.accounts.find((item) => item.accountId === accountId);
    if (!account) throw new Error(`Unknown accountId ${accountId}`);
    return account;
  }

  /** Records a transfer once per idempotency key. A rejection is stored and replayed too. */
  addTransfer(request: TransferRequest, isRejectionForced: boolean): TransferResult {
    let transfer = this.transfers.find((item) => item.idempotencyKey === request.idempotencyKey);
    if (!transfer) {
      const failureMessage = isRejectionForced
        ? 'The bank rejected the transfer.'
        : this.findFailureMessage(request);
      transfer = { ...request, id: `${request.kind}_${randomUUID()}`, failureMessage };
      this.transfers.push(transfer);
    }
    const { id, failureMessage } = assertSameAmount(transfer, request.amountCents);
    return failureMessage === null
      ? { status: 'succeeded', providerTransferId: id }
      : { status: 'failed', message: failureMessage };
  }

  /** Sums the completed transfers of one kind: all, or only those for `targetId`. */
  sumTransfers(kind: TransferRequest['kind'], targetId?: string): number {
    const transfers = this.transfers.filter(
      (transfer) =>
        transfer.kind === kind &&
        transfer.failureMessage === null &&
        (targetId === undefined || transfer.targetId === targetId),
    );
    return sumBy(transfers, 'amountCents');
  }

  getTotals() {
    const charges = this.payments.filter(({ status }) => status === 'succeeded');
    const collectedCents = sumBy(charges, 'amountCents');
    const refundedCents = this.sumTransfers('refund');
    const paidOutCents = this.sumTransfers('payout') - this.sumTransfers('reversal');
    const heldCents = collectedCents - refundedCents - paidOutCents;
    return { collectedCents, refundedCents, paidOutCents, heldCents };
  }

  // Like a real processor, it lets the platform's balance go negative. The app must prevent that.
  private findFailureMessage({ kind, targetId, amountCents }: TransferRequest): string | null {
    if (kind === 'payout') {
      const isActive = this.getAccount(targetId).status === 'active';
      return isActive ? null : 'Your payout account needs attention.';
    }
    const totalCents = this.sumTransfers(kind, targetId) + amountCents;
    if (kind === 'refund') {
      const payment = this.getPayment(targetId);
      const isCovered = payment.status === 'succeeded' && totalCents <= payment.amountCents;
      return isCovered ? null : 'The refund is more than was charged.';
    }
    const payout = this.transfers.find(({ id }) => id === targetId);
    if (!payout || totalCents > payout.amountCents) return 'The amount is more than was paid out.';
    return this.getAccount(payout.targetId).hasFunds ? null : 'The account has no funds.';
  }
}

function assertSameAmount<Item extends MovementOptions & { amountCents: number }>(
  item: Item,
  amountCents: number,
): Item {
  if (item.amountCents === amountCents) return item;
  throw new Error(`idempotencyKey ${item.idempotencyKey} was reused with amount ${amountCents}`);
}
