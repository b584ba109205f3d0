import type { Page } from '@playwright/test';

import { offsetNorth } from '@/test/fixtures/discover';
import { createLeague } from '@/test/fixtures/events';
import { loadTeamOfPlayer } from '@/test/fixtures/roster';
import { expect, test } from '@/test/support/e2e/fixtures';

const BOISE = { name: 'Boise, ID', lat: 43.61, lng: -116.2 };
const DULUTH = { name: 'Duluth, MN', lat: 46.78, lng: -92.11 };
const FARGO = { name: 'Fargo, ND', lat: 46.88, lng: -96.79 };
const MOBILE = { name: 'Mobile, AL', lat: 30.69, lng: -88.04 };
const RENO = { name: 'Reno, NV', lat: 39.53, lng: -119.81 };
const ST_GEORGE = { name: 'Saint George, UT', lat: 37.1, lng: -113.58 };
const TULSA = { name: 'Tulsa, OK', lat: 36.15, lng: -95.99 };

async function createLeagueNear(server, town, miles: number, overrides) {
  const organizer = await server.createUser();
  return createLeague(server, organizer.id, { ...offsetNorth(town, miles), ...overrides });
}

function getLocatedDeviceOptions({ lat, lng }) {
  return { permissions: ['geolocation'], geolocation: { latitude: lat, longitude: lng } };
}

function getEventCards(page: Page) {
  return page.getByRole('button').filter({ has: page.getByLabel('Spots taken') });
}

test('acceptance 11: with location denied and no home, Discover asks for a place', async ({
  server,
  openDevice,
}) => {
  await createLeagueNear(server, ST_GEORGE, 3, { name: 'Red Rock Singles' });
  // Granting an empty list makes Chromium deny every permission.
  const page = await openDevice(await server.createUser(), '/discover', { permissions: [] });

  await expect(page.getByRole('heading', { name: 'Where do you play?' })).toBeVisible();
  await expect(page.getByText('Location is off for Dinkwell')).toBeVisible();

  await page.getByRole('button', { name: 'Enter a town or ZIP' }).click();
  await page.getByLabel('Town or ZIP code').fill('st george');
  await page.getByRole('button', { name: ST_GEORGE.name }).click();
  await expect(getEventCards(page)).toHaveText([/Red Rock Singles/]);
});

test('a newcomer gets a spot in a singles league within three taps', async ({
  server,
  openDevice,
}) => {
  const { competition } = await createLeagueNear(server, BOISE, 2, {
    name: 'Greenbelt Singles',
    format: 'singles',
    skillMin: 3,
    skillMax: 3.5,
  });
  const player = await server.createUser({ home: BOISE, skillRating: 3.5 });
  const page = await openDevice(player);

  await page.getByRole('tab', { name: 'Discover' }).click();
  await getEventCards(page).filter({ hasText: 'Your level' }).click();
  await page.getByRole('button', { name: 'Join league' }).click();

  await expect(page.getByText('You’re in').filter({ visible: true }).first()).toBeVisible();
  expect((await loadTeamOfPlayer(server, competition.id, player.id)).status).toBe('confirmed');
  await page.goBack();
  await expect(getEventCards(page)).toHaveText([/Joined.*15 spots left/]);
});

test('the device’s location takes precedence over home, nearest first', async ({
  server,
  openDevice,
}) => {
  await createLeagueNear(server, TULSA, -18, { name: 'Bixby Ladder' });
  await createLeagueNear(server, TULSA, 2.4, { name: 'Midtown Singles' });
  const player = await server.createUser({ home: BOISE });
  const page = await openDevice(player, '/discover', getLocatedDeviceOptions(TULSA));

  await expect(getEventCards(page)).toHaveText([
    /2\.4\smi.*Midtown Singles/,
    /18\smi.*Bixby Ladder/,
  ]);
});

test('the place changes to a typed ZIP code and back to the device', async ({
  server,
  openDevice,
}) => {
  await createLeagueNear(server, MOBILE, 5, { name: 'Bayside League' });
  const page = await openDevice(
    await server.createUser(),
    '/discover',
    getLocatedDeviceOptions(MOBILE),
  );

  await page.getByRole('button', { name: 'Change place: Near me' }).click();
  await page.getByLabel('Town or ZIP code').fill('99501-1234');
  await page.getByRole('button', { name: '99501' }).click();
  await expect(page.getByText('No leagues within 25 mi')).toBeVisible();
  await expect(page.getByLabel('Town or ZIP code')).toHaveCount(0);

  await page.getByRole('button', { name: 'Change place: Anchorage, AK' }).click();
  await page.getByRole('button', { name: 'Use my location' }).click();
  await expect(getEventCards(page)).toHaveText([/Bayside League/]);
});

test('a location that never arrives does not block the results for home', async ({
  server,
  openDevice,
}) => {
  await createLeagueNear(server, FARGO, 1, { name: 'Red River League' });
  const page = await openDevice(await server.createUser({ home: FARGO }), '/discover', {
    ...getLocatedDeviceOptions(TULSA),
    initScript: 'navigator.geolocation.getCurrentPosition = () => undefined;',
  });

  await expect(getEventCards(page)).toHaveText([/Red River League/]);
});

test('a widened radius and the filters are remembered after a restart', async ({
  server,
  openDevice,
}) => {
  await createLeagueNear(server, RENO, 30, { name: 'Sierra Ladder', format: 'ladder' });
  await createLeagueNear(server, RENO, 35, { name: 'Elite Ladder', format: 'ladder', skillMin: 5 });
  await createLeagueNear(server, RENO, 40, { name: 'Desert Doubles', format: 'doubles' });
  const page = await openDevice(await server.createUser({ home: RENO }), '/discover');

  await page.getByRole('button', { name: 'Search within 50 mi' }).click();
  await expect(getEventCards(page)).toHaveCount(3);
  await page.getByRole('button', { name: 'Format: Any format' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Ladder' }).click();
  await page.getByRole('button', { name: 'Skill: Any level' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'My level' }).click();
  await page.waitForFunction(
    () => JSON.parse(JSON.parse(localStorage['persist:cache']).discover).filters.skillRating,
  );

  await page.reload();
  await expect(getEventCards(page)).toHaveText([/Sierra Ladder/]);
});

test('after a restart without a connection, the last results show under the banner', async ({
  server,
  openDevice,
}) => {
  await createLeagueNear(server, DULUTH, 4, { name: 'North Shore League' });
  const page = await openDevice(
    await server.createUser(),
    '/discover',
    getLocatedDeviceOptions(DULUTH),
  );
  await page.waitForFunction(() => localStorage['persist:cache']?.includes('North Shore League'));

  // The page itself must still load, so only Firestore is unreachable during the restart.
  await page.route('**/google.firestore.v1.Firestore/**', (route) => route.abort());
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Discover' })).toBeVisible();
  await page.context().setOffline(true);

  await expect(page.getByText('Offline')).toBeVisible();
  await expect(getEventCards(page)).toHaveText([/North Shore League/]);
});
