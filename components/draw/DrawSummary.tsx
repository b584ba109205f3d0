import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Flex';
import { IconRow } from '@/components/ui/IconRow';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { formatDay, formatTime } from '@/domain/format/instant';
import { formatCount } from '@/domain/format/text';
import type { Roster } from '@/domain/roster/roster';
import type { DrawPreview } from '@/domain/tournaments/drawPreview';
import { createPools } from '@/domain/tournaments/pools';
import { listPoolSeedRows } from '@/utils/describeDraw';
import { describeWait, formatCountRange, formatMatchCount } from '@/utils/describePreview';
import { formatVenueTime } from '@/utils/formatVenueTime';

export function DrawSummary({ preview, timeZone }: { preview: DrawPreview; timeZone: string }) {
  const { matchCount, startsAt, endsAt, finalsEndAt, matchesPerEntrant, unpaidTeamCount } = preview;

  function formatEndTime(timestamp: number): string {
    const day = formatDay(timestamp, timeZone);
    const time = formatVenueTime(timestamp, timeZone);
    return day === formatDay(startsAt, timeZone) ? time : `${time} on ${day}`;
  }

  return (
    <>
      <Column gap="sm">
        <IconRow
          icon="clock-outline"
          color="text"
          text={`${formatMatchCount(matchCount)}, from ${formatTime(startsAt, timeZone)} to ${formatEndTime(endsAt)}.`}
        />
        <IconRow
          icon="scale-balance"
          color="text"
          text={`Everyone plays ${formatCountRange(matchesPerEntrant, 'match', 'matches')} in their pool.`}
        />
        <IconRow icon="timer-sand" color="text" text={describeWait(preview.longestWaitMs)} />
        <IconRow
          icon="flag-checkered"
          color="text"
          text={`Expect medals at about ${formatEndTime(finalsEndAt)}.`}
        />
        <IconRow
          icon="bell-outline"
          color="text"
          text="Registration closes, and we tell the players."
        />
      </Column>
      {unpaidTeamCount > 0 && (
        <Notice
          tone="warning"
          message={`${formatCount(unpaidTeamCount, 'unpaid entry', 'unpaid entries')} will be removed, and any part paid is refunded. To keep one, record its payment under Payouts first.`}
        />
      )}
    </>
  );
}

export function PoolLists({ roster, poolSize }: { roster: Roster; poolSize: number }) {
  const pools = createPools(roster, poolSize);
  const seedRows = listPoolSeedRows(roster, pools);
  return (
    <Card>
      {pools.map(({ label, teamIds }) => (
        <ListRow
          key={label}
          title={`Pool ${label}`}
          subtitle={seedRows
            .filter(({ teamId }) => teamIds.includes(teamId))
            .map(({ seed, name }) => `${seed}. ${name}`)
            .join('\n')}
        />
      ))}
    </Card>
  );
}
