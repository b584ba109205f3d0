import type { Page } from '@playwright/test';

import { TEST_CARDS } from '@/dev/payments/testCards';
import { getPaymentPath } from '@/domain/core/routes';
import { getRegistrationId } from '@/domain/roster/registration';

export function getPlayerPaymentPath(competition: { id: string }, player: { id: string }) {
  return getPaymentPath(getRegistrationId(competition.id, player.id));
}

/**
 * The modal has the dialog role only after it has slid into position. Playwright does not detect that
 * an iframe is moving, so an earlier click can miss its target.
 */
export function getHostedPage(page: Page, title = 'Secure checkout') {
  return page.getByRole('dialog').getByTitle(title).contentFrame();
}

/** Opens checkout from the Payment screen and submits `cardNumber` on the provider's page. */
export async function payOnHostedPage(
  page: Page,
  amount: string,
  cardNumber = TEST_CARDS.succeeds,
) {
  await page.getByRole('button', { name: amount }).click();
  const hostedPage = getHostedPage(page);
  await hostedPage.getByLabel('Card number').fill(cardNumber);
  await hostedPage.getByRole('button', { name: `Pay ${amount}` }).click();
}
