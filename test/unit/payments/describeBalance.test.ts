import { expect, test } from 'vitest';

import { addCredit } from '@/domain/payments/adjustments';
import { applyCompetitionStatus, createBalance } from '@/domain/payments/teamBalance';
import { buildBalance, NOW } from '@/test/fixtures/balanceDocuments';
import { EVENT_CREATED_AT } from '@/test/fixtures/eventDocuments';
import { buildPlayer, buildTeam } from '@/test/fixtures/rosterDocuments';
import { describeBalance, getBalanceBadge } from '@/utils/describeBalance';

test('an entry of a cancelled event is not described as having left', () => {
  const team = buildTeam('team', [buildPlayer('dana')], { feeCents: 4000 });
  const balance = applyCompetitionStatus(createBalance(team), 'cancelled', EVENT_CREATED_AT);
  expect(getBalanceBadge(balance).label).toBe('Closed');
  expect(describeBalance(balance, 'America/Chicago', EVENT_CREATED_AT)).toBe(
    '$0 paid · closed Mar 1',
  );
});

test('an entry whose cash must be handed back is marked', () => {
  const credit = { id: 'credit-1', amountCents: 4000, recordedBy: 'organizer', createdAt: NOW };
  const cashBalance = addCredit(buildBalance(), 'cash', null, credit);
  const balance = applyCompetitionStatus(cashBalance, 'cancelled', NOW);
  expect(getBalanceBadge(balance).label).toBe('Return cash');
});
