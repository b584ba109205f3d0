import Papa from 'papaparse';

export type CsvCell = string | number | null;

/** Makes Excel read the file as UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Text that a spreadsheet would evaluate. A plain negative number is left as it is. */
const FORMULA_PATTERN = /^(?!-\d+(\.\d+)?$)(\s*[=+\-@＝＋－＠]|[\t\r\n])/;

/** Serializes a table. A cell that could run as a formula gets a leading apostrophe. */
export function createCsv(header: string[], rows: CsvCell[][]): string {
  return BYTE_ORDER_MARK + Papa.unparse([header, ...rows], { escapeFormulae: FORMULA_PATTERN });
}
