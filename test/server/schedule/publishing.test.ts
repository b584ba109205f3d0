import { describe, expect, test } from 'vitest';

import { seasonCollection } from '@/domain/events/competition';
import { leagueCollection } from '@/domain/events/event';
import { scheduleCommands } from '@/domain/schedule/commands';
import { getSlotInput } from '@/domain/schedule/matchTimes';
import { playMatch, reloadMatch, submitScore } from '@/test/fixtures/matches';
import {
  createFilledLeague,
  createScheduledLeague,
  generateAndPublish,
  generateDraft,
  listMatches,
  publishDraft,
} from '@/test/fixtures/schedule';
import { writeSequence } from '@/test/fixtures/scoring';
import { loadStandings } from '@/test/fixtures/standings';
import { createTestServer } from '@/test/support/testServer';

import { collectRecipientIds, loadStoredSchedule } from './scheduleSetup';

const server = createTestServer();

const ONE_MATCH_A_WEEK = { courtCount: 1, endTime: '18:30', endDate: '2027-03-23' };

describe('a draft', () => {
  test('notifies nobody', async () => {
    const league = await createFilledLeague(server, 3);
    expect(await collectRecipientIds(server, () => generateDraft(server, league))).toEqual([]);
  });

  test('is replaced, not doubled, by simultaneous generations', async () => {
    const league = await createFilledLeague(server, 3);
    await Promise.all([generateDraft(server, league), generateDraft(server, league)]);
    expect(await listMatches(server, league, {})).toHaveLength(3);
  });

  test('survives a generation that does not fit', async () => {
    const league = await createFilledLeague(server, 3, ONE_MATCH_A_WEEK);
    const drafts = await generateDraft(server, league);
    await expect(generateDraft(server, league, { length: 'twice' })).rejects.toThrow(
      '"overflowCount":3',
    );
    expect(await listMatches(server, league, {})).toEqual(drafts);
  });

  test('that needs more courts gives them to the league', async () => {
    const league = await createFilledLeague(server, 4, ONE_MATCH_A_WEEK);
    await generateDraft(server, league, { courtCount: 2 });
    expect((await server.get(leagueCollection.getKey(league.event.id))).courtCount).toBe(2);
  });

  test('leaves the published schedule as it was, also when discarded', async () => {
    const league = await createScheduledLeague(server, 3);
    await generateDraft(server, league, { length: 'twice', isCompact: true });
    expect(await listMatches(server, league)).toEqual(league.matches);

    await server.run(league.organizer.id, scheduleCommands.discardDraft, {
      seasonId: league.competition.id,
    });
    expect(await listMatches(server, league, {})).toEqual(league.matches);
    expect(await loadStoredSchedule(server, league)).toMatchObject({ preview: null, job: null });
  });
});

describe('publishing', () => {
  test('activates the season and sets the standings’ total', async () => {
    const league = await createScheduledLeague(server, 3);
    expect((await server.get(seasonCollection.getKey(league.competition.id))).status).toBe(
      'active',
    );
    expect((await loadStandings(server, league.competition.id)).totalCount).toBe(3);
  });

  test('notifies each player once', async () => {
    const league = await createFilledLeague(server, 3);
    const recipientIds = await collectRecipientIds(server, () =>
      generateAndPublish(server, league),
    );
    expect(recipientIds).toEqual(league.players.map(({ id }) => id).sort());
  });

  test('extends the season to its last match', async () => {
    const league = await createFilledLeague(server, 4, ONE_MATCH_A_WEEK);
    await generateAndPublish(server, league, { endDate: '2027-04-13' });
    const { summary } = await server.get(leagueCollection.getKey(league.event.id));
    expect(summary.endDate).toBe('2027-04-13');
  });

  test('three teams gives no win for a bye', async () => {
    const league = await createScheduledLeague(server, 3);
    await playMatch(server, league.matches[0]);
    const [{ rows }] = (await loadStandings(server, league.competition.id)).tables;
    expect(rows.map(({ wins, losses }) => `${wins}–${losses}`)).toEqual(['1–0', '0–0', '0–1']);
  });
});

describe('publishing a second generation', () => {
  test('touches no final, submitted or live match', async () => {
    const league = await createScheduledLeague(server, 4);
    const [first, second, third] = league.matches;
    await writeSequence(server, third, { entries: 'AAB' });
    const startedMatches = [
      await playMatch(server, first),
      await submitScore(server, second),
      await reloadMatch(server, third),
    ];

    const matches = await generateAndPublish(server, league, { length: 'twice', isCompact: true });

    expect(matches).toEqual(expect.arrayContaining(startedMatches));
    expect(matches).toHaveLength(12);
    expect((await loadStandings(server, league.competition.id)).totalCount).toBe(12);
  });

  test('keeps match ids, and notifies only the players whose match moves', async () => {
    const league = await createScheduledLeague(server, 4);
    const [match] = league.matches;
    await server.run(league.organizer.id, scheduleCommands.rescheduleMatch, {
      ...getSlotInput(match),
      court: 4,
    });

    const recipientIds = await collectRecipientIds(server, () =>
      generateAndPublish(server, league),
    );

    expect(recipientIds).toEqual(match.playerIds.toSorted());
    const matches = await listMatches(server, league, {});
    expect(matches.map(({ id }) => id)).toEqual(league.matches.map(({ id }) => id));
  });

  test('is refused if a match has started since it was generated', async () => {
    const league = await createScheduledLeague(server, 3);
    await generateDraft(server, league);
    await playMatch(server, league.matches[0]);
    await expect(publishDraft(server, league)).rejects.toThrow('Generate it again');
  });
});

test('a ladder has no schedule to generate', async () => {
  const league = await createFilledLeague(server, 2, { format: 'ladder' });
  await expect(generateDraft(server, league)).rejects.toThrow('come from challenges');
});
