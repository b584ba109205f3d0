import type { ComponentProps } from 'react';

import { Notice } from '@/components/ui/Notice';
import { formatCount } from '@/domain/format/text';
import { listUnpaidTeamIds } from '@/domain/roster/holds';
import type { Roster } from '@/domain/roster/roster';

interface UnpaidEntriesNoticeProps extends Pick<ComponentProps<typeof Notice>, 'action'> {
  roster: Roster;
}

/** Explains why a schedule or a draw has fewer teams than `roster`. */
export function UnpaidEntriesNotice({ roster, action }: UnpaidEntriesNoticeProps) {
  const unpaidCount = listUnpaidTeamIds(roster).length;
  if (unpaidCount === 0) return null;
  return (
    <Notice
      tone="warning"
      message={`${formatCount(unpaidCount, 'unpaid entry is', 'unpaid entries are')} left out. To include one, record its payment under Payouts first.`}
      action={action}
    />
  );
}
