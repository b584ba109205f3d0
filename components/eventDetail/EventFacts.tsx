import capitalize from 'lodash/capitalize';
import sumBy from 'lodash/sumBy';

import { FactGrid, type Fact } from '@/components/ui/FactGrid';
import { describeFee, describeSkillRange } from '@/domain/discover/eventListing';
import { getEntrantNoun } from '@/domain/events/labels';
import { countSpotsTaken } from '@/domain/roster/roster';
import type { EventParticipations } from '@/hooks/useParticipations';

export function EventFacts({ participations }: Pick<EventParticipations, 'participations'>) {
  const [{ event, competition }] = participations;
  const { pointsToWin, winBy } = competition.scoringRules;
  const takenCount = sumBy(participations, ({ roster }) => countSpotsTaken(roster));
  const occupancy = `${takenCount} of ${sumBy(event.summary.competitions, 'capacity')}`;

  const formatFacts: Fact[] =
    event.type === 'league'
      ? [
          { label: capitalize(`${getEntrantNoun(competition.teamFormat)}s`), value: occupancy },
          { label: 'Games', value: `To ${pointsToWin}, win by ${winBy}` },
        ]
      : [
          { label: 'Spots taken', value: occupancy },
          { label: 'Divisions', value: String(participations.length) },
        ];

  return (
    <FactGrid
      facts={[
        { label: 'Skill', value: describeSkillRange(event) },
        { label: 'Entry', value: describeFee(event) },
        ...formatFacts,
      ]}
    />
  );
}
