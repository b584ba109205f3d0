import type { LocalServer } from '@/dev/LocalServer';

import { seedOtherCities } from './discover';
import { seedEvents } from './events';
import { seedGuestLeague } from './guests';
import { seedLadder } from './ladder';
import { seedReturningLeague } from './newSeason';
import { seedPaidLeagues } from './payments';
import { seedOpenLeagues } from './roster';
import { createSampleTown, type SampleTown } from './sampleTown';
import { seedSchedules } from './schedule';
import { seedTournaments } from './tournaments';

/** A seeder may set the server's clock to the past to create history. */
const SEEDERS: ((town: SampleTown) => Promise<void>)[] = [
  seedSchedules,
  seedLadder,
  seedReturningLeague,
  seedOpenLeagues,
  seedGuestLeague,
  seedPaidLeagues,
  seedTournaments,
  seedEvents,
  seedOtherCities,
];

/** Fills an empty project through the real commands, with dates relative to today. */
export async function seedSampleData(server: LocalServer): Promise<SampleTown> {
  const town = await createSampleTown(server);
  for (const seed of SEEDERS) {
    await seed(town);
    server.setNow(null);
  }
  return town;
}
