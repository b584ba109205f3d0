import { z } from 'zod';

import { idSchema } from './fieldSchemas';

/** One server operation. `input` validates the form, the client call and the handler. */
export interface Command<
  Input extends z.ZodType = z.ZodType,
  Output extends z.ZodType = z.ZodType,
> {
  /** Name of the callable function that serves the command. */
  area: string;
  name: string;
  input: Input;
  output: Output;
}

export type CommandInput<C extends Command> = z.input<C['input']>;
export type ParsedCommandInput<C extends Command> = z.output<C['input']>;
export type CommandOutput<C extends Command> = z.output<C['output']>;

type CommandSchemas = Record<string, { input: z.ZodType; output: z.ZodType }>;

type CommandsOf<Schemas extends CommandSchemas> = {
  [Name in keyof Schemas]: Command<Schemas[Name]['input'], Schemas[Name]['output']>;
};

/** Declares the commands of one area. A command without a result has `output: z.void()`. */
export function defineCommands<Schemas extends CommandSchemas>(
  area: string,
  schemasByName: Schemas,
): CommandsOf<Schemas> {
  const entries = Object.entries(schemasByName).map(([name, schemas]) => [
    name,
    { area, name, ...schemas },
  ]);
  return Object.fromEntries(entries) as CommandsOf<Schemas>;
}

/** Request body of every callable. Requests that share a `commandId` take effect once. */
export const commandRequestSchema = z.object({
  name: z.string().max(100),
  commandId: idSchema,
  input: z.unknown(),
});
export type CommandRequest = z.infer<typeof commandRequestSchema>;
