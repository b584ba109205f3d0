import uniq from 'lodash/uniq';
import { expect, test } from 'vitest';

import { SERVER_AREAS } from '@/functions/areas';
import { JOB_NAMES } from '@/test/support/definitions';

test('every job is listed in an area under its own name, so that the sweep can resume it', () => {
  const listedNames = SERVER_AREAS.flatMap(({ jobs = [] }) => jobs.map(({ name }) => name));
  expect(uniq(listedNames).sort()).toEqual([...JOB_NAMES].sort());
});
