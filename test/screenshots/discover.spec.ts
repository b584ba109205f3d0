import { getAdminPath, getInvitePath } from '@/domain/core/routes';
import { offsetNorth } from '@/test/fixtures/discover';
import { createLeague, createTournament } from '@/test/fixtures/events';
import { createPaidOrganizer } from '@/test/fixtures/payments';
import { enterDoubles, enterSingles } from '@/test/fixtures/roster';
import { captureScreen } from '@/test/support/e2e/captureScreen';
import { expect, test } from '@/test/support/e2e/fixtures';
import { stallFirestore } from '@/test/support/e2e/network';

const MADISON = { name: 'Madison, WI', lat: 43.07, lng: -89.4 };

async function createNearbyEvents(server, viewer) {
  const organizer = await createPaidOrganizer(server);
  const players = await server.createUsers(10);
  const createNearbyLeague = async (miles: number, overrides) => {
    const settings = { ...offsetNorth(MADISON, miles), ...overrides };
    return (await createLeague(server, organizer.id, settings)).competition.id;
  };

  const doublesId = await createNearbyLeague(2.4, {
    name: 'Thursday Night Doubles',
    teamFormat: 'doubles',
    playingDays: [4],
    skillMin: 3,
    skillMax: 3.5,
    capacity: 8,
    feeCents: 4000,
  });
  await enterDoubles(server, doublesId, players);
  const ladderId = await createNearbyLeague(6.1, {
    name: 'Sunrise Singles Ladder',
    venueName: 'Oak Hill Courts',
    format: 'ladder',
  });
  await enterSingles(server, ladderId, [viewer, ...players]);
  const shuffleId = await createNearbyLeague(9.8, {
    name: 'Greater Dane County Saturday Morning Partner Shuffle for 60+',
    venueName: 'Wyndham Hills Community Recreation Center and Sports Complex',
    teamFormat: 'shuffle',
    playingDays: [1, 3, 6],
    capacity: 8,
  });
  await enterSingles(server, shuffleId, players);
  await createTournament(server, organizer.id, {
    ...offsetNorth(MADISON, 18),
    divisions: [{ feeCents: 2000 }, { teamFormat: 'doubles', feeCents: 4000 }],
  });
}

test('Discover with events', async ({ server, openDevice }) => {
  const viewer = await server.createUser({ home: MADISON });
  await createNearbyEvents(server, viewer);
  const page = await openDevice(viewer, '/discover');
  await expect(page.getByText('Joined')).toBeVisible();
  await captureScreen(page, 'discover/location-offer');

  await page.getByRole('button', { name: 'Keep my home location' }).click();
  await captureScreen(page, 'discover/events');

  await page.getByRole('button', { name: 'Format: Any format' }).click();
  await captureScreen(page, 'discover/format-filter');

  await page.getByRole('dialog').getByRole('button', { name: 'Doubles', exact: true }).click();
  await page.getByRole('button', { name: 'Clear filters' }).scrollIntoViewIfNeeded();
  await page.context().setOffline(true);
  await captureScreen(page, 'discover/filtered-offline');
});

test('Discover without a place or events', async ({ server, openDevice }) => {
  const page = await openDevice(await server.createUser(), '/discover');
  await expect(page.getByText('Where do you play?')).toBeVisible();
  await captureScreen(page, 'discover/place-prompt');

  await page.getByRole('button', { name: 'Enter a town or ZIP' }).click();
  await captureScreen(page, 'discover/place-picker');
  await page.getByLabel('Town or ZIP code').fill('tru');
  await expect(page.getByText('Truckee, CA')).toBeVisible();
  await captureScreen(page, 'discover/place-suggestions');

  await page.getByRole('button', { name: 'Truth or Consequences, NM' }).click();
  await expect(page.getByText('No leagues within 25 mi')).toBeVisible();
  await page.getByLabel('Enter invite code').fill('WRONG1');
  await page.getByRole('button', { name: 'Open', exact: true }).click();
  await expect(page.getByText('Code not found')).toBeVisible();
  await captureScreen(page, 'discover/empty-with-wrong-code');
});

test('Discover while loading', async ({ server, openDevice }) => {
  const page = await openDevice(await server.createUser({ home: MADISON }), '/profile');
  await expect(page.getByText(MADISON.name)).toBeVisible();
  await stallFirestore(page);
  await page.getByRole('tab', { name: 'Discover' }).click();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen(page, 'discover/loading');
});

test('invite sharing', async ({ server, openDevice }) => {
  const organizer = await server.createUser();
  const { event } = await createLeague(server, organizer.id, { visibility: 'invite' });
  const page = await openDevice(organizer, getAdminPath(event.id, 'overview'));
  await page.getByRole('button', { name: 'QR card' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'discover/invite-code');

  await page.getByRole('button', { name: 'QR card' }).click();
  await captureScreen(page, 'discover/invite-card');
  const downloadPromise = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Share card' }).click();
  await (await downloadPromise).saveAs('screenshots/discover/invite-card-file.png');
});

test('an outdated invite link', async ({ server, openDevice }) => {
  const page = await openDevice(await server.createUser(), getInvitePath('WRONG1'));
  await expect(page.getByText('Code not found')).toBeVisible();
  await captureScreen(page, 'discover/invite-not-found');
});
