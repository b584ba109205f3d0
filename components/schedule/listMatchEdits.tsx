import compact from 'lodash/compact';

import type { SheetAction } from '@/components/ui/overlay/ActionSheet';
import { isLadder, type SportEvent } from '@/domain/events/event';
import { hasBothLineups, type Match } from '@/domain/matches/match';
import { isMovable } from '@/domain/schedule/matchTimes';
import type { OpenSheet } from '@/hooks/useFormSheet';

import { AbsenceSheet } from './AbsenceSheet';
import { RescheduleSheet } from './RescheduleSheet';
import { SubstituteSheet } from './SubstituteSheet';

/** Lists how an organizer can change the time, the court and the players of `match`. */
export function listMatchEdits(
  match: Match,
  event: SportEvent,
  openSheet: OpenSheet,
): SheetAction[] {
  const canChangePlayers =
    match.status === 'scheduled' && hasBothLineups(match) && !isLadder(event);
  return compact<SheetAction>([
    isMovable(match) && {
      label: 'Change time or court',
      icon: 'calendar-edit',
      onPress: () =>
        openSheet((state) => <RescheduleSheet {...state} match={match} event={event} />),
    },
    canChangePlayers && {
      label: 'Bring in a substitute',
      icon: 'account-switch-outline',
      onPress: () => openSheet((state) => <SubstituteSheet {...state} match={match} />),
    },
    canChangePlayers &&
      match.published && {
        label: 'Mark a player absent',
        icon: 'account-clock-outline',
        onPress: () =>
          openSheet((state) => <AbsenceSheet {...state} match={match} playerId={null} />),
      },
  ]);
}
