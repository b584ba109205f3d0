import { router } from 'expo-router';
import maxBy from 'lodash/maxBy';
import pick from 'lodash/pick';
import { DateTime } from 'luxon';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { DivisionsField } from '@/components/eventForm/DivisionsField';
import { EventTypeField } from '@/components/eventForm/EventTypeField';
import { getLeaguePages, getTournamentPages } from '@/components/eventForm/formPages';
import { TournamentDaySection } from '@/components/eventForm/TournamentDaySection';
import { WizardForm } from '@/components/eventForm/WizardForm';
import { getEventCreatedPath } from '@/domain/core/routes';
import { eventCommands } from '@/domain/events/commands';
import {
  getDefaultLeagueSettings,
  getDefaultTournamentSettings,
} from '@/domain/events/defaultSettings';
import type { SportEvent } from '@/domain/events/event';
import { eventDetailsSchema } from '@/domain/events/eventSettings';
import { leagueSettingsSchema } from '@/domain/events/leagueSettings';
import { newTournamentSchema } from '@/domain/events/tournamentSettings';
import { useCommand } from '@/hooks/useCommand';
import { useDraftRecovery } from '@/hooks/useDraftRecovery';
import { useUserId } from '@/hooks/useSession';
import { useSettingsForm } from '@/hooks/useSettingsForm';
import { useOrganizedEvents } from '@/slices/organizerApi';

const VENUE_FIELDS = [
  'venueName',
  'address',
  'placeName',
  'lat',
  'lng',
  'timeZone',
  'courtCount',
] as const;
const SHARED_FIELDS = eventDetailsSchema.keyof().options;
/** Keeps the form dirty, so that leaving it still asks first. */
const RESET_OPTIONS = { keepDefaultValues: true };

export function CreateEventScreen() {
  const userId = useUserId();
  const createLeague = useCommand(eventCommands.createLeague);
  const createTournament = useCommand(eventCommands.createTournament);
  const [eventType, setEventType] = useState<SportEvent['type']>('league');
  const defaults = useDefaultSettings();
  const leagueForm = useSettingsForm(leagueSettingsSchema, defaults.league);
  const tournamentForm = useSettingsForm(newTournamentSchema, defaults.tournament);
  const divisions = useWatch({ control: tournamentForm.control, name: 'divisions' });
  useDraftRecovery(
    'createEvent',
    () => ({ eventType, league: leagueForm.getValues(), tournament: tournamentForm.getValues() }),
    (draft) => {
      leagueForm.reset(draft.league, RESET_OPTIONS);
      tournamentForm.reset(draft.tournament, RESET_OPTIONS);
      setEventType(draft.eventType);
    },
  );

  /** Each type has its own form. The fields that they share carry over. */
  function changeEventType(newType: SportEvent['type']) {
    const values = eventType === 'league' ? leagueForm.getValues() : tournamentForm.getValues();
    const details = pick(values, SHARED_FIELDS);
    leagueForm.reset({ ...leagueForm.getValues(), ...details }, RESET_OPTIONS);
    tournamentForm.reset({ ...tournamentForm.getValues(), ...details }, RESET_OPTIONS);
    setEventType(newType);
  }

  const sharedProps = {
    title: 'Create event',
    introduction: <EventTypeField value={eventType} onChange={changeEventType} />,
    submitLabel: `Create ${eventType}`,
    onSaved: ({ eventId }: { eventId: string }) => router.replace(getEventCreatedPath(eventId)),
  };

  if (eventType === 'league') {
    return (
      <WizardForm
        key="league"
        {...sharedProps}
        form={leagueForm}
        pages={getLeaguePages(userId)}
        saveValues={createLeague.run}
      />
    );
  }

  const divisionsContent = (
    <>
      <DivisionsField />
      <TournamentDaySection divisions={divisions} />
    </>
  );
  return (
    <WizardForm
      key="tournament"
      {...sharedProps}
      form={tournamentForm}
      pages={getTournamentPages({ label: 'Divisions', content: divisionsContent })}
      saveValues={createTournament.run}
    />
  );
}

/** The initial values, with the venue of the user's latest event if that has already loaded. */
function useDefaultSettings() {
  const latestEvent = maxBy(useOrganizedEvents().data, 'createdAt');
  const [defaults] = useState(() => {
    const now = DateTime.now();
    const venue = pick(latestEvent, VENUE_FIELDS);
    return {
      league: { ...getDefaultLeagueSettings(now.toMillis(), now.zoneName), ...venue },
      tournament: { ...getDefaultTournamentSettings(now.toMillis(), now.zoneName), ...venue },
    };
  });
  return defaults;
}
