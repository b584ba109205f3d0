import { Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { joinDetails } from '@/domain/format/text';
import type { ChallengeTurn } from '@/domain/ladder/challengeTurn';
import type { LadderContext } from '@/domain/ladder/ladder';
import { findTeam } from '@/domain/roster/roster';
import { useFormSheet } from '@/hooks/useFormSheet';
import { useMatch } from '@/slices/matchesApi';
import { formatCourt, getStatusBadge } from '@/utils/describeMatch';
import { formatVenueDateTime } from '@/utils/formatVenueTime';
import { describeChallengeDeadline, getChallengeHeadline } from '@/utils/ladder/describeChallenge';

import { ChallengeButtons } from './ChallengeButtons';
import { ProposeTimeSheet } from './ProposeTimeSheet';

/** The state of the viewer's challenge and its next actions, for use inside a Hero. */
export function ChallengePanel({ context, turn }: { context: LadderContext; turn: ChallengeTurn }) {
  const { event, roster, now } = context;
  const { challenge } = turn;
  const [sheet, openSheet] = useFormSheet();
  const match = useMatch(challenge.hasMatch ? challenge.id : null).data ?? null;
  const hasStarted = match !== null && match.status !== 'scheduled';
  // Once play has started, a proposal to move the match is obsolete.
  const step = hasStarted ? 'play' : turn.step;
  const slot = step === 'play' ? match : challenge.proposal;
  const opponentName = findTeam(roster, turn.opponentId)?.name ?? 'your opponent';

  function openProposalSheet() {
    const props = { event, turn, opponentName, initialSlot: slot };
    openSheet((state) => <ProposeTimeSheet {...state} {...props} />);
  }

  return (
    <>
      <Column gap="xs">
        <Text variant="value">{getChallengeHeadline(step, opponentName)}</Text>
        {slot && (
          <Text variant="value" color="ball">
            {joinDetails(
              formatVenueDateTime(slot.scheduledAt, event.timeZone, now),
              formatCourt(slot),
            )}
          </Text>
        )}
        <Text variant="secondary">
          {hasStarted
            ? `${getStatusBadge(match).label}. The challenge closes once the score is final.`
            : describeChallengeDeadline(turn, event.timeZone, now)}
        </Text>
      </Column>
      <Row isWrapping>
        <ChallengeButtons
          turn={{ ...turn, step }}
          now={now}
          isMovable={!hasStarted}
          onPropose={openProposalSheet}
        />
      </Row>
      {sheet}
    </>
  );
}
