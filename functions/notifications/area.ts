import { HttpsError, onCall } from 'firebase-functions/v2/https';

import { notificationJob } from './notifyUsers';
import { releasePushTokenSchema } from '@/domain/notifications/pushToken';
import type { ServerArea } from '@/functions/core/serverArea';

import { releasePushToken } from './releasePushToken';
import { sendMatchReminders } from './sendMatchReminders';

export const notificationsArea: ServerArea = {
  sweeps: [sendMatchReminders],
  jobs: [notificationJob],
  createEndpoints: (server) => ({
    releasePushToken: onCall(({ data }) => {
      const request = releasePushTokenSchema.safeParse(data);
      if (!request.success) throw new HttpsError('invalid-argument', 'token is not a push token');
      return releasePushToken(server, request.data.token);
    }),
  }),
};
