import { Row } from '@/components/ui/Flex';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/overlay/Sheet';
import { Pill } from '@/components/ui/Pill';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { SkeletonList } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { isCompetitionReadOnly } from '@/domain/events/competition';
import type { Team } from '@/domain/roster/team';
import { combineQueries } from '@/hooks/combineQueries';
import { useNow } from '@/hooks/useNow';
import { usePayerNames } from '@/hooks/usePayerNames';
import { useCompetition, useEvent } from '@/slices/eventsApi';
import { useBalance } from '@/slices/paymentsApi';
import { describeBalance, getOrganizerBadge } from '@/utils/describeBalance';

import { BalanceHistory } from './BalanceHistory';
import { OwedFeeActions } from './OwedFeeActions';

interface TeamFeeSheetProps {
  /** Null closes the sheet. */
  team: Team | null;
  onClose(): void;
}

/** An organizer's view of one team's fee: refunds, cash, waivers and the hold. */
export function TeamFeeSheet({ team, onClose }: TeamFeeSheetProps) {
  return (
    <Sheet isOpen={team !== null} title={team?.name ?? ''} onClose={onClose}>
      {team && <TeamFeeDetails team={team} />}
    </Sheet>
  );
}

function TeamFeeDetails({ team }: { team: Team }) {
  const now = useNow();
  const query = combineQueries({
    balance: useBalance(team.id),
    event: useEvent(team.eventId),
    competition: useCompetition(team.competitionId),
  });
  const getPlayerName = usePayerNames(query.data ? [query.data.balance] : [], [team]);

  return (
    <QueryBoundary
      query={query}
      skeleton={<SkeletonList count={3} rowHeight={48} />}
      missing={<Notice message="There’s nothing to pay until they have a spot." />}
    >
      {({ balance, event: { timeZone }, competition }) => {
        const sectionProps = { balance, timeZone, getPlayerName };
        return (
          <>
            <Row isWrapping>
              <Pill {...getOrganizerBadge(balance)} />
              <Text variant="secondary">{describeBalance(balance, timeZone, now)}</Text>
            </Row>
            <BalanceHistory
              {...sectionProps}
              canUndoCredits={!isCompetitionReadOnly(competition)}
            />
            <OwedFeeActions {...sectionProps} />
          </>
        );
      }}
    </QueryBoundary>
  );
}
