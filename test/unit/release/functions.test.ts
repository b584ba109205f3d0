import { expect, test } from 'vitest';

import { createFunctions } from '@/functions/createFunctions';

const CLIENT_TIMEOUT_SECONDS = 70;
const DEFAULT_TIMEOUT_SECONDS = 60;

// The CLI deploys each function from the JSON form of its `__endpoint`.
const endpoints = Object.entries(createFunctions({})).map(([name, { __endpoint }]) => ({
  name,
  ...JSON.parse(JSON.stringify(__endpoint)),
}));

test.each(endpoints)('$name has a name that Cloud Run accepts', ({ name }) => {
  expect(name).toMatch(/^[a-z][a-zA-Z0-9]{0,48}$/);
});

test.each(endpoints)('$name has 1 GiB of memory', ({ availableMemoryMb }) => {
  expect(availableMemoryMb).toBe(1024);
});

test.each(endpoints.filter(({ callableTrigger }) => callableTrigger))(
  '$name times out before its client does',
  ({ timeoutSeconds }) => {
    expect(timeoutSeconds ?? DEFAULT_TIMEOUT_SECONDS).toBeLessThan(CLIENT_TIMEOUT_SECONDS);
  },
);

test.each(endpoints.filter(({ eventTrigger }) => eventTrigger))(
  '$name is retried after a failure',
  ({ eventTrigger }) => {
    expect(eventTrigger.retry).toBe(true);
  },
);
