import { initializeApp } from 'firebase/app';
import { getFirestore, setLogLevel } from 'firebase/firestore/lite';

import { CommandError } from '@/domain/core/CommandError';
import { createFirebaseTransport } from '@/services/scoreSync/firebaseTransport';
import { buildSequence } from '@/test/fixtures/scoringDocuments';

// Runs the React Native build of Firestore Lite against a mocked `fetch`.
jest.mock('firebase/firestore', () => ({}));

const SEQUENCE = buildSequence({ id: 'sequence-1', entries: 'AB' });
const mockFetch = jest.spyOn(globalThis, 'fetch');
const transport = createFirebaseTransport(
  {
    auth: { currentUser: { uid: 'a1' }, authStateReady: jest.fn() },
    firestoreLite: getFirestore(initializeApp({ projectId: 'demo-dinkwell' })),
  },
  'a1',
);

beforeAll(() => setLogLevel('silent'));

beforeEach(() => {
  mockFetch.mockReset().mockResolvedValue(new Response('{}'));
});

test('updateEntries sends only the entries field', async () => {
  await transport.updateEntries('match-1', SEQUENCE);

  const [[, { body }]] = mockFetch.mock.calls;
  expect(JSON.parse(body).writes).toMatchObject([
    {
      update: { fields: { entries: { stringValue: 'AB' } } },
      updateMask: { fieldPaths: ['entries'] },
    },
  ]);
});

test('a denied update is a refusal', async () => {
  mockFetch.mockResolvedValue(new Response('{}', { status: 403 }));

  await expect(transport.updateEntries('match-1', SEQUENCE)).rejects.toBeInstanceOf(CommandError);
});

test('a network failure is not a refusal', async () => {
  mockFetch.mockRejectedValue(new TypeError('Network request failed'));

  await expect(transport.updateEntries('match-1', SEQUENCE)).rejects.not.toBeInstanceOf(
    CommandError,
  );
});
