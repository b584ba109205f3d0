import type { ServerArea } from '@/functions/core/serverArea';

import { createProfile } from './createProfile';

export const accountArea: ServerArea = { handlers: [createProfile] };
