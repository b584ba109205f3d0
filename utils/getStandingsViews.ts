import type { Competition } from '@/domain/events/competition';
import { isLadderSeason } from '@/domain/ladder/ladder';
import type { Standings } from '@/domain/standings/standings';

export type StandingsView = 'ladder' | Standings['rankedBy'];

interface ViewOption {
  value: StandingsView;
  label: string;
}

const LADDER_OPTION: ViewOption = { value: 'ladder', label: 'Ladder' };
const SINGLES_OPTIONS: ViewOption[] = [{ value: 'team', label: 'Leaderboard' }];
const DOUBLES_OPTIONS: ViewOption[] = [
  { value: 'team', label: 'By team' },
  { value: 'player', label: 'By player' },
];

/** The views of the Standings tab. `options` is empty if `defaultView` is the only one. */
export function getStandingsViews(
  competition: Competition,
  standings: Pick<Standings, 'rankedBy' | 'playedCount'> | null,
): { defaultView: StandingsView; options: ViewOption[] } {
  const isDoubles = competition.teamFormat === 'doubles';
  if (!isLadderSeason(competition)) {
    return {
      defaultView: standings?.rankedBy ?? 'team',
      options: isDoubles ? DOUBLES_OPTIONS : [],
    };
  }
  const tableOptions = isDoubles ? DOUBLES_OPTIONS : SINGLES_OPTIONS;
  return {
    defaultView: 'ladder',
    options: standings?.playedCount ? [LADDER_OPTION, ...tableOptions] : [],
  };
}
