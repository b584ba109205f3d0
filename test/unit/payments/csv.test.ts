import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';

import { createCsv } from '@/domain/format/csv';
import { addCredit, returnCredit } from '@/domain/payments/adjustments';
import { createPaymentsCsv } from '@/domain/payments/paymentsCsv';
import { buildBalance, collectShare, NOW, payOutBalance } from '@/test/fixtures/balanceDocuments';

function roundTripCell(cell) {
  return Papa.parse(createCsv(['Cell'], [[cell]]), { delimiter: ',' }).data[1][0];
}

function listPaymentRows(balance) {
  const csv = createPaymentsCsv(
    [{ balance, teamName: 'Lob City', competitionName: 'Spring' }],
    (id) => id,
    'America/Chicago',
  );
  return Papa.parse(csv, { header: true }).data;
}

describe('createCsv', () => {
  test.each(['=1+1', '+1', '-1+1', '@SUM(A1)', '\tx', ' =1+1', '=1+1\nx', '-1\n=2'])(
    'escapes the formula %j',
    (cell) => {
      expect(roundTripCell(cell)).toBe(`'${cell}`);
    },
  );

  test.each(['-12.50', 'Reyes, "Dana"', 'Zoë 李'])('keeps the value %j', (cell) => {
    expect(roundTripCell(cell)).toBe(cell);
  });

  test('starts with a byte order mark', () => {
    expect(createCsv(['Name'], [])).toBe('\uFEFFName');
  });
});

test('the payments CSV keeps cash apart from signed card amounts', () => {
  const cash = { id: 'credit-1', amountCents: 2000, recordedBy: 'organizer', createdAt: NOW };
  const balance = payOutBalance(
    addCredit(collectShare(buildBalance(4001), 'ann'), 'cash', 'bob', cash),
  );

  expect(listPaymentRows(balance)).toMatchObject([
    { Type: 'Card payment', Team: 'Lob City', Player: 'ann', Card: '20.01', Cash: '' },
    { Type: 'Payout', Player: '', Card: '-20.01' },
    { Type: 'Cash payment', Player: 'bob', Card: '', Cash: '20.00' },
  ]);
});

test('the payments CSV lists returned cash as a payment and a return', () => {
  const cash = { id: 'credit-1', amountCents: 2000, recordedBy: 'organizer', createdAt: NOW };
  const paidBalance = addCredit(buildBalance(), 'cash', 'bob', cash);
  const balance = returnCredit(paidBalance, paidBalance.credits[0], NOW + 1);

  expect(listPaymentRows(balance)).toMatchObject([
    { Type: 'Cash payment', Player: 'bob', Cash: '20.00' },
    { Type: 'Cash returned', Player: 'bob', Cash: '-20.00' },
  ]);
});
