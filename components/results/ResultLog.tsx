import { Fragment } from 'react';

import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Column, Row } from '@/components/ui/Flex';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/constants/theme';
import type { Match, ResultLogEntry } from '@/domain/matches/match';
import { describeResult } from '@/domain/results/describeResult';
import { SIDES } from '@/domain/scoring/scoringRules';
import { useNow } from '@/hooks/useNow';
import { formatVenueDateTime } from '@/utils/formatVenueTime';

interface ActionAppearance {
  title: string;
  icon: IconName;
  tone: Tone;
  isByPlayer?: true;
}

const APPEARANCE_BY_ACTION: Record<ResultLogEntry['action'], ActionAppearance> = {
  submitted: { title: 'Submitted', icon: 'send-outline', tone: 'info', isByPlayer: true },
  confirmed: { title: 'Confirmed', icon: 'check', tone: 'success', isByPlayer: true },
  disputed: { title: 'Disputed', icon: 'flag-outline', tone: 'danger', isByPlayer: true },
  auto_confirmed: { title: 'Confirmed automatically', icon: 'timer-outline', tone: 'success' },
  organizer_confirmed: { title: 'Confirmed by the organizer', icon: 'check', tone: 'success' },
  recorded: { title: 'Final result recorded', icon: 'whistle-outline', tone: 'success' },
  corrected: { title: 'Corrected by the organizer', icon: 'pencil-outline', tone: 'warning' },
  voided: { title: 'Score cleared', icon: 'eraser', tone: 'neutral' },
};

/** Every step that led to the match's result, newest first. */
export function ResultLog({ match }: { match: Match }) {
  if (match.resultLog.length === 0) return null;
  return (
    <>
      <SectionHeader title="Score history" />
      <Card>
        {[...match.resultLog].reverse().map((entry, index) => (
          <Fragment key={entry.number}>
            {index > 0 && <Divider />}
            <LogRow match={match} entry={entry} />
          </Fragment>
        ))}
      </Card>
    </>
  );
}

function LogRow({ match, entry }: { match: Match; entry: ResultLogEntry }) {
  const now = useNow();
  const { title, icon, tone, isByPlayer } = APPEARANCE_BY_ACTION[entry.action];
  const actor = SIDES.flatMap((side) => match.lineups[side].players).find(
    ({ id }) => id === entry.actorId,
  );
  return (
    <Row gap="md" align="flex-start">
      <IconTile icon={icon} tone={tone} />
      <Column gap="none" isFlexible>
        <Text variant="bodyStrong">
          {isByPlayer && actor ? `${title} by ${actor.displayName}` : title}
        </Text>
        {entry.result && <Text variant="secondary">{describeResult(match, entry.result)}</Text>}
        {entry.note !== '' && (
          <Text variant="secondary" color="text">
            “{entry.note}”
          </Text>
        )}
        <Text variant="caption">{formatVenueDateTime(entry.createdAt, match.timeZone, now)}</Text>
      </Column>
    </Row>
  );
}
