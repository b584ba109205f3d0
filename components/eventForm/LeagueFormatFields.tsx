import { useController, useFormContext, useWatch } from 'react-hook-form';

import { FormSegmentedField } from '@/components/ui/form/boundFields';
import { SelectField } from '@/components/ui/form/SelectField';
import type { LeagueFormat } from '@/domain/events/event';
import { LEAGUE_FORMAT_LABELS } from '@/domain/events/labels';
import { TEAM_FORMATS_BY_LEAGUE_FORMAT, type SeasonSettings } from '@/domain/events/leagueSettings';

import { TeamFormatField } from './EntryFields';

const FORMATS: LeagueFormat[] = ['round_robin', 'singles', 'doubles', 'mixed_doubles', 'ladder'];

const FORMAT_HINTS: Record<LeagueFormat, string> = {
  round_robin: 'Everyone plays everyone over the season.',
  singles: 'One against one, ranked by wins.',
  doubles: 'Teams of two, with fixed or rotating partners.',
  mixed_doubles: 'Mixed teams of two, with fixed or rotating partners.',
  ladder: 'Players challenge up to 3 rungs above and agree their own times.',
};

const SCHEDULING_OPTIONS = [
  { value: 'auto_rr', label: 'Auto round robin' },
  { value: 'manual', label: 'By hand' },
];

const SCHEDULING_HINTS: Record<SeasonSettings['schedulingMode'], string> = {
  auto_rr: 'Dinkwell fills your dates and courts. You can still move any match.',
  manual: 'You add each match yourself.',
};

export function LeagueFormatFields() {
  const { control } = useFormContext<SeasonSettings>();
  const format = useController({ control, name: 'format' });
  const teamFormat = useController({ control, name: 'teamFormat' });
  const schedulingMode = useWatch({ control, name: 'schedulingMode' });
  const teamFormats = TEAM_FORMATS_BY_LEAGUE_FORMAT[format.field.value];
  const impliesTeamFormat = teamFormats.length === 1;
  const impliedError = impliesTeamFormat ? teamFormat.fieldState.error : undefined;

  function changeFormat(newFormat: LeagueFormat) {
    const permittedFormats = TEAM_FORMATS_BY_LEAGUE_FORMAT[newFormat];
    format.field.onChange(newFormat);
    if (!permittedFormats.includes(teamFormat.field.value)) {
      teamFormat.field.onChange(permittedFormats[0]);
    }
  }

  return (
    <>
      <SelectField
        label="League format"
        options={FORMATS.map((value) => ({ value, label: LEAGUE_FORMAT_LABELS[value] }))}
        value={format.field.value}
        onChange={changeFormat}
        hint={FORMAT_HINTS[format.field.value]}
        error={(format.fieldState.error ?? impliedError)?.message}
      />
      {!impliesTeamFormat && <TeamFormatField teamFormats={teamFormats} />}
      {format.field.value !== 'ladder' && (
        <FormSegmentedField
          control={control}
          name="schedulingMode"
          label="Scheduling"
          options={SCHEDULING_OPTIONS}
          hint={SCHEDULING_HINTS[schedulingMode]}
        />
      )}
    </>
  );
}
