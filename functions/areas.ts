import { accountArea } from './account/area';
import type { ServerArea } from './core/serverArea';

export const SERVER_AREAS: ServerArea[] = [accountArea];
