import { createLeagueInPlay } from '@/test/fixtures/leagueInPlay';

import { SAMPLE_VENUES, type SampleTown } from './sampleTown';

/** A league in mid-season: Dana has a match today and a score to confirm, Olivia a dispute. */
export async function seedResults(town: SampleTown): Promise<void> {
  const { server, olivia, dana, sam, players } = town;
  await createLeagueInPlay(server, olivia, [dana, sam, ...players.slice(0, 14)], {
    ...SAMPLE_VENUES.riverside,
    description: 'Eight teams, one best-of-three match a week. Balls are provided.',
    skillMin: 3,
    skillMax: 4,
  });
}
