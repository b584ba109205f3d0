import { FunctionsError, httpsCallable, type Functions } from 'firebase/functions';

import { CommandError } from '@/domain/core/CommandError';
import type { Command, CommandInput, CommandOutput, CommandRequest } from '@/domain/core/commands';

interface ErrorDetails {
  refusal?: Pick<CommandError, 'code' | 'message' | 'field'>;
}

/**
 * Calls a server command. A refusal rejects with a `CommandError`. After any other rejection the
 * outcome is unknown, and a retry must reuse `commandId`.
 */
export async function callCommand<C extends Command>(
  functions: Functions,
  command: C,
  input: CommandInput<C>,
  commandId: string,
): Promise<CommandOutput<C>> {
  const callable = httpsCallable<CommandRequest, CommandOutput<C>>(functions, command.area);
  // The SDK encodes undefined as null, which optional fields reject. JSON omits it instead.
  const jsonInput: unknown = JSON.parse(JSON.stringify(input));
  try {
    const response = await callable({ name: command.name, commandId, input: jsonInput });
    return response.data;
  } catch (error) {
    const details = error instanceof FunctionsError ? (error.details as ErrorDetails) : undefined;
    // The SDK omits a token that it fails to refresh, so "unauthenticated" is worth a retry.
    if (!details?.refusal || details.refusal.code === 'unauthenticated') throw error;
    const { code, message, field } = details.refusal;
    throw new CommandError(code, message, field);
  }
}
