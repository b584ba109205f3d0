import { expect, test } from 'vitest';

import { HOUR_MS, MINUTE_MS } from '@/domain/core/durations';
import { tournamentCollection } from '@/domain/events/event';
import { isSettled, matchCollection, UNPLAYED_FIELDS } from '@/domain/matches/match';
import { resultCommands } from '@/domain/results/commands';
import { getPlayState } from '@/domain/tournaments/courtBoard';
import { listMedalists } from '@/domain/tournaments/podium';
import { listClashMessages } from '@/test/fixtures/bracketDocuments';
import { submitScore } from '@/test/fixtures/matches';
import { createSaturday } from '@/test/fixtures/saturday';
import { advanceDivision, buildWin, drawPools } from '@/test/fixtures/tournaments';
import { createTestServer } from '@/test/support/testServer';

import { listRecipientIds } from './tournamentSetup';

const DAY_LENGTH_MS = 9 * HOUR_MS;
const TIMEOUT_MS = 180_000;

test(
  '120 players in 6 divisions on 12 courts reach six champions in one day',
  { timeout: TIMEOUT_MS },
  async () => {
    const server = createTestServer();
    const saturday = await createSaturday(server);
    const {
      event,
      divisions,
      organizer,
      competition: { startsAt },
    } = saturday;
    await drawPools(server, saturday);

    for (let now = startsAt; now < startsAt + DAY_LENGTH_MS; now += event.slotMinutes * MINUTE_MS) {
      server.setNow(now);
      const scheduledMatches = await server.list(matchCollection, { status: 'scheduled' });
      const { currentMatches, waitingMatches } = getPlayState(scheduledMatches, now);
      const submittedMatches = await Promise.all(
        currentMatches.map((match, index) =>
          submitScore(server, match, buildWin(match, index % 3 === 0 ? 'B' : 'A', index % 10)),
        ),
      );
      const submissions = submittedMatches.flatMap((match) =>
        match.submissions.map(({ id }) => ({ matchId: match.id, submissionId: id })),
      );
      await server.run(organizer.id, resultCommands.confirmSubmittedResults, {
        eventId: event.id,
        submissions,
      });

      for (const competition of divisions) {
        const hasPoolMatch = (matches: typeof currentMatches) =>
          matches.some(
            ({ divisionId, stage }) => divisionId === competition.id && stage === 'pool',
          );
        if (hasPoolMatch(currentMatches) && !hasPoolMatch(waitingMatches)) {
          await advanceDivision(server, { event, competition });
        }
      }
    }

    const matches = await server.list(matchCollection);
    const champions = divisions
      .flatMap(({ id }) => listMedalists(matches.filter(({ divisionId }) => divisionId === id)))
      .filter(({ rank }) => rank === 1);
    const championIds = champions.flatMap(({ lineup }) => lineup.players.map(({ id }) => id));
    expect(matches.filter(isSettled)).toHaveLength(6 * 18 + 6 * 5 + 3);
    expect(listClashMessages(matches.map((match) => ({ ...match, ...UNPLAYED_FIELDS })))).toEqual(
      [],
    );
    expect(champions).toHaveLength(6);
    expect(listRecipientIds(server, 'Gold medal')).toEqual(championIds.sort());
    expect(await server.get(tournamentCollection.getKey(event.id))).toMatchObject({
      status: 'finished',
    });
  },
);
