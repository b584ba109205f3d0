import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { reportShareFailure, type SharedFile } from './sharedFile';

/** Opens the system share sheet. expo-sharing accepts only files. Never rejects. */
export async function shareText(message: string): Promise<void> {
  await Share.share({ message }).catch(reportShareFailure);
}

/** Writes the file to the cache directory and opens the system share sheet. Never rejects. */
export async function shareFile({ fileName, mimeType, content }: SharedFile): Promise<void> {
  try {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  } catch (error) {
    reportShareFailure(error);
  }
}
