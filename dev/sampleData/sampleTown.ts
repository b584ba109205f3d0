import type { LocalServer, LocalUser } from '@/dev/LocalServer';

import { getSampleName } from './sampleNames';

const PLAYER_COUNT = 60;
const HOME = { name: 'Austin, TX', lat: 30.2672, lng: -97.7431 };

function createVenue(venueName: string, address: string, lat: number, lng: number) {
  return { venueName, address, lat, lng, placeName: HOME.name, timeZone: 'America/Chicago' };
}

export const SAMPLE_VENUES = {
  riverside: createVenue('Riverside Park', '2100 Riverside Dr', 30.2405, -97.7182),
  oakHill: createVenue('Oak Hill Courts', '6200 Oak Hill Ln', 30.2352, -97.8385),
  northCenter: createVenue('North Loop Rec Center', '900 North Loop Blvd', 30.3198, -97.7279),
  cedarClub: createVenue('Cedar Racquet Club', '410 Cedar Bend', 30.4083, -97.7051),
  lakeside: createVenue('Lakeside Pavilion', '75 Marina Way', 30.3661, -97.9786),
};

/** The accounts that sample events are built from. dev/README.md lists their logins. */
export interface SampleTown {
  server: LocalServer;
  /** The featured player. */
  dana: LocalUser;
  /** Dana's usual partner. */
  sam: LocalUser;
  /** The featured organizer. */
  olivia: LocalUser;
  /** Other players, rated 3.0 or 3.5. */
  players: LocalUser[];
}

export async function createSampleTown(server: LocalServer): Promise<SampleTown> {
  const createSampleUser = (displayName: string, username: string, skillRating: number) =>
    server.createUser({ displayName, username, skillRating, home: HOME });

  const players: LocalUser[] = [];
  for (let index = 0; index < PLAYER_COUNT; index += 1) {
    const name = getSampleName(index);
    const username = name.toLowerCase().replace(' ', '.');
    players.push(await createSampleUser(name, username, index % 3 === 0 ? 3 : 3.5));
  }
  return {
    server,
    dana: await createSampleUser('Dana Reyes', 'dana', 3.5),
    sam: await createSampleUser('Sam Okafor', 'sam', 3.5),
    olivia: await createSampleUser('Olivia Grant', 'olivia', 4),
    players,
  };
}
