import type { DocumentPickerAsset } from 'expo-document-picker';

export async function readDocumentText({ file }: DocumentPickerAsset): Promise<string> {
  if (!file) throw new Error('The picked asset has no file');
  return file.text();
}
