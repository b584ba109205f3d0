import type { ServerArea } from '@/functions/core/serverArea';

import { redeemInviteCode } from './redeemInviteCode';
import { replaceInviteCode } from './replaceInviteCode';

export const invitesArea: ServerArea = { handlers: [redeemInviteCode, replaceInviteCode] };
