import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { printAsync } from 'expo-print';

import { LIMITS } from '@/domain/core/limits';
import { showErrorToast } from '@/lib/toast';
import { pickRosterFile } from '@/services/pickRosterFile';
import { printHtml } from '@/services/printing';
import { buildMatch } from '@/test/fixtures/matchDocuments';
import { shareFile } from '@/services/sharing';

jest.mock('expo-crypto', () => ({ getRandomValues: (bytes) => bytes.fill(1) }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn() }));
jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('@/lib/toast', () => ({ showErrorToast: jest.fn() }));
jest.mock('@/lib/logError');
jest.mock('@/services/sharing', () => ({ shareFile: jest.fn() }));

const FILE_URI = 'file:///cache/roster.csv';

beforeEach(() => jest.clearAllMocks());

describe('the roster picker', () => {
  test('decodes the chosen file as UTF-8', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: FILE_URI, size: 5 }] });
    File.mockImplementation(() => ({ bytes: async () => Uint8Array.from(Buffer.from('José')) }));

    expect(await pickRosterFile()).toBe('José');
    expect(File).toHaveBeenCalledWith(FILE_URI);
  });

  test('returns null when it is cancelled', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await pickRosterFile()).toBeNull();
  });

  test('refuses an oversized file without reading it', async () => {
    const assets = [{ uri: FILE_URI, size: LIMITS.importBytes + 1 }];
    getDocumentAsync.mockResolvedValue({ canceled: false, assets });

    await expect(pickRosterFile()).rejects.toThrow('more than 1 MB');
    expect(File).not.toHaveBeenCalled();
  });
});

describe('printing', () => {
  test('hands the document to the system dialog', async () => {
    await printHtml('<p>Pool A</p>');
    expect(printAsync).toHaveBeenCalledWith(expect.objectContaining({ html: '<p>Pool A</p>' }));
  });

  test('reports nothing when the dialog is dismissed', async () => {
    printAsync.mockRejectedValueOnce(Object.assign(new Error(), { code: 'ERR_PRINT_INCOMPLETE' }));
    await printHtml('');
    expect(showErrorToast).not.toHaveBeenCalled();
  });

  test('reports a failure', async () => {
    printAsync.mockRejectedValueOnce(new Error('No print service'));
    await printHtml('');
    expect(showErrorToast).toHaveBeenCalledWith('We couldn’t print that. Please try again.');
  });
});

describe('without Web Crypto, as on Hermes', () => {
  const cryptoDescriptor = Object.getOwnPropertyDescriptor(globalThis, 'crypto');
  beforeAll(() => {
    delete globalThis.crypto;
  });
  afterAll(() => {
    Object.defineProperty(globalThis, 'crypto', cryptoDescriptor);
  });

  test('a calendar is still shared', async () => {
    const { shareCalendar } = jest.requireActual('@/services/shareCalendar');
    const match = buildMatch();

    await shareCalendar({
      userId: 'a1',
      matches: [match],
      events: [],
      previousMatches: [],
      now: match.scheduledAt,
    });

    expect(shareFile).toHaveBeenCalledWith(
      expect.objectContaining({
        mimeType: 'text/calendar',
        content: expect.stringContaining('UID:match-1@dinkwell'),
      }),
    );
  });
});
