import { useFormContext, useWatch } from 'react-hook-form';

import { FormSwitchField } from '@/components/ui/form/boundFields';
import { IconRow } from '@/components/ui/IconRow';
import type { Season } from '@/domain/events/competition';
import { getEntrantNoun } from '@/domain/events/labels';
import type { NewSeasonSettings } from '@/domain/events/newSeason';
import { formatLocalDay } from '@/domain/format/calendar';
import { formatMoney } from '@/domain/format/money';
import { formatCount } from '@/domain/format/text';
import { isLadderSeason } from '@/domain/ladder/ladder';
import { canCopyRoster } from '@/domain/roster/rosterCopy';

interface RosterCopyFieldProps {
  season: Season;
  /** The number of teams that hold a spot in `season`. */
  teamCount: number;
}

export function RosterCopyField({ season, teamCount }: RosterCopyFieldProps) {
  const { control } = useFormContext<NewSeasonSettings>();
  const [copiesRoster, format, teamFormat, feeCents, startDate] = useWatch({
    control,
    name: ['copiesRoster', 'format', 'teamFormat', 'feeCents', 'startDate'],
  });
  const entrantNoun = getEntrantNoun(season.teamFormat);
  const isCompatible = canCopyRoster(season.teamFormat, teamFormat);
  const isCopied = copiesRoster && isCompatible;

  function getHint() {
    if (teamCount === 0) return `Nobody has a spot in ${season.name}.`;
    if (!isCompatible) return 'Unavailable when you change to or from doubles.';
    if (!copiesRoster) return 'The season starts empty, and we’ll invite your players to sign up.';
    const subject = formatCount(teamCount, `${entrantNoun} keeps`, `${entrantNoun}s keep`);
    return `${subject} a spot, starting at 0–0. Anyone on the waitlist signs up again.`;
  }

  return (
    <>
      <FormSwitchField
        control={control}
        name="copiesRoster"
        label="Copy the roster"
        hint={getHint()}
        isDisabled={!copiesRoster && (teamCount === 0 || !isCompatible)}
      />
      {isCopied && feeCents > 0 && (
        <IconRow
          icon="credit-card-clock-outline"
          text={`Each ${entrantNoun} owes ${formatMoney(feeCents, season.currency)} by the start on ${formatLocalDay(startDate)}, or its spot is released.`}
        />
      )}
      {isCopied && format === 'ladder' && isLadderSeason(season) && (
        <IconRow icon="stairs-up" text="Everyone starts on the rung they finished on." />
      )}
    </>
  );
}
