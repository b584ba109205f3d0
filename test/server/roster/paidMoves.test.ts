import { describe, expect, it } from 'vitest';

import { getOwedCents } from '@/domain/payments/balance';
import { rosterCommands } from '@/domain/roster/commands';
import { createTournament } from '@/test/fixtures/events';
import { createPaidOrganizer, loadTeamBalance, payShare } from '@/test/fixtures/payments';
import { enterTeam, loadTeamOfPlayer } from '@/test/fixtures/roster';
import { createTestServer } from '@/test/support/testServer';

describe('moving a team out of a $40 division', () => {
  it.each([
    { paidPart: 'rest', feeCents: 4000, status: 'confirmed', owedCents: 0 },
    { paidPart: 'rest', feeCents: 6000, status: 'awaiting_payment', owedCents: 2000 },
    { paidPart: 'rest', feeCents: 0, status: 'confirmed', owedCents: 0 },
    { paidPart: 'share', feeCents: 2000, status: 'confirmed', owedCents: 0 },
    { paidPart: 'share', feeCents: 3000, status: 'awaiting_payment', owedCents: 1000 },
  ] as const)(
    'after a $paidPart payment, to a fee of $feeCents, leaves it $status',
    async ({ paidPart, feeCents, status, owedCents }) => {
      const server = createTestServer();
      const [organizer, payer, partner] = await Promise.all([
        createPaidOrganizer(server),
        server.createUser(),
        server.createUser(),
      ]);
      const { competition, divisions } = await createTournament(server, organizer.id, {
        divisions: [
          { teamFormat: 'doubles', feeCents: 4000 },
          { teamFormat: 'doubles', feeCents },
        ],
      });
      const targetCompetitionId = divisions[1]?.id ?? '';
      const team = await enterTeam(server, competition.id, [payer, partner]);
      await payShare(server, team, payer.id, paidPart);

      const input = { competitionId: competition.id, teamId: team.id, targetCompetitionId };
      await server.run(organizer.id, rosterCommands.moveTeam, input);

      expect((await loadTeamOfPlayer(server, targetCompetitionId, payer.id)).status).toBe(status);
      expect(getOwedCents(await loadTeamBalance(server, team))).toBe(owedCents);
    },
  );
});
