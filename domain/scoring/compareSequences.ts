import { getScoreKey, traceScores } from './reconcileSequences';
import type { ScoringFormat } from './scoreState';
import type { Game } from './scoringRules';
import type { Sequence } from './sequence';

export interface SequenceBranch {
  sequence: Sequence;
  games: Game[];
  /** Each score that the sequence went through after the shared one. */
  laterScores: Game[][];
}

interface SequenceDifference {
  /** The last score up to which all sequences agree. */
  sharedScore: Game[];
  branches: SequenceBranch[];
}

/** Finds where sequences part, by their scores. Serves, time-outs and undone points are ignored. */
export function compareSequences(sequences: Sequence[], format: ScoringFormat): SequenceDifference {
  const histories = sequences.map((sequence) => ({
    sequence,
    scores: getScoreHistory(sequence.entries, format),
  }));
  const referenceScores = histories[0]?.scores ?? [];
  const forkIndex = referenceScores.findIndex((score, index) =>
    histories.some(({ scores }) => getScoreKey(scores[index] ?? []) !== getScoreKey(score)),
  );
  const sharedCount = forkIndex === -1 ? referenceScores.length : forkIndex;
  return {
    sharedScore: referenceScores[sharedCount - 1] ?? [],
    branches: histories.map(({ sequence, scores }) => ({
      sequence,
      games: scores.at(-1) ?? [],
      laterScores: scores.slice(sharedCount),
    })),
  };
}

/** Returns the distinct scores in order. Returning to a score removes those that followed it. */
function getScoreHistory(entries: string, format: ScoringFormat): Game[][] {
  const history: { key: string; games: Game[] }[] = [];
  for (const games of traceScores(entries, format)) {
    const key = getScoreKey(games);
    const earlierIndex = history.findIndex((score) => score.key === key);
    if (earlierIndex === -1) history.push({ key, games });
    else history.splice(earlierIndex + 1);
  }
  return history.map(({ games }) => games);
}
