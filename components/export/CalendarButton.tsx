import uniq from 'lodash/uniq';

import { Button } from '@/components/ui/Button';
import type { Match } from '@/domain/matches/match';
import { usePreference } from '@/hooks/usePreference';
import { useUserId } from '@/hooks/useSession';
import { shareCalendar } from '@/services/shareCalendar';
import { reportShareFailure } from '@/services/sharedFile';
import { useEvents } from '@/slices/eventsApi';

/** `matches` is the viewer's whole schedule: an earlier export's other matches get cancelled. */
export function CalendarButton({ matches }: { matches: Match[] }) {
  const userId = useUserId();
  const events = useEvents(uniq(matches.map(({ eventId }) => eventId))).data ?? [];
  const [lastExport, setLastExport] = usePreference('lastCalendarExport');
  const previousMatches = lastExport?.userId === userId ? lastExport.matches : [];

  async function exportMatches() {
    const input = { userId, matches, events, previousMatches, now: Date.now() };
    setLastExport({ userId, matches: await shareCalendar(input) });
  }

  return (
    <Button
      label={previousMatches.length > 0 ? 'Update my calendar' : 'Add to my calendar'}
      icon="calendar-export"
      variant="outline"
      onPress={() => exportMatches().catch(reportShareFailure)}
    />
  );
}
