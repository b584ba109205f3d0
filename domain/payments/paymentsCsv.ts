import sortBy from 'lodash/sortBy';
import { DateTime } from 'luxon';

import { createCsv } from '@/domain/format/csv';

import type { Balance, Credit } from './balance';
import { getSignedCents, listLedgerEntries } from './ledger';

const HEADER = [
  'Date',
  'Type',
  'Season or division',
  'Team',
  'Player',
  'Card',
  'Cash',
  'Waived',
  'Currency',
  'Reference',
];

const TYPE_LABELS = {
  payment: 'Card payment',
  refund: 'Refund',
  payout: 'Payout',
  reversal: 'Payout taken back',
  cash: 'Cash payment',
  cashReturn: 'Cash returned',
  waiver: 'Fee waived',
};

interface NamedBalance {
  balance: Balance;
  teamName: string;
  competitionName: string;
}

/** One row per ledger entry, cash movement and waiver. The Card column sums to the held amount. */
export function createPaymentsCsv(
  namedBalances: NamedBalance[],
  getPlayerName: (playerId: string) => string,
  timeZone: string,
): string {
  const movements = namedBalances.flatMap(({ balance, ...names }) =>
    listMovements(balance).map((movement) => ({
      ...movement,
      ...names,
      currency: balance.currency,
    })),
  );
  const rows = sortBy(movements, 'createdAt').map((movement) => [
    DateTime.fromMillis(movement.createdAt, { zone: timeZone }).toFormat('yyyy-MM-dd HH:mm'),
    TYPE_LABELS[movement.kind],
    movement.competitionName,
    movement.teamName,
    movement.playerIds.map(getPlayerName).join(', '),
    ...['card', 'cash', 'waiver'].map((column) =>
      column === movement.column ? (movement.amountCents / 100).toFixed(2) : null,
    ),
    movement.currency,
    movement.id,
  ]);
  return createCsv(HEADER, rows);
}

function listMovements(balance: Balance) {
  const cardMovements = listLedgerEntries(balance).map((entry) => ({
    ...entry,
    column: 'card',
    amountCents: getSignedCents(entry),
    playerIds: entry.payerId === null ? [] : [entry.payerId],
  }));
  const { credits, returnedCredits = [] } = balance;
  const creditMovements = [...credits, ...returnedCredits].flatMap(({ kind, ...credit }) =>
    kind === 'discount'
      ? []
      : [{ ...credit, kind, column: kind, playerIds: listPlayerIds(credit) }],
  );
  const cashReturns = returnedCredits.map((credit) => ({
    id: credit.id,
    kind: 'cashReturn' as const,
    column: 'cash',
    amountCents: -credit.amountCents,
    createdAt: credit.returnedAt,
    playerIds: listPlayerIds(credit),
  }));
  return [...cardMovements, ...creditMovements, ...cashReturns];
}

function listPlayerIds({ coverage }: Pick<Credit, 'coverage'>): string[] {
  return coverage.map(({ playerId }) => playerId);
}
