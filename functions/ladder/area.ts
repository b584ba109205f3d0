import type { ServerArea } from '@/functions/core/serverArea';

import { acceptChallenge } from './acceptChallenge';
import { acceptTime } from './acceptTime';
import { cancelChallenge } from './cancelChallenge';
import { declineChallenge } from './declineChallenge';
import { keepAgreedTime } from './keepAgreedTime';
import { moveToRung } from './moveToRung';
import { proposeTime } from './proposeTime';
import { sendChallenge } from './sendChallenge';
import { sweepChallenges } from './sweepChallenges';

export const ladderArea: ServerArea = {
  handlers: [
    sendChallenge,
    acceptChallenge,
    declineChallenge,
    cancelChallenge,
    proposeTime,
    acceptTime,
    keepAgreedTime,
    moveToRung,
  ],
  sweeps: [sweepChallenges],
};
