import { z } from 'zod';

import { defineCollection } from '@/domain/core/collections';
import { CommandError } from '@/domain/core/CommandError';
import type { Command, CommandOutput, ParsedCommandInput } from '@/domain/core/commands';
import { DAY_MS } from '@/domain/core/durations';

import { assertValidUnicode } from './assertValidUnicode';
import { deriveId } from './ids';
import { runAtomically } from './runAtomically';
import type { ServerContext } from './serverContext';
import { UnitOfWork } from './UnitOfWork';

/** An authenticated request for one command. */
export interface CommandCall<Input = unknown> {
  callerId: string;
  commandId: string;
  input: Input;
}

export interface CommandHandler {
  command: Command;
  execute(server: ServerContext, call: CommandCall): Promise<unknown>;
}

type WorkRunner<Input> = <Result>(
  server: ServerContext,
  work: (unit: UnitOfWork) => Promise<Result>,
  input: Input,
) => Promise<Result>;

/** Exceeds the longest time that a phone plausibly keeps a command queued offline. */
const RECEIPT_RETENTION_MS = 30 * DAY_MS;

/** Outputs of completed commands. A TTL policy on `expiresAt` removes them. Server-only. */
export const commandReceiptCollection = defineCollection(
  'commandReceipts',
  z.object({ callerId: z.string(), output: z.unknown(), expiresAt: z.date() }),
);

/**
 * Implements a command as one atomic commit. The commit includes a receipt, so a repeated
 * `commandId` returns the first output and changes nothing. Outputs are stored, so they must not
 * hold personal data. `runWork` replaces `runAtomically`, for example to queue contended commands.
 */
export function defineAtomicHandler<C extends Command>(
  command: C,
  handle: (unit: UnitOfWork, call: CommandCall<ParsedCommandInput<C>>) => Promise<CommandOutput<C>>,
  runWork: WorkRunner<ParsedCommandInput<C>> = runAtomically,
): CommandHandler {
  return defineHandler(command, async (server, call) => {
    const receiptKey = commandReceiptCollection.getKey(
      deriveId(call.callerId, command.area, command.name, call.commandId),
    );

    async function handleOnce(unit: UnitOfWork): Promise<CommandOutput<C>> {
      const receipt = await unit.get(receiptKey);
      if (receipt) return receipt.output as CommandOutput<C>;

      const output = await handle(unit, call);
      const expiresAt = new Date(unit.now + RECEIPT_RETENTION_MS);
      unit.set(receiptKey, { callerId: call.callerId, output: output ?? null, expiresAt });
      return output;
    }

    try {
      return await runWork(server, handleOnce, call.input);
    } catch (error) {
      if (!(error instanceof CommandError)) throw error;
      // A concurrent duplicate may have committed after the receipt read and caused the refusal.
      const receipt = await new UnitOfWork(server).get(receiptKey);
      if (!receipt) throw error;
      return receipt.output as CommandOutput<C>;
    }
  });
}

/**
 * Implements a read-only or multi-commit command. No receipt is stored, so `handle` must be
 * idempotent by itself, for example through `deriveId(callerId, commandId)`.
 */
export function defineHandler<C extends Command>(
  command: C,
  handle: (
    server: ServerContext,
    call: CommandCall<ParsedCommandInput<C>>,
  ) => Promise<CommandOutput<C>>,
): CommandHandler {
  return {
    command,
    async execute(server, call) {
      const input = parseOrRefuse(command.input, call.input) as ParsedCommandInput<C>;
      assertValidUnicode(input);
      return handle(server, { ...call, input });
    },
  };
}

/** Parses untrusted input, and converts the first schema violation into a `CommandError`. */
export function parseOrRefuse<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const parsed = schema.safeParse(input);
  if (parsed.success) return parsed.data;

  const [issue] = parsed.error.issues;
  const message = issue?.message ?? 'Check what you entered and try again.';
  throw new CommandError('invalid-argument', message, issue?.path.join('.') || null);
}
