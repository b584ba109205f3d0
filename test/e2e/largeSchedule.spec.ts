import type { Locator } from '@playwright/test';

import type { LocalServer } from '@/dev/LocalServer';
import { getAdminPath } from '@/domain/core/routes';
import { resumeScheduleJobs } from '@/functions/schedule/scheduleJobs';
import { createFilledLeague, listMatches } from '@/test/fixtures/schedule';
import { expect, test } from '@/test/support/e2e/fixtures';
import { generateSchedule, getMatchRows, publishSchedule } from '@/test/support/e2e/scheduleTab';

const JOB_TIMEOUT_MS = 180_000;

/** On a slow machine, a job outlasts its request and needs the sweep. */
function sweepUntilVisible(server: LocalServer, locator: Locator) {
  return expect(async () => {
    await resumeScheduleJobs(server);
    expect(await locator.isVisible()).toBe(true);
  }).toPass({ timeout: JOB_TIMEOUT_MS });
}

test('a 64-team round robin generates and publishes with progress', async ({
  server,
  openDevice,
}) => {
  test.slow();
  const settings = { courtCount: 32, playingDays: [2, 4] };
  const league = await createFilledLeague(server, 64, settings);
  const page = await openDevice(league.organizer, getAdminPath(league.event.id, 'schedule'));

  await generateSchedule(page);
  await page.getByRole('progressbar', { name: 'Building the draft' }).waitFor();
  await sweepUntilVisible(server, page.getByText('2,016 matches', { exact: true }));
  await publishSchedule(page);
  await page.getByRole('progressbar', { name: 'Publishing the schedule' }).waitFor();
  await sweepUntilVisible(server, page.getByRole('radio', { name: 'Upcoming' }));

  expect(await listMatches(server, league)).toHaveLength(2016);

  // The first slot fills more than the first page.
  await getMatchRows(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(getMatchRows(page).filter({ hasNotText: '6:00 PM' }).first()).toBeVisible({
      timeout: 500,
    });
  }).toPass();
});
