import { expect, type Page } from '@playwright/test';

import { getRunningStack } from '@/dev/stack/stackEnvironment';
import { getServiceUrl } from '@/dev/stackAddress';

/** Returns the device options of a phone, and the URL of the stand-in watch paired with it. */
export function createWatchPairing() {
  const channel = crypto.randomUUID();
  return {
    phoneOptions: { initScript: `globalThis.dinkwellWatchChannel = '${channel}';` },
    watchUrl: `${getServiceUrl(getRunningStack(), 'watch')}/?channel=${channel}`,
  };
}

export async function tapRallies(watch: Page, ...winners: ('Us' | 'Them')[]) {
  for (const winner of winners) await watch.getByRole('button', { name: `${winner}:` }).click();
}

export function setOutOfReach(watch: Page, isOutOfReach: boolean) {
  return watch.getByLabel('Walk away from the phone').setChecked(isOutOfReach);
}

export function expectHeading(watch: Page, name: string) {
  return expect(watch.getByRole('heading')).toHaveText(name);
}
