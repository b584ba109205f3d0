import type { DocumentPickerAsset } from 'expo-document-picker';
import { File } from 'expo-file-system';

/** `File.text` rejects invalid UTF-8 on iOS, whereas the decoder marks only the bad characters. */
export async function readDocumentText({ uri }: DocumentPickerAsset): Promise<string> {
  return new TextDecoder().decode(await new File(uri).bytes());
}
