import type { TeamFormat } from '@/domain/events/competition';

import { countKnownHeadings, hasNameColumn, parseColumns } from './columns';
import { createSkippedRow, RowError, type ImportRow } from './importRow';
import { assertReadableName, parseGuest } from './parseGuest';
import { readColumns, readLine, type RawTeam } from './readPlayers';
import { readTable, refuseList, type TableRow } from './readTable';

export interface ParsedRoster {
  rows: ImportRow[];
  /** The text of each row above the header. */
  ignoredTitles: string[];
  ignoredHeadings: string[];
}

/** Parses a pasted or saved list of players. Throws a `CommandError` if none of it is usable. */
export function parseRoster(text: string, teamFormat: TeamFormat): ParsedRoster {
  const { delimiter, titleRows, header, dataRows } = readTable(text);
  if (dataRows.length === 0) refuseList('Paste a list with at least one player, or choose a file.');
  const hasPartners = teamFormat === 'doubles';
  if (!header) {
    const readTeam = (cells: string[]) => readLine(cells.filter(Boolean).join(delimiter));
    const rows = dataRows.map((row) => parseRow(row, readTeam, hasPartners));
    return { rows, ignoredTitles: [], ignoredHeadings: [] };
  }

  const columns = parseColumns(header.cells).map((column) =>
    hasPartners || (column?.playerIndex === 0 && column.field !== 'team') ? column : null,
  );
  if (!hasNameColumn(columns)) {
    refuseList(`Row ${header.rowNumber} has no heading for the names. Call that column “Name”.`);
  }
  const headingCount = countKnownHeadings(header.cells);
  const isRepeatedHeader = ({ cells }: TableRow) => countKnownHeadings(cells) === headingCount;
  return {
    rows: dataRows
      .filter((row) => !isRepeatedHeader(row))
      .map((row) => parseRow(row, (cells) => readColumns(cells, columns), hasPartners)),
    ignoredTitles: titleRows.map(({ cells }) => cells.filter(Boolean).join(' ')),
    ignoredHeadings: header.cells.filter((heading, index) => heading !== '' && !columns[index]),
  };
}

function parseRow(
  { rowNumber, cells }: TableRow,
  readTeam: (cells: string[]) => RawTeam,
  hasPartners: boolean,
): ImportRow {
  try {
    const { name: teamName, players } = readTeam(cells);
    if (players.length > 1 && !hasPartners) {
      throw new RowError('It names more than one player. Put each on a row of their own.');
    }
    assertReadableName(teamName);
    const parsedGuests = players.map(parseGuest);
    return {
      rowNumber,
      teamName,
      guests: parsedGuests.map(({ value }) => value),
      messages: parsedGuests.flatMap(({ warnings }) => warnings),
    };
  } catch (error) {
    if (error instanceof RowError) return createSkippedRow(rowNumber, error.message);
    throw error;
  }
}
