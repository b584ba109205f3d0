import { Pill } from '@/components/ui/Pill';
import { formatGames } from '@/domain/results/describeResult';
import type { Game } from '@/domain/scoring/scoringRules';

/** The scores of the games that have ended. */
export function EndedGamesPill({ games }: { games: Game[] }) {
  if (games.length === 0) return null;
  const scores = formatGames(games);
  return <Pill label={games.length === 1 ? `Game 1: ${scores}` : scores} tone="success" />;
}
