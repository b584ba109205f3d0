import { expect, type Page } from '@playwright/test';

// These helpers expect the doubles teams of `createPublishedMatch`.
const TEAM_NAMES = { A: 'Lob City', B: 'Net Gains' };

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

/** Taps + once for each character of `sides`, such as "AAB". */
export async function tapPoints(page: Page, sides: string) {
  for (const side of sides) await getButton(page, `Point for ${TEAM_NAMES[side]}`).click();
}

export async function expectScore(page: Page, pointsA: number, pointsB: number, timeout?: number) {
  const expectPoints = (teamName: string, points: number) =>
    expect(page.getByRole('img', { name: `${teamName}: ${points} point` })).toBeVisible({
      timeout,
    });
  await Promise.all([expectPoints(TEAM_NAMES.A, pointsA), expectPoints(TEAM_NAMES.B, pointsB)]);
}

export async function expectLive(page: Page) {
  await expect(page.getByText('Live', { exact: true }).filter({ visible: true })).toBeVisible();
}

export async function takeOverScoring(page: Page) {
  await getButton(page, 'Take over scoring').click();
  await getButton(page, 'Take over').click();
  await expect(page.getByRole('dialog')).toBeHidden();
}
