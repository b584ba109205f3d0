import { CapacityField, SkillRangeFields } from '@/components/eventForm/EntryFields';
import { FeeFields } from '@/components/eventForm/FeeFields';
import { FormSection } from '@/components/eventForm/FormLayout';
import { FORMAT_AND_ENTRY_FIELDS, SEASON_PAGE } from '@/components/eventForm/formPages';
import { LeagueFormatFields } from '@/components/eventForm/LeagueFormatFields';
import { SeasonSections } from '@/components/eventForm/SeasonSections';
import type { FormPage } from '@/components/eventForm/usePagedForm';
import type { Season } from '@/domain/events/competition';
import type { NewSeasonSettings } from '@/domain/events/newSeason';

import { ArchiveSummary } from './ArchiveSummary';
import { RosterCopyField } from './RosterCopyField';

/** `season` is the one to be archived, in which `teamCount` teams hold a spot. */
export function getNewSeasonPages(
  ownerId: string,
  season: Season,
  teamCount: number,
  usedNames: string[],
): FormPage<keyof NewSeasonSettings>[] {
  return [
    { ...SEASON_PAGE, content: <SeasonSections usedNames={usedNames} /> },
    {
      label: 'Setup',
      fieldNames: FORMAT_AND_ENTRY_FIELDS,
      content: (
        <>
          <FormSection title="How you play">
            <LeagueFormatFields />
          </FormSection>
          <FormSection title="Who can join">
            <SkillRangeFields />
            <CapacityField />
            <FeeFields ownerId={ownerId} />
          </FormSection>
        </>
      ),
    },
    {
      label: 'Roster',
      fieldNames: ['copiesRoster'],
      content: (
        <>
          <FormSection title="Who plays">
            <RosterCopyField season={season} teamCount={teamCount} />
          </FormSection>
          <FormSection title={`What happens to ${season.name}`}>
            <ArchiveSummary season={season} />
          </FormSection>
        </>
      ),
    },
  ];
}
