import { useState } from 'react';

import { ScoreLines } from '@/components/match/ScoreLines';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/overlay/Sheet';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { formatDay } from '@/domain/format/instant';
import { joinDetails } from '@/domain/format/text';
import type { Match } from '@/domain/matches/match';
import { describeOwnResult } from '@/domain/results/describeResult';
import { getOppositeSide } from '@/domain/scoring/scoringRules';
import { useNow } from '@/hooks/useNow';
import { usePlayerResults } from '@/hooks/usePlayerResults';
import { describeAutoConfirm } from '@/utils/describeMatch';

import { DisputeSheet } from './DisputeSheet';

/** A row for a Card that lets the player confirm or dispute the other side's score in place. */
export function PendingConfirmationRow({ match }: { match: Match }) {
  const { opposingSubmission, hasQueuedCommand, queueConfirmation } = usePlayerResults(match);
  const [openSheet, setOpenSheet] = useState<'review' | 'dispute' | null>(null);
  const now = useNow();
  if (!opposingSubmission) return null;

  const question = `${describeOwnResult(opposingSubmission, getOppositeSide(opposingSubmission.side))}?`;
  const senderName = match.lineups[opposingSubmission.side].name;
  const closeSheet = () => setOpenSheet(null);

  function confirmScore() {
    queueConfirmation();
    closeSheet();
  }

  const reviewButton = (
    <Button
      label="Review"
      accessibilityLabel={`Review the score from ${senderName}`}
      variant="outline"
      size="small"
      onPress={() => setOpenSheet('review')}
    />
  );
  const responseButtons = (
    <ButtonRow>
      <Button
        label="Dispute"
        variant="outline"
        isFlexible
        onPress={() => setOpenSheet('dispute')}
      />
      <Button label="Confirm" isFlexible onPress={confirmScore} />
    </ButtonRow>
  );

  return (
    <>
      <ListRow
        icon="check-decagram-outline"
        tone="warning"
        title={question}
        subtitle={`Sent by ${senderName}`}
        action={hasQueuedCommand ? <Pill label="Answered" icon="clock-outline" /> : reviewButton}
      />
      <Sheet
        isOpen={openSheet === 'review'}
        onClose={closeSheet}
        title={question}
        subtitle={joinDetails(match.eventName, formatDay(match.scheduledAt, match.timeZone))}
        footer={responseButtons}
      >
        <Card>
          <ScoreLines match={match} />
        </Card>
        <Text variant="secondary">
          Sent by {senderName}. {describeAutoConfirm(match, now)}
        </Text>
      </Sheet>
      <DisputeSheet match={match} isOpen={openSheet === 'dispute'} onClose={closeSheet} />
    </>
  );
}
