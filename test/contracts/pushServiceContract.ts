import { randomUUID } from 'node:crypto';

import { describe, expect, onTestFinished, test, vi } from 'vitest';

import type { PushMessage, PushReceiver, PushSender } from '@/domain/notifications/PushService';

const DELIVERY_TIMEOUT_MS = 30_000;

const PAYLOAD = {
  title: 'New court · Café League',
  body: 'You’re on Court 4.\nSee you there.',
  path: '/event/league-1/matches?competitionId=season-1',
};

/** Drives a vendor's test mode or simulator. */
export interface PushHarness {
  sender: PushSender;
  /** Creates a device whose user grants permission. */
  createDevice(): PushReceiver;
  /** Adds to the `pushTokens` that `sender` reads. */
  storeToken(userId: string, token: string): Promise<void>;
  /** Taps the latest push of `userId` in the system tray. */
  tapLastPush(userId: string): Promise<void>;
}

function collectMessages(receiver: PushReceiver) {
  const messages: PushMessage[] = [];
  const unsubscribe = receiver.onReceive((message) => messages.push(message));
  onTestFinished(unsubscribe);
  const waitForMessage = (predicate = (_message: PushMessage) => true) =>
    vi.waitUntil(() => messages.find(predicate), DELIVERY_TIMEOUT_MS);
  return { messages, unsubscribe, waitForMessage };
}

/** Declares the tests that every `PushService` adapter must pass. */
export function describePushServiceContract(
  name: string,
  createHarness: () => Promise<PushHarness>,
) {
  async function registerDevice(harness: PushHarness, userId = randomUUID()) {
    const receiver = harness.createDevice();
    const token = await receiver.register();
    await harness.storeToken(userId, token);
    return { harness, sender: harness.sender, receiver, token, userId };
  }

  const setUpDevice = async () => registerDevice(await createHarness());

  describe(`PushService contract: ${name}`, () => {
    test('a device keeps its token', async () => {
      const { receiver, token } = await setUpDevice();
      expect(token).toEqual(expect.any(String));
      expect(await receiver.register()).toBe(token);
    });

    test('every device of the user receives the message unchanged', async () => {
      const { harness, sender, receiver, userId } = await setUpDevice();
      const subscriptions = [receiver, (await registerDevice(harness, userId)).receiver].map(
        collectMessages,
      );
      await sender.send(userId, 'result', PAYLOAD);
      for (const { waitForMessage } of subscriptions) {
        expect(await waitForMessage()).toEqual({
          kind: 'result',
          payload: PAYLOAD,
          wasOpened: false,
        });
      }
    });

    test('a device does not receive the messages of another user', async () => {
      const { harness, sender, receiver, userId } = await setUpDevice();
      const { messages, waitForMessage } = collectMessages(receiver);
      await sender.send((await registerDevice(harness)).userId, 'payment', PAYLOAD);
      await sender.send(userId, 'result', PAYLOAD);
      await waitForMessage(({ kind }) => kind === 'result');
      expect(messages).toHaveLength(1);
    });

    test('sending to a user without tokens succeeds', async () => {
      const { sender } = await createHarness();
      await expect(sender.send(randomUUID(), 'result', PAYLOAD)).resolves.toBeUndefined();
    });

    test('an unknown token does not block the others', async () => {
      const harness = await createHarness();
      const userId = randomUUID();
      await harness.storeToken(userId, 'uninstalled-device');
      const { waitForMessage } = collectMessages((await registerDevice(harness, userId)).receiver);
      await harness.sender.send(userId, 'result', PAYLOAD);
      expect(await waitForMessage()).toMatchObject({ kind: 'result' });
    });

    test('an unsubscribed handler receives nothing', async () => {
      const { sender, receiver, userId } = await setUpDevice();
      const { messages, unsubscribe } = collectMessages(receiver);
      unsubscribe();
      const { waitForMessage } = collectMessages(receiver);
      await sender.send(userId, 'result', PAYLOAD);
      await waitForMessage();
      expect(messages).toEqual([]);
    });

    test('a tap before any subscription reaches only the first subscriber', async () => {
      const { harness, sender, receiver, userId } = await setUpDevice();
      await sender.send(userId, 'invite', PAYLOAD);
      await harness.tapLastPush(userId);

      const first = collectMessages(receiver);
      expect(await first.waitForMessage(({ wasOpened }) => wasOpened)).toMatchObject({
        payload: PAYLOAD,
      });
      first.unsubscribe();

      const second = collectMessages(receiver);
      await sender.send(userId, 'result', PAYLOAD);
      await second.waitForMessage(({ kind }) => kind === 'result');
      expect(second.messages).toHaveLength(1);
    });
  });
}
