import { CommandError } from '@/domain/core/CommandError';

import { DUPLICATE_DIVISION_MESSAGE, hasUniqueNames } from './tournamentSettings';

export function assertDivisionNameAvailable(
  name: string,
  otherDivisions: { name: string }[],
): void {
  if (!hasUniqueNames([...otherDivisions, { name }])) {
    throw new CommandError('already-exists', DUPLICATE_DIVISION_MESSAGE, 'name');
  }
}
