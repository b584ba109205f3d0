import kebabCase from 'lodash/kebabCase';

import { shareFile } from './sharing';

/** Shares `csv` as a file whose name is derived from `title`. */
export function shareCsv(title: string, csv: string): Promise<void> {
  return shareFile({ fileName: `${kebabCase(title)}.csv`, mimeType: 'text/csv', content: csv });
}
