import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { beforeAll, describe, test } from 'vitest';

import { getUserAccountKey } from '@/domain/account/user';
import { payoutCollection } from '@/domain/payments/payout';
import { createPaidEntry } from '@/test/fixtures/paidEntry';
import { payInFull } from '@/test/fixtures/payments';
import { createRulesClients } from '@/test/support/rulesClients';
import { createTestServer } from '@/test/support/testServer';

const READERS_BY_COLLECTION = {
  balances: ['payer', 'partner', 'organizer'],
  payments: ['payer', 'organizer'],
  ledger: ['payer', 'organizer'],
  payouts: ['organizer'],
  webhookReceipts: [],
};

let clientsByRole, documentIds, entry, payment;

beforeAll(async () => {
  const server = createTestServer();
  entry = await createPaidEntry(server);
  payment = await payInFull(server, entry.team);
  server.setNow(entry.team.refundUntil);
  await server.runSweeps();

  const [payout] = await server.list(payoutCollection);
  const [receipt] = await server.firestore.collection('webhookReceipts').listDocuments();
  documentIds = {
    balances: entry.team.id,
    payments: payment.id,
    ledger: payment.id,
    payouts: payout.id,
    webhookReceipts: receipt.id,
  };
  const getClient = await createRulesClients(server);
  clientsByRole = {
    payer: getClient(entry.dana.id),
    partner: getClient(entry.sam.id),
    organizer: getClient(entry.organizer.id),
    stranger: getClient('stranger'),
    signedOut: getClient(null),
  };
});

describe.each(Object.entries(READERS_BY_COLLECTION))('%s', (collectionName, readerRoles) => {
  test('only those concerned read a document', async () => {
    for (const [role, client] of Object.entries(clientsByRole)) {
      const assertAccess = readerRoles.includes(role) ? assertSucceeds : assertFails;
      await assertAccess(getDoc(doc(client, collectionName, documentIds[collectionName])));
    }
  });

  test('a player cannot list the event’s documents', async () => {
    const reference = collection(clientsByRole.payer, collectionName);
    await assertFails(getDocs(query(reference, where('eventId', '==', entry.event.id))));
  });

  test('no client creates, changes or deletes a document', async () => {
    const fields = { eventId: entry.event.id, payerId: entry.dana.id, amountCents: 1 };
    for (const client of Object.values(clientsByRole)) {
      const reference = doc(client, collectionName, documentIds[collectionName]);
      await assertFails(setDoc(doc(client, collectionName, 'new'), fields));
      await assertFails(updateDoc(reference, fields));
      await assertFails(deleteDoc(reference));
    }
  });
});

test('only the payer lists their payments', async () => {
  const listPayments = (client) =>
    getDocs(query(collection(client, 'payments'), where('payerId', '==', entry.dana.id)));
  await assertSucceeds(listPayments(clientsByRole.payer));
  await assertFails(listPayments(clientsByRole.partner));
});

test('only a member lists their balances', async () => {
  const memberFilter = where('memberIds', 'array-contains', entry.sam.id);
  const listBalances = (client) => getDocs(query(collection(client, 'balances'), memberFilter));
  await assertSucceeds(listBalances(clientsByRole.partner));
  await assertFails(listBalances(clientsByRole.stranger));
});

test('no client sets a registration’s paymentStatus', async () => {
  for (const client of Object.values(clientsByRole)) {
    await assertFails(
      updateDoc(doc(client, 'registrations', payment.registrationId), { paymentStatus: 'paid' }),
    );
  }
});

test('an organizer cannot set their own payout account', async () => {
  const reference = doc(clientsByRole.organizer, getUserAccountKey(entry.organizer.id).path);
  await assertFails(updateDoc(reference, { payoutAccountId: 'acct_other' }));
});
