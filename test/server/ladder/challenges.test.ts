import { beforeAll, describe, expect, test } from 'vitest';

import { DAY_MS } from '@/domain/core/durations';
import { guestCommands } from '@/domain/guests/commands';
import { ladderCommands } from '@/domain/ladder/commands';
import { matchCollection } from '@/domain/matches/match';
import {
  buildSlot,
  createAcceptedChallenge,
  proposeTime,
  reloadLadder,
  scheduleChallenge,
  sendChallenge,
} from '@/test/fixtures/ladder';
import { reloadMatch, submitScore } from '@/test/fixtures/matches';
import { enterSingles, loadTeamOfPlayer } from '@/test/fixtures/roster';

import { setUpLadder } from './ladderSetup';

describe('sending a challenge', () => {
  test('notifies the defender, whose turn it is', async () => {
    const { server, seasonId, teams, players, loadNotices } = await setUpLadder(2);
    await sendChallenge(server, teams[1], teams[0]);

    expect(await loadNotices(teams[0])).toMatchObject([
      { title: `${teams[1].name} challenged you` },
    ]);
    expect((await reloadLadder(server, seasonId)).awaitedPlayerIds).toEqual([players[0].id]);
  });

  test('twice at once makes one challenge', async () => {
    const { server, teams, loadChallenges, loadNotices } = await setUpLadder(2);
    await Promise.allSettled([1, 2].map(() => sendChallenge(server, teams[1], teams[0])));

    expect(await loadChallenges()).toHaveLength(1);
    expect(await loadNotices(teams[0])).toHaveLength(1);
  });

  test('from three players to one defender at once makes one challenge', async () => {
    const { server, teams, loadChallenges } = await setUpLadder(4);
    await Promise.allSettled(teams.slice(1).map((team) => sendChallenge(server, team, teams[0])));
    expect(await loadChallenges()).toHaveLength(1);
  });

  test('four rungs up is refused', async () => {
    const { server, teams } = await setUpLadder(5);
    await expect(sendChallenge(server, teams[4], teams[0])).rejects.toThrow('up to 3 rungs');
  });

  test('after the season’s last day is refused', async () => {
    const { server, teams, runSweepsAfter } = await setUpLadder(2);
    await runSweepsAfter(60 * DAY_MS);
    await expect(sendChallenge(server, teams[1], teams[0])).rejects.toThrow('has ended');
  });

  test('in a round robin is refused', async () => {
    const { server, teams } = await setUpLadder(2, { format: 'round_robin' });
    await expect(sendChallenge(server, teams[1], teams[0])).rejects.toThrow('isn’t a ladder');
  });
});

describe('agreeing a time', () => {
  test('an accepted counter-proposal becomes a published match', async () => {
    const { server, teams, players } = await setUpLadder(2);
    const reference = await createAcceptedChallenge(server, teams[1], teams[0]);
    await proposeTime(server, reference, teams[1]);
    const counter = await proposeTime(server, reference, teams[0], { time: '19:30', court: 2 });
    await server.run(players[1].id, ladderCommands.acceptTime, counter);

    expect(await server.list(matchCollection)).toMatchObject([
      { sideA: teams[1].id, scheduledAt: counter.scheduledAt, court: 2, published: true },
    ]);
  });

  test('a time proposed to a guest is booked at once', async () => {
    const { server, seasonId, organizer } = await setUpLadder(0);
    const guest = { competitionId: seasonId, name: 'Pat Neighbor', skillRating: null, contact: '' };
    const { guestId } = await server.run(organizer.id, guestCommands.addGuest, guest);
    const guestTeam = await loadTeamOfPlayer(server, seasonId, guestId);
    const [challenger] = await enterSingles(server, seasonId, [await server.createUser()]);
    await proposeTime(server, await sendChallenge(server, challenger, guestTeam), challenger);

    expect(await server.list(matchCollection)).toMatchObject([{ sideB: guestTeam.id }]);
  });

  test('a replaced proposal cannot be accepted', async () => {
    const { server, teams, players } = await setUpLadder(2);
    const reference = await createAcceptedChallenge(server, teams[1], teams[0]);
    const replaced = await proposeTime(server, reference, teams[1]);
    await proposeTime(server, reference, teams[1], { time: '07:00' });

    const acceptance = server.run(players[0].id, ladderCommands.acceptTime, replaced);
    await expect(acceptance).rejects.toThrow('has changed');
  });

  test.each([
    ['in the past', { date: '2027-02-28' }, 'time'],
    ['after the deadline', { date: '2027-03-09' }, 'date'],
    ['on a court that the venue lacks', { court: 5 }, 'court'],
  ])('a slot %s is refused', async (_name, slot, field) => {
    const { server, teams } = await setUpLadder(2);
    const reference = await createAcceptedChallenge(server, teams[1], teams[0]);
    await expect(proposeTime(server, reference, teams[1], slot)).rejects.toMatchObject({ field });
  });

  test('a taken court is refused by name', async () => {
    const { server, teams } = await setUpLadder(4);
    await scheduleChallenge(server, teams[1], teams[0]);
    await expect(scheduleChallenge(server, teams[3], teams[2])).rejects.toThrow(
      `Court 1 is taken by ${teams[1].name}`,
    );
  });

  test('two acceptances of one slot at once book it once', async () => {
    const { server, teams, players } = await setUpLadder(4);
    const acceptances = [];
    for (const index of [0, 2]) {
      const reference = await createAcceptedChallenge(server, teams[index + 1], teams[index]);
      const input = await proposeTime(server, reference, teams[index + 1]);
      acceptances.push(() => server.run(players[index].id, ladderCommands.acceptTime, input));
    }
    await Promise.allSettled(acceptances.map((accept) => accept()));
    expect(await server.list(matchCollection)).toHaveLength(1);
  });

  test('an agreed match moves only once the other side accepts', async () => {
    const { server, seasonId, teams, players } = await setUpLadder(2);
    const match = await scheduleChallenge(server, teams[1], teams[0]);
    const reference = { seasonId, challengeId: match.id };
    const change = await proposeTime(server, reference, teams[1], { time: '20:00' });
    expect((await reloadMatch(server, match)).scheduledAt).toBe(match.scheduledAt);

    await server.run(players[0].id, ladderCommands.acceptTime, change);
    expect((await reloadMatch(server, match)).scheduledAt).toBe(change.scheduledAt);
  });

  test('keeping the agreed time drops the proposal', async () => {
    const { server, seasonId, teams, players, loadChallenges } = await setUpLadder(2);
    const match = await scheduleChallenge(server, teams[1], teams[0]);
    const reference = { seasonId, challengeId: match.id };
    await proposeTime(server, reference, teams[1], { time: '20:00' });
    await server.run(players[0].id, ladderCommands.keepAgreedTime, reference);
    expect(await loadChallenges()).toMatchObject([{ hasMatch: true, proposal: null }]);
  });

  test('a match that has a score cannot be moved', async () => {
    const { server, seasonId, teams } = await setUpLadder(2);
    const match = await submitScore(server, await scheduleChallenge(server, teams[1], teams[0]));
    const proposal = proposeTime(server, { seasonId, challengeId: match.id }, teams[0]);
    await expect(proposal).rejects.toThrow('already started');
  });
});

describe('ending a challenge without play', () => {
  test('declining is a forfeit that swaps the rungs', async () => {
    const { server, teams, players, loadOrder } = await setUpLadder(3);
    const reference = await sendChallenge(server, teams[2], teams[0]);
    await server.run(players[0].id, ladderCommands.declineChallenge, reference);

    expect(await server.list(matchCollection)).toMatchObject([
      { status: 'forfeit', winnerTeamId: teams[2].id },
    ]);
    expect(await loadOrder()).toEqual([2, 1, 0]);
  });

  test('the challenger can withdraw until it is accepted', async () => {
    const { server, teams, players, loadChallenges } = await setUpLadder(2);
    const reference = await sendChallenge(server, teams[1], teams[0]);
    await server.run(players[1].id, ladderCommands.cancelChallenge, reference);
    expect(await loadChallenges()).toEqual([]);
  });

  test('an organizer’s cancellation removes the match and moves nobody', async () => {
    const { server, seasonId, organizer, teams, loadOrder, loadChallenges } = await setUpLadder(2);
    const { id: challengeId } = await scheduleChallenge(server, teams[1], teams[0]);
    await server.run(organizer.id, ladderCommands.cancelChallenge, { seasonId, challengeId });

    expect(await loadChallenges()).toEqual([]);
    expect(await server.list(matchCollection)).toEqual([]);
    expect(await loadOrder()).toEqual([0, 1]);
  });
});

describe('wrong callers', () => {
  async function setUpProposal() {
    const { server, teams, players, organizer } = await setUpLadder(3);
    const reference = await createAcceptedChallenge(server, teams[1], teams[0]);
    const acceptance = await proposeTime(server, reference, teams[1]);
    const [defender, challenger, otherPlayer] = players;
    const stranger = await server.createUser();
    const teamFields = { defenderId: teams[2].id, teamId: teams[2].id, rung: 1 };
    return {
      server,
      callers: { defender, challenger, otherPlayer, organizer, stranger },
      input: { ...buildSlot(server), ...acceptance, ...teamFields },
    };
  }
  let setup: Awaited<ReturnType<typeof setUpProposal>>;
  beforeAll(async () => {
    setup = await setUpProposal();
  });

  test.each([
    ['sendChallenge', 'stranger'],
    ['acceptChallenge', 'challenger'],
    ['acceptChallenge', 'organizer'],
    ['declineChallenge', 'challenger'],
    ['declineChallenge', 'otherPlayer'],
    ['cancelChallenge', 'defender'],
    ['cancelChallenge', 'challenger'],
    ['proposeTime', 'otherPlayer'],
    ['acceptTime', 'challenger'],
    ['acceptTime', 'otherPlayer'],
    ['keepAgreedTime', 'otherPlayer'],
    ['moveToRung', 'otherPlayer'],
  ] as const)('%s refuses the %s', async (name, role) => {
    const call = setup.server.run(setup.callers[role].id, ladderCommands[name], setup.input);
    await expect(call).rejects.toMatchObject({ code: 'permission-denied' });
  });
});
