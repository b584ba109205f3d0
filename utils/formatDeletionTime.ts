import { getDeletionTime } from '@/domain/account/deletion';
import { formatDateTime } from '@/domain/format/instant';

/** When a deletion requested at `requestedAt` is carried out, in the phone's time zone. */
export function formatDeletionTime(requestedAt: number): string {
  return formatDateTime(getDeletionTime(requestedAt), 'system');
}
