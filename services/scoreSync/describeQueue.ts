import { resultCommands } from '@/domain/results/commands';
import { formatGames } from '@/domain/results/describeResult';
import { foldEntries } from '@/domain/scoring/foldEntries';
import { getGames } from '@/domain/scoring/scoreState';

import { getDeviceSequences, type MatchQueue } from './matchQueue';

const NOUNS_BY_COMMAND_NAME: Record<string, string> = {
  [resultCommands.submitResult.name]: 'result',
  [resultCommands.confirmResult.name]: 'confirmation',
  [resultCommands.disputeResult.name]: 'dispute',
};

/** Names the last thing in the queue: "score", "result", "confirmation" or "dispute". */
export function getQueueNoun(queue: MatchQueue): string {
  return NOUNS_BY_COMMAND_NAME[queue.commands.at(-1)?.name ?? ''] ?? 'score';
}

/** The match and the score that the queue holds, such as "Lob City vs Net Gains: 11–7". */
export function describeQueue(queue: MatchQueue): string {
  const submission = resultCommands.submitResult.input.safeParse(queue.commands.at(-1)?.input).data;
  const entries = getDeviceSequences(queue).at(-1)?.entries ?? '';
  const games = submission?.games ?? getGames(foldEntries(entries, queue.format));
  return games.length > 0 ? `${queue.title}: ${formatGames(games)}` : queue.title;
}
