import { useState } from 'react';

import { Column } from '@/components/ui/Flex';
import { SelectField } from '@/components/ui/form/SelectField';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { AdminScope } from '@/context/AdminScopeContext';

import { useExportOptions, type ExportOption } from './useExportOptions';

export function ExportOptions({
  event,
  competition: initialCompetition,
  competitions,
}: AdminScope) {
  const [competitionId, setCompetitionId] = useState(initialCompetition.id);
  const competition = competitions.find(({ id }) => id === competitionId) ?? initialCompetition;
  const { printOptions, csvOptions, errorMessage, retry } = useExportOptions(event, competition);

  return (
    <>
      {competitions.length > 1 && (
        <SelectField<string>
          label={competition.type === 'season' ? 'Season' : 'Division'}
          options={competitions.map(({ id, name }) => ({ value: id, label: name }))}
          value={competition.id}
          onChange={setCompetitionId}
        />
      )}
      {errorMessage && (
        <Notice tone="danger" message={errorMessage} action={{ label: 'Retry', onPress: retry }} />
      )}
      <OptionGroup title="Print or save as PDF" verb="Print" options={printOptions} />
      <OptionGroup title="Export for a spreadsheet (CSV)" verb="Export" options={csvOptions} />
    </>
  );
}

interface OptionGroupProps {
  title: string;
  /** Starts each option's accessible name. */
  verb: string;
  options: ExportOption[];
}

function OptionGroup({ title, verb, options }: OptionGroupProps) {
  return (
    <Column gap="sm">
      <Text variant="label" color="muted" role="heading">
        {title}
      </Text>
      {options.map((option) => (
        <ListRow
          key={option.title}
          {...option}
          tone={option.onPress ? 'info' : 'neutral'}
          accessibilityLabel={`${verb} ${option.title.toLowerCase()}`}
        />
      ))}
    </Column>
  );
}
