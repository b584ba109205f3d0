import { CommandError } from '@/domain/core/CommandError';
import { formatDateTime } from '@/domain/format/instant';
import { isSettled, type Match } from '@/domain/matches/match';
import { getEndTime } from '@/domain/schedule/matchTimes';

import { getChildSlots } from './bracketNodes';

/** Refuses a time for `movedMatch` that is not between its unsettled feeders and the next round. */
export function assertBracketOrder(movedMatch: Match, bracketMatches: Match[]): void {
  for (const match of bracketMatches.filter((other) => !isSettled(other))) {
    if (endsTooLate(match, movedMatch)) {
      const end = formatDateTime(getEndTime(match), match.timeZone);
      throw new CommandError('failed-precondition', `The round before runs until ${end}.`, 'time');
    }
    if (endsTooLate(movedMatch, match)) {
      const start = formatDateTime(match.scheduledAt, match.timeZone);
      const message = `The next round starts ${start}. Move that match first.`;
      throw new CommandError('failed-precondition', message, 'time');
    }
  }
}

function endsTooLate(feeder: Match, { bracketSlot, scheduledAt }: Match): boolean {
  const feederSlots = bracketSlot === null ? [] : getChildSlots(bracketSlot);
  return (
    feederSlots.some((slot) => slot === feeder.bracketSlot) && getEndTime(feeder) > scheduledAt
  );
}
