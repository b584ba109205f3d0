import { getDocumentAsync } from 'expo-document-picker';

import { assertImportSize } from '@/domain/rosterImport/readTable';

import { readDocumentText } from './readDocumentText';

/** Android and Windows report a CSV file under any of these types. */
const MIME_TYPES = [
  'text/csv',
  'text/comma-separated-values',
  'text/tab-separated-values',
  'text/plain',
  'application/csv',
  'application/vnd.ms-excel',
];

/** Returns the chosen file's text, or null if the user cancels. An oversized file is not read. */
export async function pickRosterFile(): Promise<string | null> {
  const asset = (await getDocumentAsync({ type: MIME_TYPES })).assets?.[0];
  if (!asset) return null;
  assertImportSize(asset.size ?? 0);
  return readDocumentText(asset);
}
