import type { FieldOption } from '@/components/ui/form/fieldTypes';
import type { Match } from '@/domain/matches/match';
import { listPlayers } from '@/domain/schedule/lineups';

export function listPlayerOptions(match: Match): FieldOption<string>[] {
  return listPlayers(match).map(({ id, displayName }) => ({ value: id, label: displayName }));
}
