import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { FormOptionCardsField, FormTextField } from '@/components/ui/form/boundFields';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/overlay/Sheet';
import { rosterCommands } from '@/domain/roster/commands';
import type { Team } from '@/domain/roster/team';
import { useCommand } from '@/hooks/useCommand';
import { routeFailureToForm } from '@/lib/routeFailureToForm';

import { TEAM_MODE_FIELD, TEAM_NAME_FIELD } from './teamFields';

export function EditTeamButton({ team }: { team: Team }) {
  const { competitionId, name, hasGeneratedName, mode } = team;
  const [isOpen, setIsOpen] = useState(false);
  const { run, isRunning } = useCommand(rosterCommands.editTeam);
  const form = useForm({
    resolver: zodResolver(rosterCommands.editTeam.input),
    values: { competitionId, name: hasGeneratedName ? '' : name, mode },
  });
  const submitForm = form.handleSubmit(async (input) => {
    if ((await run(input, routeFailureToForm(form))).ok) setIsOpen(false);
  });

  function openSheet() {
    form.reset();
    setIsOpen(true);
  }

  return (
    <>
      <IconButton icon="pencil-outline" label="Edit team" onPress={openSheet} />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Edit team"
        footer={<Button label="Save" isLoading={isRunning} onPress={submitForm} />}
      >
        <FormTextField control={form.control} {...TEAM_NAME_FIELD} />
        <FormOptionCardsField control={form.control} {...TEAM_MODE_FIELD} />
      </Sheet>
    </>
  );
}
