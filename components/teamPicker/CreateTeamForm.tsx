import { zodResolver } from '@hookform/resolvers/zod';
import type { PropsWithChildren } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FormOptionCardsField, FormTextField } from '@/components/ui/form/boundFields';
import { ListRow } from '@/components/ui/ListRow';
import { ScreenBody } from '@/components/ui/screen/ScreenBody';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { rosterCommands } from '@/domain/roster/commands';
import type { Participation } from '@/domain/roster/participation';
import { useCommand } from '@/hooks/useCommand';
import { useJoin } from '@/hooks/useJoin';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import { routeFailureToForm } from '@/lib/routeFailureToForm';

import { AvailablePartners } from './AvailablePartners';
import { ShareSignUpLinkRow } from './ShareSignUpLinkRow';
import { PARTNER_USERNAME_FIELD, TEAM_MODE_FIELD, TEAM_NAME_FIELD } from './teamFields';

/** The Team Picker of a viewer without a team. `children` precede the form. */
export function CreateTeamForm({
  participation,
  children,
}: PropsWithChildren<{ participation: Participation }>) {
  const competitionId = participation.competition.id;
  const hasInvites = participation.invitingTeams.length > 0;
  const { run, isRunning } = useCommand(rosterCommands.createTeam);
  const { joinCompetition, isJoining } = useJoin();
  const form = useForm({
    resolver: zodResolver(rosterCommands.createTeam.input),
    defaultValues: { competitionId, partnerUsername: '', name: '', mode: 'fixed' as const },
  });
  useUnsavedChangesGuard(form.formState.isDirty);
  const submitForm = form.handleSubmit((input) => run(input, routeFailureToForm(form)));

  return (
    <ScreenBody
      footer={
        <Button
          label="Send invite"
          variant={hasInvites ? 'outline' : 'primary'}
          isLoading={isRunning}
          onPress={submitForm}
        />
      }
    >
      {children}
      {!hasInvites && (
        <Card>
          <ListRow
            icon="hand-wave-outline"
            title="No partner yet?"
            subtitle="Let others find you"
            action={
              <Button
                label="List me"
                accessibilityLabel="List me as needing a partner"
                variant="outline"
                size="small"
                isLoading={isJoining}
                onPress={() => joinCompetition(competitionId)}
              />
            }
          />
        </Card>
      )}
      <SectionHeader title={hasInvites ? 'Or start your own team' : 'Start a team'} />
      <FormTextField control={form.control} {...PARTNER_USERNAME_FIELD} />
      <FormTextField control={form.control} {...TEAM_NAME_FIELD} />
      <FormOptionCardsField control={form.control} {...TEAM_MODE_FIELD} />
      <ShareSignUpLinkRow event={participation.event} />
      <AvailablePartners
        participation={participation}
        onInvite={(partnerUsername) => run({ ...form.getValues(), partnerUsername })}
      />
    </ScreenBody>
  );
}
