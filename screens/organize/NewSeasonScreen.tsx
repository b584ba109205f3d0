import { router } from 'expo-router';
import { useState } from 'react';

import { OrganizerGate } from '@/components/admin/OrganizerGate';
import { WizardForm } from '@/components/eventForm/WizardForm';
import { getNewSeasonPages } from '@/components/newSeason/newSeasonPages';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { StackScreen } from '@/components/ui/screen/StackScreen';
import { getAdminPath } from '@/domain/core/routes';
import { eventCommands } from '@/domain/events/commands';
import type { Season } from '@/domain/events/competition';
import type { League } from '@/domain/events/event';
import {
  newSeasonSchema,
  suggestNextSeason,
  type NewSeasonSettings,
} from '@/domain/events/newSeason';
import { useCommand, type CommandFailure } from '@/hooks/useCommand';
import { useConfirm } from '@/hooks/useConfirm';
import { useEventRoute } from '@/hooks/useEventRoute';
import { useNow } from '@/hooks/useNow';
import { useSettingsForm } from '@/hooks/useSettingsForm';
import { goBack } from '@/lib/navigation';
import { showSuccessToast } from '@/lib/toast';

const TITLE = 'New season';

export function NewSeasonScreen() {
  const { query } = useEventRoute();
  // A saved copy could name a season that has since been archived.
  const syncedQuery = query.isSynced ? query : { ...query, data: undefined };
  return (
    <OrganizerGate title={TITLE} query={syncedQuery}>
      {({ event, competition, competitions }) =>
        event.type === 'league' &&
        competition.type === 'season' &&
        competition.status !== 'cancelled' ? (
          <NewSeasonForm
            league={event}
            currentSeason={competition}
            usedNames={competitions.map(({ name }) => name)}
          />
        ) : (
          <StackScreen title={TITLE} subtitle={event.name}>
            <EmptyState
              icon="calendar-remove-outline"
              title="No season can follow"
              message="Only a league that hasn’t been cancelled can start a new season."
              action={{ label: 'Go back', onPress: goBack }}
            />
          </StackScreen>
        )
      }
    </OrganizerGate>
  );
}

interface NewSeasonFormProps {
  league: League;
  currentSeason: Season;
  usedNames: string[];
}

function NewSeasonForm({ league, currentSeason, usedNames }: NewSeasonFormProps) {
  // Fixed at mount, so that the form never archives a season that another organizer just started.
  const [season] = useState(currentSeason);
  const confirm = useConfirm();
  const { run } = useCommand(eventCommands.startNewSeason);
  const teamCount = league.spotsTaken[season.id] ?? 0;
  const form = useSettingsForm(newSeasonSchema, {
    ...suggestNextSeason(league, season, usedNames, useNow()),
    copiesRoster: teamCount > 0,
  });

  async function confirmAndStart(
    settings: NewSeasonSettings,
    handleFailure: (failure: CommandFailure) => void,
  ): ReturnType<typeof run> {
    const isConfirmed = await confirm({
      title: `Archive ${season.name}?`,
      message: `It ends now, and ${settings.seasonName} takes its place. This can’t be undone.`,
      confirmLabel: 'Archive and start',
    });
    return isConfirmed ? run({ seasonId: season.id, settings }, handleFailure) : { ok: false };
  }

  function openNewSeason({ seasonId }: { seasonId: string }) {
    showSuccessToast('Your new season is open.');
    router.dismissTo(getAdminPath(league.id, 'overview', seasonId));
  }

  return (
    <WizardForm
      title={TITLE}
      submitLabel="Start new season"
      introduction={
        <Notice
          icon="content-copy"
          message={`These settings are copied from ${season.name}. The venue, organizers and invite code stay the same.`}
        />
      }
      form={form}
      pages={getNewSeasonPages(league.organizerId, season, teamCount, usedNames)}
      saveValues={confirmAndStart}
      onSaved={openNewSeason}
    />
  );
}
