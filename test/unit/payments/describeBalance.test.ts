import { expect, test } from 'vitest';

import { applyCompetitionStatus, createBalance } from '@/domain/payments/teamBalance';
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
