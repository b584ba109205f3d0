import { randomUUID } from 'expo-crypto';
import { useCallback, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';

import { useServices } from '@/context/ServicesContext';
import { CommandError } from '@/domain/core/CommandError';
import type { Command, CommandInput, CommandOutput } from '@/domain/core/commands';
import { getErrorMessage } from '@/lib/errorMessages';
import { callCommand } from '@/lib/firebase/callCommand';
import { showErrorToast } from '@/lib/toast';
import { retryFailedQueries } from '@/slices/defineLiveQuery';

export interface CommandFailure {
  message: string;
  /** Dotted path of the input field that caused the failure, if any. */
  field: string | null;
}

export type CommandOutcome<Output> = { ok: true; output: Output } | { ok: false };

interface CommandRunner<C extends Command> {
  /**
   * Never rejects. A failure goes to `handleFailure`, which defaults to a toast. While a call is
   * in flight, a second call with equal input is ignored and resolves to `{ ok: false }`.
   */
  run(
    input: CommandInput<C>,
    handleFailure?: (failure: CommandFailure) => void,
  ): Promise<CommandOutcome<CommandOutput<C>>>;
  isRunning: boolean;
}

interface Attempt {
  commandId: string;
  isInFlight: boolean;
}

export function useCommand<C extends Command>(command: C): CommandRunner<C> {
  const { functions } = useServices().firebase;
  const dispatch = useDispatch();
  const [inFlightCount, setInFlightCount] = useState(0);
  // An attempt stays here until the server answers it, so that a retry reuses its commandId.
  const attemptsByInput = useRef(new Map<string, Attempt>());

  const run: CommandRunner<C>['run'] = useCallback(
    async (input, handleFailure = ({ message }) => showErrorToast(message)) => {
      const attempts = attemptsByInput.current;
      const inputKey = JSON.stringify(input);
      const attempt = attempts.get(inputKey) ?? { commandId: randomUUID(), isInFlight: false };
      if (attempt.isInFlight) return { ok: false };

      attempts.set(inputKey, { ...attempt, isInFlight: true });
      setInFlightCount((count) => count + 1);
      try {
        const output = await callCommand(functions, command, input, attempt.commandId);
        attempts.delete(inputKey);
        // The command may have granted access to a document that a listener was denied.
        dispatch(retryFailedQueries());
        return { ok: true, output };
      } catch (error) {
        const isRefusal = error instanceof CommandError;
        if (isRefusal) attempts.delete(inputKey);
        else attempts.set(inputKey, attempt);
        handleFailure({ message: getErrorMessage(error), field: isRefusal ? error.field : null });
        return { ok: false };
      } finally {
        setInFlightCount((count) => count - 1);
      }
    },
    [command, dispatch, functions],
  );

  return { run, isRunning: inFlightCount > 0 };
}
