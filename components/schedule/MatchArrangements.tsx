import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import type { SheetAction } from '@/components/ui/overlay/ActionSheet';
import { type SportEvent } from '@/domain/events/event';
import type { Match } from '@/domain/matches/match';
import { acceptsAbsences, isAffectedByAbsence } from '@/domain/schedule/absence';
import { listPlayers } from '@/domain/schedule/lineups';
import { useFormSheet } from '@/hooks/useFormSheet';
import { useNow } from '@/hooks/useNow';
import { useUserId } from '@/hooks/useSession';
import { useEventAbsences, useMyAbsences } from '@/slices/scheduleApi';

import { AbsenceNotice } from './AbsenceNotice';
import { AbsenceSheet } from './AbsenceSheet';
import { listMatchEdits } from './listMatchEdits';

interface MatchArrangementsProps {
  match: Match;
  event: SportEvent;
  canOrganize: boolean;
}

/** The Match page's absences, with "Can’t make it" for a player and the edits for an organizer. */
export function MatchArrangements({ match, event, canOrganize }: MatchArrangementsProps) {
  const userId = useUserId();
  const now = useNow();
  const [sheet, openSheet] = useFormSheet();
  const takesAbsences = acceptsAbsences(match, event, now);
  const isPlayer = match.playerIds.includes(userId);

  const eventAbsences = useEventAbsences(takesAbsences && canOrganize ? event.id : null).data;
  const myAbsences = useMyAbsences(takesAbsences && isPlayer ? undefined : null).data;
  const absences = (eventAbsences ?? myAbsences ?? []).filter(
    (absence) => absence.eventId === event.id && isAffectedByAbsence(match, absence),
  );
  const findAbsence = (id: string) => absences.find(({ playerId }) => playerId === id);

  const actions: SheetAction[] = canOrganize ? listMatchEdits(match, event, openSheet) : [];
  if (takesAbsences && isPlayer && !findAbsence(userId)) {
    actions.unshift({
      label: 'Can’t make it',
      icon: 'calendar-remove-outline',
      onPress: () =>
        openSheet((state) => <AbsenceSheet {...state} match={match} playerId={userId} />),
    });
  }

  return (
    <>
      {listPlayers(match).map(({ id, displayName }) => {
        const absence = findAbsence(id);
        if (!absence) return null;
        return (
          <AbsenceNotice
            key={id}
            absence={absence}
            playerName={displayName}
            canOrganize={canOrganize}
          />
        );
      })}
      {actions.length > 0 && (
        <Card>
          {actions.map(({ label, icon, onPress }) => (
            <ListRow key={label} icon={icon} tone="neutral" title={label} onPress={onPress} />
          ))}
        </Card>
      )}
      {sheet}
    </>
  );
}
