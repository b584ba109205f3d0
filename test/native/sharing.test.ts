import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { showErrorToast } from '@/lib/toast';
import { shareImage } from '@/services/shareImage';
import { shareFile, shareText } from '@/services/sharing';

const mockContentByUri = new Map();

jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: function createFile(directory, fileName) {
    const uri = `${directory}/${fileName}`;
    return { uri, create: jest.fn(), write: (content) => mockContentByUri.set(uri, content) };
  },
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
jest.mock('@/lib/toast', () => ({ showErrorToast: jest.fn() }));
jest.mock('@/lib/logError');

test('text goes to the system share sheet', async () => {
  const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await shareText('Join us');
  expect(shareSpy).toHaveBeenCalledWith({ message: 'Join us' });
});

test('a captured view is shared as a file of its decoded bytes', async () => {
  const pngSignature = [0x89, 0x50, 0x4e, 0x47];
  captureRef.mockResolvedValue(Buffer.from(pngSignature).toString('base64'));

  await shareImage({}, 'invite.png');

  expect([...mockContentByUri.get('file:///cache/invite.png')]).toEqual(pngSignature);
  expect(shareAsync).toHaveBeenCalledWith('file:///cache/invite.png', { mimeType: 'image/png' });
});

test('a failure to share is shown to the user', async () => {
  shareAsync.mockRejectedValueOnce(new Error('No app can open this file'));
  await shareFile({ fileName: 'roster.csv', mimeType: 'text/csv', content: 'Name' });
  expect(showErrorToast).toHaveBeenCalledWith('We couldn’t share that. Please try again.');
});
