import dropRightWhile from 'lodash/dropRightWhile';
import { z } from 'zod';

import type { ResultRules } from '@/domain/scoring/checkResult';
import { sideSchema } from '@/domain/scoring/scoringRules';

import { resultNoteSchema } from './commands';
import { resolveResult, type Concession, type MatchResult } from './matchResult';

const resultFormFieldsSchema = z.object({
  ending: z.enum(['played', 'retirement', 'forfeit']),
  concedingSide: z.union([sideSchema, z.literal('both')]).nullable(),
  /** The typed text of every game that the format allows. */
  games: z.array(z.object({ A: z.string(), B: z.string() })),
  note: resultNoteSchema,
});
export type ResultFormValues = z.infer<typeof resultFormFieldsSchema>;

export interface ResultFormOutput<Result = MatchResult> {
  result: Result;
  note: string;
}

export type ResultFormSchema<Result> = z.ZodType<ResultFormOutput<Result>, ResultFormValues>;

export function createResultFormSchema(rules: ResultRules): ResultFormSchema<MatchResult> {
  return resultFormFieldsSchema.transform((values, context) => ({
    result: parseResult(values, rules, context),
    note: values.note,
  }));
}

/** A dispute may leave the score blank. */
export function createDisputeFormSchema(rules: ResultRules): ResultFormSchema<MatchResult | null> {
  return resultFormFieldsSchema.transform((values, context) => {
    const isBlank = values.ending === 'played' && getTypedGames(values).length === 0;
    return { result: isBlank ? null : parseResult(values, rules, context), note: values.note };
  });
}

export function getResultFormValues(
  { games, concession }: MatchResult,
  { bestOf }: ResultRules,
): ResultFormValues {
  const isDoubleForfeit = concession?.kind === 'double_forfeit';
  return {
    ending: isDoubleForfeit ? 'forfeit' : (concession?.kind ?? 'played'),
    concedingSide: isDoubleForfeit ? 'both' : (concession?.side ?? null),
    games: Array.from({ length: bestOf }, (_, index) => ({
      A: String(games[index]?.pointsA ?? ''),
      B: String(games[index]?.pointsB ?? ''),
    })),
    note: '',
  };
}

function parseResult(
  values: ResultFormValues,
  rules: ResultRules,
  context: z.RefinementCtx,
): MatchResult {
  const rejectField = (field: keyof ResultFormValues, message: string) => {
    context.addIssue({ code: 'custom', path: [field], message });
    return z.NEVER;
  };

  const concession = parseConcession(values);
  if (values.ending !== 'played' && !concession) {
    return rejectField('concedingSide', 'Choose a side.');
  }
  const typedGames = values.ending === 'forfeit' ? [] : getTypedGames(values);
  if (typedGames.some(({ A, B }) => A === '' || B === '')) {
    return rejectField('games', 'Enter both scores for each game played.');
  }

  const games = typedGames.map(({ A, B }) => ({ pointsA: Number(A), pointsB: Number(B) }));
  const resolution = resolveResult({ games, concession }, rules);
  return resolution.ok ? resolution.result : rejectField('games', resolution.reason);
}

function parseConcession({ ending, concedingSide }: ResultFormValues): Concession | null {
  if (ending === 'played' || concedingSide === null) return null;
  if (concedingSide !== 'both') return { kind: ending, side: concedingSide };
  return ending === 'forfeit' ? { kind: 'double_forfeit' } : null;
}

function getTypedGames({ games }: ResultFormValues): ResultFormValues['games'] {
  return dropRightWhile(games, ({ A, B }) => A === '' && B === '');
}
