import type { Placing, Standings, TeamTable } from '@/domain/standings/standings';

export interface StandingsRowItem {
  type: 'row';
  key: string;
  name: string;
  placing: Placing;
  /** Null before the table's first result, and for a team that withdrew. */
  rank: number | null;
  /** The reason for the placing, if wins alone do not explain it. */
  caption: string | null;
  isMine: boolean;
  isLast: boolean;
}

export type StandingsItem =
  | { type: 'header'; key: string; label: string }
  | { type: 'cutLine'; key: string; advanceCount: number }
  | StandingsRowItem;

const TIE_BREAK_LABELS: Record<NonNullable<Placing['tieBreak']>, string> = {
  won_head_to_head: 'Won head-to-head',
  lost_head_to_head: 'Lost head-to-head',
  point_diff: 'By point diff',
  points_scored: 'By points scored',
  tied: 'Tied',
};

/** Flattens the team tables into the items of one virtualized list. */
export function listTeamItems(
  { tables, advancePerPool }: Standings,
  userId: string,
  columnLabel: string,
): StandingsItem[] {
  return tables.flatMap((table) => {
    const entrants = table.rows.map((row) => ({ ...row, id: row.teamId }));
    const label = table.poolLabel === null ? columnLabel : `Pool ${table.poolLabel}`;
    const items = listTableItems(label, entrants, userId);
    const advanceCount = countAdvancingTeams(table, advancePerPool);
    if (advanceCount > 0 && advanceCount < table.rows.length) {
      items.splice(1 + advanceCount, 0, { type: 'cutLine', key: `cut ${label}`, advanceCount });
    }
    return items;
  });
}

export function listPlayerItems({ playerRows }: Standings, userId: string): StandingsItem[] {
  const entrants = playerRows.map((row) => {
    return { ...row, id: row.playerId, memberIds: [row.playerId], hasWithdrawn: false };
  });
  return listTableItems('Player', entrants, userId);
}

interface Entrant extends Placing {
  id: string;
  name: string;
  memberIds: string[];
  hasWithdrawn: boolean;
}

function listTableItems(label: string, entrants: Entrant[], userId: string): StandingsItem[] {
  if (entrants.length === 0) return [];
  const hasResults = entrants.some(hasPlayed);
  const rows = entrants.map((entrant, index): StandingsRowItem => ({
    type: 'row',
    key: entrant.id,
    name: entrant.name,
    placing: entrant,
    rank: hasResults && !entrant.hasWithdrawn ? entrant.rank : null,
    caption: getCaption(entrant),
    isMine: entrant.memberIds.includes(userId),
    isLast: index === entrants.length - 1,
  }));
  return [{ type: 'header', key: `header ${label}`, label }, ...rows];
}

function getCaption(entrant: Entrant): string | null {
  if (entrant.hasWithdrawn) return 'Withdrew';
  return entrant.tieBreak && hasPlayed(entrant) ? TIE_BREAK_LABELS[entrant.tieBreak] : null;
}

function hasPlayed({ wins, losses }: Placing): boolean {
  return wins + losses > 0;
}

function countAdvancingTeams({ rows }: TeamTable, advancePerPool: number | null): number {
  return Math.min(advancePerPool ?? 0, rows.filter(({ hasWithdrawn }) => !hasWithdrawn).length);
}
