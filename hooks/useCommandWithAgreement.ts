import type { Command, CommandInput } from '@/domain/core/commands';
import { AGREEMENT_FIELD } from '@/domain/results/commands';
import { showErrorToast } from '@/lib/toast';

import { useCommand, type CommandFailure } from './useCommand';
import { useConfirm } from './useConfirm';

interface AgreedCommandRunner<C extends Command> {
  /** Resolves to whether the command took effect. A failure is shown as a toast. */
  run(input: CommandInput<C> & object): Promise<boolean>;
  isRunning: boolean;
}

/** Runs a command. If it would undo something, asks the user and repeats it with their agreement. */
export function useCommandWithAgreement<C extends Command>(command: C): AgreedCommandRunner<C> {
  const { run: runCommand, isRunning } = useCommand(command);
  const confirm = useConfirm();

  async function run(input: CommandInput<C> & object): Promise<boolean> {
    const failures: CommandFailure[] = [];
    const outcome = await runCommand(input, (failure) => failures.push(failure));
    const [failure] = failures;
    if (!failure) return outcome.ok;
    if (failure.field !== AGREEMENT_FIELD) {
      showErrorToast(failure.message);
      return false;
    }

    const hasAgreed = await confirm({
      title: 'This affects other matches',
      message: failure.message,
      confirmLabel: 'Change it anyway',
      isDestructive: true,
    });
    return hasAgreed && run({ ...input, [AGREEMENT_FIELD]: failure.message });
  }

  return { run, isRunning };
}
