import maxBy from 'lodash/maxBy';
import orderBy from 'lodash/orderBy';
import Papa from 'papaparse';

import { cleanLine, removeTerminalSequences } from '@/domain/core/cleanText';
import { CommandError } from '@/domain/core/CommandError';
import { LIMITS } from '@/domain/core/limits';
import { getItem } from '@/domain/engine/getItem';
import { formatCount } from '@/domain/format/text';

import { countKnownHeadings } from './columns';

export interface TableRow {
  /** Counts from 1 and includes empty rows, as a spreadsheet does. */
  rowNumber: number;
  cells: string[];
}

interface Table {
  delimiter: string;
  /** The rows above `header`. */
  titleRows: TableRow[];
  header: TableRow | null;
  dataRows: TableRow[];
}

/** In order of preference. A comma is last because names and ratings contain commas too. */
const DELIMITERS = ['\t', ';', '|', ','];
const SAMPLE_ROW_COUNT = 20;

export function refuseList(message: string): never {
  throw new CommandError('invalid-argument', message);
}

export function assertImportSize(byteCount: number): void {
  if (byteCount <= LIMITS.importBytes) return;
  refuseList('That’s more than 1 MB. Keep only the rows and columns you need.');
}

/** Splits `text` into non-empty rows of trimmed cells. Refuses text that is not a usable table. */
export function readTable(text: string): Table {
  assertImportSize(new TextEncoder().encode(text.slice(0, LIMITS.importBytes + 1)).length);
  if (text.includes('\0')) {
    refuseList(
      'We can’t read that file. Save it as “CSV UTF-8”, or copy its cells and paste them.',
    );
  }
  // A color code can contain a semicolon, so it is removed before the text is split.
  const normalizedText = removeTerminalSequences(text).replace(/\r+\n?/g, '\n');
  const delimiter = chooseDelimiter(normalizedText);
  const rows = parseRows(normalizedText, delimiter);
  const header = findHeader(rows);
  const headerIndex = header ? rows.indexOf(header) : -1;
  const dataRows = rows.slice(headerIndex + 1);
  if (dataRows.length > LIMITS.importRows) {
    refuseList(`That’s more than ${formatCount(LIMITS.importRows, 'row')}. Use a shorter list.`);
  }
  return { delimiter, titleRows: rows.slice(0, Math.max(0, headerIndex)), header, dataRows };
}

/** Papa's own guess needs rows of equal length, which a title or a list of names does not have. */
function chooseDelimiter(text: string): string {
  const candidates = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(text.trim(), { delimiter, preview: SAMPLE_ROW_COUNT });
    return {
      delimiter,
      headingCount: Math.max(0, ...data.map(countKnownHeadings)),
      splitRowCount: data.filter((cells) => cells.length > 1).length,
      hasHeadingOnly: data.some((cells) => cells.length === 1 && countKnownHeadings(cells) === 1),
    };
  });
  // Under a lone heading, each line is one value, such as "Reyes, Dana".
  const isSingleColumn = candidates.every(
    ({ headingCount, hasHeadingOnly }) => headingCount === 1 && hasHeadingOnly,
  );
  if (isSingleColumn) return '\t';
  return getItem(orderBy(candidates, ['headingCount', 'splitRowCount'], ['desc', 'desc']), 0)
    .delimiter;
}

/** Stops early once the row limit is certain to be exceeded. */
function parseRows(text: string, delimiter: string): TableRow[] {
  const rows: TableRow[] = [];
  let rowNumber = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    step({ data, errors }, parser) {
      rowNumber += 1;
      if (errors.length > 0) {
        refuseList(`Row ${rowNumber} has a stray quotation mark ("). Remove it and try again.`);
      }
      const cells = data.map(cleanCell);
      if (cells.some((cell) => cell !== '')) rows.push({ rowNumber, cells });
      if (rows.length > LIMITS.importRows + SAMPLE_ROW_COUNT) parser.abort();
    },
  });
  return rows;
}

/** An inner line break stays. */
function cleanCell(cell: string): string {
  return cell.normalize('NFC').split('\n').map(cleanLine).filter(Boolean).join('\n');
}

function findHeader(rows: TableRow[]): TableRow | null {
  const countHeadings = ({ cells }: TableRow) => countKnownHeadings(cells);
  const header = maxBy(rows.slice(0, SAMPLE_ROW_COUNT), countHeadings);
  return header && countHeadings(header) > 0 ? header : null;
}
