import { expect } from '@playwright/test';

import { getRunningStack } from '@/dev/stack/stackEnvironment';
import { getServiceUrl, type StackPorts } from '@/dev/stackAddress';

async function sendRequest(service: keyof StackPorts, method: string, path: string, status = 200) {
  const response = await fetch(getServiceUrl(getRunningStack(), service) + path, { method });
  expect(response.status, `${method} ${path}`).toBe(status);
}

function getDocumentsPath() {
  return `/v1/projects/${getRunningStack().projectId}/databases/(default)/documents`;
}

export function deleteAllDocuments() {
  return sendRequest('firestore', 'DELETE', `/emulator${getDocumentsPath()}`);
}

/** The emulator keeps a closed page's listeners, and each one slows every later write. */
export async function removeStaleListeners() {
  await sendRequest('firestore', 'POST', '/reset');
  // A reset also unregisters the triggers. Disabling and enabling them registers them again.
  await sendRequest('hub', 'PUT', '/functions/disableBackgroundTriggers');
  await sendRequest('hub', 'PUT', '/functions/enableBackgroundTriggers');
  // The security rules must still be in force.
  await sendRequest('firestore', 'GET', `${getDocumentsPath()}/users`, 403);
}
