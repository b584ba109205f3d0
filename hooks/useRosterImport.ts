import { useState } from 'react';

import { CommandError } from '@/domain/core/CommandError';
import { guestCommands } from '@/domain/guests/commands';
import type { Roster } from '@/domain/roster/roster';
import type { RosterContext } from '@/domain/roster/rosterUpdate';
import {
  dropUnknownUsernames,
  listUsernames,
  planImport,
  type ImportPlan,
} from '@/domain/rosterImport/planImport';
import { logError } from '@/lib/logError';
import { pickRosterFile } from '@/services/pickRosterFile';

import { useCommand } from './useCommand';
import { useDraftRecovery } from './useDraftRecovery';

export type RosterImport = ReturnType<typeof useRosterImport>;

/** Holds the list that an organizer is importing, and its preview. It writes nothing. */
export function useRosterImport(scope: Omit<RosterContext, 'now'>, roster: Roster) {
  const [text, setText] = useState('');
  const [plan, setPlan] = useState<ImportPlan | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const findUnknownUsernames = useCommand(guestCommands.findUnknownUsernames);
  useDraftRecovery(`rosterImport/${roster.id}`, () => text, setText);

  async function checkUsernames(draftPlan: ImportPlan): Promise<ImportPlan | null> {
    const usernames = listUsernames(draftPlan);
    if (usernames.length === 0) return draftPlan;
    const outcome = await findUnknownUsernames.run({ competitionId: roster.id, usernames });
    return outcome.ok ? dropUnknownUsernames(draftPlan, outcome.output) : null;
  }

  /** A list that is refused, or null, leaves the present text as it is. */
  async function previewList(loadList: () => Promise<string | null> | string) {
    try {
      const list = await loadList();
      if (list === null) return;
      const draftPlan = planImport(list, roster, { ...scope, now: Date.now() });
      changeText(list);
      setPlan(await checkUsernames(draftPlan));
    } catch (error) {
      const isRefusal = error instanceof CommandError;
      if (!isRefusal) logError('Reading a roster', error);
      setErrorMessage(isRefusal ? error.message : 'We couldn’t read that. Try pasting the list.');
    }
  }

  function changeText(nextText: string) {
    setText(nextText);
    setErrorMessage(null);
  }

  return {
    text,
    plan,
    errorMessage,
    isChecking: findUnknownUsernames.isRunning,
    changeText,
    previewText: () => previewList(() => text),
    previewFile: () => previewList(pickRosterFile),
    closePreview: () => setPlan(null),
  };
}
