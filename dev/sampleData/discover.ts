import chunk from 'lodash/chunk';

import type { LeagueSettings } from '@/domain/events/leagueSettings';
import { offsetNorth } from '@/test/fixtures/discover';
import { createLeague } from '@/test/fixtures/events';
import { enterDoubles, enterSingles } from '@/test/fixtures/roster';

import type { SampleTown } from './sampleTown';

const PLAYERS_PER_CITY = 7;

function createCity(placeName: string, lat: number, lng: number, zone: string, district: string) {
  return { placeName, lat, lng, timeZone: `America/${zone}`, district };
}

const CITIES = [
  createCity('New York City, NY', 40.73, -73.96, 'New_York', 'East River'),
  createCity('Los Angeles, CA', 34.05, -118.24, 'Los_Angeles', 'Arroyo'),
  createCity('Chicago, IL', 41.85, -87.65, 'Chicago', 'Lakefront'),
  createCity('San Francisco, CA', 37.72, -122.44, 'Los_Angeles', 'Fog City'),
  createCity('Phoenix, AZ', 33.45, -112.07, 'Phoenix', 'Camelback'),
  createCity('Seattle, WA', 47.61, -122.32, 'Los_Angeles', 'Green Lake'),
  createCity('Toronto, ON', 43.66, -79.38, 'Toronto', 'Don Valley'),
];

const LEAGUES: (Partial<LeagueSettings> & { name: string; venueName: string })[] = [
  { name: 'Singles Ladder', venueName: 'Courts', format: 'ladder', playingDays: [], capacity: 24 },
  {
    name: 'Mixed Doubles',
    venueName: 'Rec Center',
    format: 'mixed_doubles',
    playingDays: [4],
    capacity: 8,
    skillMin: 3,
    skillMax: 4,
  },
];

/** Opens two leagues in each of several large cities, so that Discover has results beyond Austin. */
export async function seedOtherCities({ server, players }: SampleTown): Promise<void> {
  await Promise.all(
    CITIES.map(async ({ district, ...location }, cityIndex) => {
      const [organizer, ...entrants] = chunk(players, PLAYERS_PER_CITY)[cityIndex] ?? [];
      if (!organizer) throw new Error(`No sample player is left for ${location.placeName}`);

      for (const [leagueIndex, league] of LEAGUES.entries()) {
        const { competition } = await createLeague(server, organizer.id, {
          ...league,
          ...location,
          ...offsetNorth(location, 1.5 + 3 * leagueIndex),
          name: `${district} ${league.name}`,
          venueName: `${district} ${league.venueName}`,
          address: '',
        });
        const enterPlayers = competition.teamFormat === 'doubles' ? enterDoubles : enterSingles;
        await enterPlayers(server, competition.id, entrants);
      }
    }),
  );
}
