import type { DocumentPickerAsset } from 'expo-document-picker';
import { File } from 'expo-file-system';

/** The decoder marks each invalid character, so that the preview can name its row. */
export async function readDocumentText({ uri }: DocumentPickerAsset): Promise<string> {
  return new TextDecoder().decode(await new File(uri).bytes());
}
