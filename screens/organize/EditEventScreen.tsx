import { OrganizerGate } from '@/components/admin/OrganizerGate';
import { getLeaguePages, getTournamentPages } from '@/components/eventForm/formPages';
import { TabbedForm } from '@/components/eventForm/TabbedForm';
import { TournamentDaySection } from '@/components/eventForm/TournamentDaySection';
import { eventCommands } from '@/domain/events/commands';
import type { Division, Season } from '@/domain/events/competition';
import { getLeagueSettings, getTournamentSettings } from '@/domain/events/currentSettings';
import type { League, Tournament } from '@/domain/events/event';
import { leagueSettingsSchema } from '@/domain/events/leagueSettings';
import { tournamentSettingsSchema } from '@/domain/events/tournamentSettings';
import { useCommand } from '@/hooks/useCommand';
import { useEventRoute } from '@/hooks/useEventRoute';
import { useSettingsForm } from '@/hooks/useSettingsForm';
import { goBack } from '@/lib/navigation';
import { showSuccessToast } from '@/lib/toast';

const FOOTNOTE =
  'Players are told about a new date, time or venue. Scheduled matches keep their times, and a new fee applies to new sign-ups only.';

export function EditEventScreen() {
  const { query } = useEventRoute();
  // The form saves every field, so starting from a saved copy could revert someone else's edit.
  const syncedQuery = query.isSynced ? query : { ...query, data: undefined };
  return (
    <OrganizerGate title="Edit event" query={syncedQuery}>
      {({ event, competition }) =>
        event.type === 'league'
          ? competition.type === 'season' && (
              <LeagueForm key={competition.id} league={event} season={competition} />
            )
          : competition.type === 'division' && (
              <TournamentForm tournament={event} division={competition} />
            )
      }
    </OrganizerGate>
  );
}

function LeagueForm({ league, season }: { league: League; season: Season }) {
  const { run } = useCommand(eventCommands.updateLeague);
  const form = useSettingsForm(leagueSettingsSchema, getLeagueSettings(league, season));
  return (
    <TabbedForm
      title="Edit league"
      subtitle={league.name}
      footnote={FOOTNOTE}
      form={form}
      pages={getLeaguePages(league.organizerId)}
      saveValues={(settings, handleFailure) =>
        run({ seasonId: season.id, settings }, handleFailure)
      }
      onSaved={finishEditing}
    />
  );
}

function TournamentForm({ tournament, division }: { tournament: Tournament; division: Division }) {
  const { run } = useCommand(eventCommands.updateTournament);
  const form = useSettingsForm(
    tournamentSettingsSchema,
    getTournamentSettings(tournament, division),
  );
  const content = <TournamentDaySection divisions={tournament.summary.competitions} />;
  return (
    <TabbedForm
      title="Edit tournament"
      subtitle={tournament.name}
      footnote={FOOTNOTE}
      form={form}
      pages={getTournamentPages({ label: 'Match day', content })}
      saveValues={(settings, handleFailure) =>
        run({ eventId: tournament.id, settings }, handleFailure)
      }
      onSaved={finishEditing}
    />
  );
}

function finishEditing(): void {
  showSuccessToast('Changes saved.');
  goBack();
}
