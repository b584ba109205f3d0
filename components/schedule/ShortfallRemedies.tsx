import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import type { CommandInput } from '@/domain/core/commands';
import { formatLocalDay } from '@/domain/format/calendar';
import { formatCount } from '@/domain/format/text';
import type { scheduleCommands } from '@/domain/schedule/commands';
import type { SeasonScope } from '@/domain/schedule/schedule';
import type { Shortfall } from '@/domain/schedule/seasonPlan';
import { formatMatchCount, getSessionNoun } from '@/utils/describePreview';

export type Remedy = Partial<CommandInput<typeof scheduleCommands.generateSchedule>>;

interface ShortfallRemediesProps extends SeasonScope {
  shortfall: Shortfall;
  onSelect(remedy: Remedy): void;
}

export function ShortfallRemedies({
  event,
  competition,
  shortfall,
  onSelect,
}: ShortfallRemediesProps) {
  const { matchCount, overflowCount } = shortfall;
  const { courtCount, extension, roundCount } = shortfall.remedies;
  const advice =
    courtCount || extension || roundCount
      ? 'Any one of these makes it fit.'
      : 'Add days, hours or courts in the league’s settings.';
  return (
    <>
      <Notice
        tone="warning"
        title={`${formatCount(overflowCount, 'match doesn’t', 'matches don’t')} fit`}
        message={`There’s room for ${matchCount - overflowCount} of ${formatMatchCount(matchCount)}. ${advice}`}
      />
      {courtCount !== null && (
        <ListRow
          icon="map-marker-plus-outline"
          title={`Use ${courtCount} courts`}
          subtitle={`${courtCount - event.courtCount} more than now`}
          onPress={() => onSelect({ courtCount })}
        />
      )}
      {extension !== null && (
        <ListRow
          icon="calendar-plus"
          title={`Add ${formatCount(extension.addedDateCount, getSessionNoun(competition))}`}
          subtitle={`The season would end ${formatLocalDay(extension.endDate)}`}
          onPress={() => onSelect({ endDate: extension.endDate })}
        />
      )}
      {roundCount !== null && (
        <ListRow
          icon="playlist-minus"
          title={`Play ${formatCount(roundCount, 'round')}`}
          subtitle={`Instead of ${shortfall.roundCount}`}
          onPress={() => onSelect({ length: 'fill' })}
        />
      )}
    </>
  );
}
