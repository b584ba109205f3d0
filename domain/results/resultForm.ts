import dropRightWhile from 'lodash/dropRightWhile';
import { z } from 'zod';

import { checkResult, findGameError, type ResultRules } from '@/domain/scoring/checkResult';
import { sideSchema, type Game } from '@/domain/scoring/scoringRules';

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

type TypedGame = ResultFormValues['games'][number];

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
    const isBlank = values.ending === 'played' && getTypedGames(values.games).length === 0;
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

/** The index of the game that the form's `games` error refers to: blank, invalid or missing. */
export function getRejectedGameIndex(formGames: TypedGame[], rules: ResultRules): number {
  const typedGames = getTypedGames(formGames);
  const blankIndex = typedGames.findIndex(hasBlankScore);
  if (blankIndex >= 0) return blankIndex;

  const games = typedGames.map(parseGame);
  const invalidIndex = games.findIndex((game, index) => {
    const isAlreadyWon = checkResult(games.slice(0, index), rules).ok;
    return isAlreadyWon || findGameError(game, rules) !== null;
  });
  return invalidIndex >= 0 ? invalidIndex : Math.min(games.length, rules.bestOf - 1);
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
  const typedGames = values.ending === 'forfeit' ? [] : getTypedGames(values.games);
  if (typedGames.some(hasBlankScore)) {
    return rejectField('games', 'Enter both scores for each game played.');
  }

  const games = typedGames.map(parseGame);
  const resolution = resolveResult({ games, concession }, rules);
  return resolution.ok ? resolution.result : rejectField('games', resolution.reason);
}

function parseConcession({ ending, concedingSide }: ResultFormValues): Concession | null {
  if (ending === 'played' || concedingSide === null) return null;
  if (concedingSide !== 'both') return { kind: ending, side: concedingSide };
  return ending === 'forfeit' ? { kind: 'double_forfeit' } : null;
}

function parseGame({ A, B }: TypedGame): Game {
  return { pointsA: Number(A), pointsB: Number(B) };
}

function hasBlankScore({ A, B }: TypedGame): boolean {
  return A === '' || B === '';
}

function getTypedGames(games: TypedGame[]): TypedGame[] {
  return dropRightWhile(games, ({ A, B }) => A === '' && B === '');
}
