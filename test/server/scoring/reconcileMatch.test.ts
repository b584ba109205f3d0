import { describe, expect, it, vi } from 'vitest';

import { DAY_MS } from '@/domain/core/durations';
import { matchCollection } from '@/domain/matches/match';
import { getSequenceCollection } from '@/domain/scoring/sequence';
import { UnitOfWork } from '@/functions/core/UnitOfWork';
import { reconcileMatch } from '@/functions/scoring/reconcileMatch';
import { buildGames } from '@/test/fixtures/matchDocuments';
import { createPublishedMatch, playMatch, submitScore } from '@/test/fixtures/matches';
import { writeSequence } from '@/test/fixtures/scoring';
import { createTestServer } from '@/test/support/testServer';

const server = createTestServer();

async function createConflict() {
  const { match, players } = await createPublishedMatch(server);
  await writeSequence(server, match, { entries: 'AAA' });
  return writeSequence(server, match, { id: 'second', ownerId: players.B[0].id, entries: 'AB' });
}

async function getUpdateTime(matchId: string) {
  return (await server.firestore.doc(matchCollection.getKey(matchId).path).get()).updateTime;
}

describe('reconcileMatch', () => {
  it('makes a match live on its first point', async () => {
    const { match } = await createPublishedMatch(server);
    const liveMatch = await writeSequence(server, match, { entries: 'sB' });
    expect(liveMatch).toMatchObject({ status: 'live', gameScores: buildGames([0, 1]) });
  });

  it('does not write the match for an entry that leaves the score unchanged', async () => {
    const { match } = await createPublishedMatch(server);
    await writeSequence(server, match, { entries: 'A' });
    const updateTime = await getUpdateTime(match.id);
    await writeSequence(server, match, { entries: 'AsT' });
    expect(await getUpdateTime(match.id)).toEqual(updateTime);
  });

  it('disputes conflicting sequences and keeps both', async () => {
    const match = await createConflict();
    expect(match).toMatchObject({ status: 'disputed', hasSequenceConflict: true });
    expect(await server.list(getSequenceCollection(match.id))).toHaveLength(2);
  });

  it('clears the dispute when one sequence is left', async () => {
    const taker = { id: 'third', entries: 'ABB', takenOver: ['first:3', 'second:2'] };
    const match = await writeSequence(server, await createConflict(), taker);
    expect(match).toMatchObject({ status: 'live', gameScores: buildGames([1, 2]) });
  });

  it('suspends auto-confirm during a conflict', async () => {
    const match = await submitScore(server, await createConflict(), buildGames([11, 4]));
    server.advanceTime(2 * DAY_MS);
    await server.runSweeps();
    expect((await server.get(matchCollection.getKey(match.id))).status).toBe('disputed');
  });

  it('never changes a final for a late sequence', async () => {
    const { match } = await createPublishedMatch(server);
    const finalMatch = await playMatch(server, match);
    expect(await writeSequence(server, match, { entries: 'BBB' })).toEqual(finalMatch);
  });

  it('ends on the newest score when an undo overtakes the run for its point', async () => {
    const { match } = await createPublishedMatch(server);
    await writeSequence(server, match, { entries: 'A' });
    const commitSpy = vi.spyOn(UnitOfWork.prototype, 'commit');
    commitSpy.mockImplementationOnce(async function (this: UnitOfWork) {
      commitSpy.mockRestore();
      await writeSequence(server, match, { entries: 'AAu' });
      return this.commit();
    });

    const latestMatch = await writeSequence(server, match, { entries: 'AA' });
    expect(latestMatch.gameScores).toEqual(buildGames([1, 0]));
  });

  it('does not recreate a deleted match', async () => {
    await reconcileMatch(server, 'deleted-match');
    expect(await server.find(matchCollection.getKey('deleted-match'))).toBeNull();
  });
});
