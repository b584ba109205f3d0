import type { ReactNode } from 'react';

import type { EventDetails } from '@/domain/events/eventSettings';
import type { LeagueSettings, SeasonSettings } from '@/domain/events/leagueSettings';
import type { TournamentSettings } from '@/domain/events/tournamentSettings';

import { AccessFields } from './AccessFields';
import { BasicsFields } from './BasicsFields';
import { CapacityField, SkillRangeFields } from './EntryFields';
import { FeeFields } from './FeeFields';
import { FormSection } from './FormLayout';
import { LeagueFormatFields } from './LeagueFormatFields';
import { SeasonSections } from './SeasonSections';
import type { FormPage } from './usePagedForm';
import { VenueFields } from './VenueFields';

const ACCESS_AND_VENUE_FIELDS: (keyof EventDetails)[] = [
  'visibility',
  'requiresApproval',
  'venueName',
  'placeName',
  'address',
  'timeZone',
  'courtCount',
];

const TIMING_FIELDS = ['startTime', 'slotMinutes', 'closingDate', 'refundDate'] as const;

const VENUE_SECTION = (
  <FormSection title="Where you play">
    <VenueFields />
  </FormSection>
);

export const FORMAT_AND_ENTRY_FIELDS: (keyof SeasonSettings)[] = [
  'format',
  'teamFormat',
  'schedulingMode',
  'skillMin',
  'skillMax',
  'capacity',
  'feeCents',
];

export const SEASON_PAGE: FormPage<keyof SeasonSettings> = {
  label: 'Season',
  fieldNames: [
    'seasonName',
    'startDate',
    'endDate',
    'playingDays',
    'endTime',
    'skippedDates',
    'scoringRules',
    ...TIMING_FIELDS,
  ],
  content: <SeasonSections />,
};

export function getLeaguePages(ownerId: string): FormPage<keyof LeagueSettings>[] {
  return [
    getBasicsPage('Tuesday Night Doubles'),
    {
      label: 'Setup',
      fieldNames: [...FORMAT_AND_ENTRY_FIELDS, ...ACCESS_AND_VENUE_FIELDS],
      content: (
        <>
          <FormSection title="How you play">
            <LeagueFormatFields />
          </FormSection>
          {VENUE_SECTION}
          <FormSection title="Who can join">
            <SkillRangeFields />
            <CapacityField />
            <AccessFields />
            <FeeFields ownerId={ownerId} />
          </FormSection>
        </>
      ),
    },
    SEASON_PAGE,
  ];
}

/** The content of the last page must include `TournamentDaySection`. */
export function getTournamentPages(lastPage: {
  label: string;
  content: ReactNode;
}): FormPage<keyof TournamentSettings>[] {
  return [
    getBasicsPage('Spring Open'),
    {
      label: 'Setup',
      fieldNames: ACCESS_AND_VENUE_FIELDS,
      content: (
        <>
          {VENUE_SECTION}
          <FormSection title="Who can join">
            <AccessFields />
          </FormSection>
        </>
      ),
    },
    { ...lastPage, fieldNames: ['date', 'autoConfirmMinutes', ...TIMING_FIELDS] },
  ];
}

function getBasicsPage(exampleName: string): FormPage<keyof EventDetails> {
  return {
    label: 'Basics',
    fieldNames: ['name', 'description'],
    content: <BasicsFields exampleName={exampleName} />,
  };
}
