import { useState } from 'react';

import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Flex';
import { OptionCardsField } from '@/components/ui/form/OptionCardsField';
import { Sheet } from '@/components/ui/overlay/Sheet';
import { Pill } from '@/components/ui/Pill';
import type { Competition } from '@/domain/events/competition';
import { TEAM_FORMAT_LABELS } from '@/domain/events/labels';
import { formatDateRange } from '@/domain/format/calendar';
import { formatRatingRange } from '@/domain/format/rating';
import { joinDetails } from '@/domain/format/text';

interface CompetitionSwitcherProps {
  competition: Competition;
  competitions: Competition[];
  onSelect(competitionId: string): void;
}

/** Selects a season or a division. Renders nothing if the event has only one. */
export function CompetitionSwitcher({
  competition,
  competitions,
  onSelect,
}: CompetitionSwitcherProps) {
  const [isOpen, setIsOpen] = useState(false);
  if (competitions.length < 2) return null;

  const isSeason = competition.type === 'season';
  const label = isSeason ? 'Season' : 'Division';
  const options = competitions.map((option) => ({
    value: option.id,
    label: option.name,
    description: describeCompetition(option),
  }));

  function selectCompetition(competitionId: string) {
    setIsOpen(false);
    if (competitionId !== competition.id) onSelect(competitionId);
  }

  return (
    <Row isWrapping>
      <Chip
        label={competition.name}
        accessibilityLabel={`${label}: ${competition.name}`}
        icon={isSeason ? 'calendar-range' : 'layers-outline'}
        hasMenu
        onPress={() => setIsOpen(true)}
      />
      {competition.status === 'archived' && <Pill label="Archived" icon="archive-outline" />}
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={label}>
        <OptionCardsField
          label={label}
          isLabelHidden
          options={options}
          value={competition.id}
          onChange={selectCompetition}
        />
      </Sheet>
    </Row>
  );
}

function describeCompetition(competition: Competition): string {
  if (competition.type === 'division') {
    const { teamFormat, skillMin, skillMax } = competition;
    return joinDetails(TEAM_FORMAT_LABELS[teamFormat], formatRatingRange(skillMin, skillMax));
  }
  const { startDate, endDate, status } = competition;
  return joinDetails(formatDateRange(startDate, endDate), status === 'archived' && 'Archived');
}
