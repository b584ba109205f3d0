import type { Page } from '@playwright/test';

import type { GatewayPush } from '@/dev/push/PushGateway';
import { getRunningStack } from '@/dev/stack/stackEnvironment';
import { getServiceUrl } from '@/dev/stackAddress';
import { NOTIFICATION_SETTINGS_PATH } from '@/domain/core/routes';

import { pressButton } from './pressButton';

const getPushOrigin = () => getServiceUrl(getRunningStack(), 'push');

export async function listPushes(origin = getPushOrigin()): Promise<GatewayPush[]> {
  return (await fetch(`${origin}/pushes`)).json();
}

export async function tapLastPush(userId: string, origin = getPushOrigin()): Promise<void> {
  const index = (await listPushes(origin)).findLastIndex((push) => push.userId === userId);
  await fetch(`${origin}/tap?index=${index}`, { method: 'POST' });
}

export async function enablePush(page: Page): Promise<void> {
  await page.goto(NOTIFICATION_SETTINGS_PATH);
  await pressButton(page, 'Turn on notifications');
  await page.getByText('On for this phone').waitFor();
}
