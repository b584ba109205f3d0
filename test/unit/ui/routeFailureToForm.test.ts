import { beforeEach, expect, test, vi } from 'vitest';

import { routeFailureToForm } from '@/lib/routeFailureToForm';
import { showErrorToast } from '@/lib/toast';

vi.mock('@/lib/toast', () => ({ showErrorToast: vi.fn() }));

const message = 'That won’t work.';
const form = { getValues: () => ({ name: '', season: { feeCents: 0 } }), setError: vi.fn() };

beforeEach(() => {
  vi.clearAllMocks();
});

test.each([
  ['name', undefined, 'name'],
  ['season.feeCents', undefined, 'season.feeCents'],
  ['league.name', 'league', 'name'],
])('a failure of %s with prefix %s is set on the field %s', (field, fieldPrefix, expectedName) => {
  routeFailureToForm(form, fieldPrefix)({ message, field });
  expect(form.setError).toHaveBeenCalledWith(
    expectedName,
    { type: 'server', message },
    { shouldFocus: true },
  );
  expect(showErrorToast).not.toHaveBeenCalled();
});

test.each([null, 'venue'])(
  'a failure of %s, which is not in the form, is shown in a toast',
  (field) => {
    routeFailureToForm(form)({ message, field });
    expect(showErrorToast).toHaveBeenCalledWith(message);
    expect(form.setError).not.toHaveBeenCalled();
  },
);
