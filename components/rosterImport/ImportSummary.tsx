import { GuestFeeNotice } from '@/components/guests/GuestFeeNotice';
import { Row } from '@/components/ui/Flex';
import { Hero } from '@/components/ui/Hero';
import { IconRow } from '@/components/ui/IconRow';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import type { Competition } from '@/domain/events/competition';
import { formatCount, formatList } from '@/domain/format/text';
import { isEmailContact } from '@/domain/guests/contact';
import type { TeamStatus } from '@/domain/roster/team';
import { quoteValue } from '@/domain/rosterImport/importRow';
import { listPlannedGuests, type ImportPlan } from '@/domain/rosterImport/planImport';

const MAX_LISTED_VALUE_COUNT = 6;

export function ImportSummary({
  plan,
  competition,
}: {
  plan: ImportPlan;
  competition: Competition;
}) {
  const guests = listPlannedGuests(plan);
  const countTeams = (status: TeamStatus) =>
    plan.teams.filter((team) => team.status === status).length;
  const counts = [
    { count: guests.filter(({ contact }) => contact !== '').length, label: 'to invite' },
    { count: countTeams('waitlist'), label: 'for the waitlist' },
    { count: countTeams('forming'), label: 'without a partner' },
  ].filter(({ count }) => count > 0);
  const ignoredValues = [...plan.ignoredHeadings, ...plan.ignoredTitles];

  return (
    <>
      <Hero>
        <Text variant="secondary">Nothing is saved until you add them</Text>
        <Text variant="score">{formatCount(guests.length, 'player')} ready</Text>
        {counts.length > 0 && (
          <Row isWrapping>
            {counts.map(({ count, label }) => (
              <Pill key={label} label={`${count} ${label}`} />
            ))}
          </Row>
        )}
      </Hero>
      <GuestFeeNotice competition={competition} />
      {ignoredValues.length > 0 && (
        <IconRow icon="eye-off-outline" text={`Not imported: ${formatValues(ignoredValues)}`} />
      )}
      {guests.some(({ contact }) => isEmailContact(contact)) && (
        <IconRow
          icon="shield-lock-outline"
          text="Only e-mail addresses with an account get an invite. For privacy, we don’t show which do."
        />
      )}
    </>
  );
}

function formatValues(values: string[]): string {
  const listedValues = values.slice(0, MAX_LISTED_VALUE_COUNT).map(quoteValue);
  const remainingCount = values.length - listedValues.length;
  return formatList(
    remainingCount > 0 ? [...listedValues, `${remainingCount} more`] : listedValues,
  );
}
