import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Flex';
import { spacing } from '@/constants/layout';
import { useAdminScope } from '@/context/AdminScopeContext';
import { formatDay } from '@/domain/format/instant';
import type { Match } from '@/domain/matches/match';
import type { Roster } from '@/domain/roster/roster';
import { getMatchDate } from '@/domain/schedule/matchTimes';
import { canReplanLineups } from '@/domain/schedule/schedule';
import type { OpenSheet } from '@/hooks/useFormSheet';
import { useLastUnsettledMatch } from '@/slices/matchPagesApi';

import { PostponeSheet } from './PostponeSheet';
import { useScheduleCommands } from './useScheduleCommands';

interface DayActionsProps {
  firstMatch: Match;
  roster: Roster;
  openSheet: OpenSheet;
}

export function DayActions({ firstMatch, roster, openSheet }: DayActionsProps) {
  const scope = useAdminScope();
  const { competition } = scope;
  const { confirmReplan, isReplanning } = useScheduleCommands(competition.id);
  const { eventId, competitionId } = firstMatch;
  const lastMatch = useLastUnsettledMatch({ eventId, competitionId }).data ?? null;
  const day = formatDay(firstMatch.scheduledAt, firstMatch.timeZone);

  return (
    <Row gap="none" style={styles.actions}>
      {canReplanLineups(scope, roster.teams) && (
        <Button
          label="Replan"
          accessibilityLabel={`Replan ${day}`}
          variant="text"
          size="small"
          isDisabled={isReplanning}
          onPress={() => confirmReplan(getMatchDate(firstMatch))}
        />
      )}
      <Button
        label="Postpone"
        accessibilityLabel={`Postpone ${day}`}
        variant="text"
        size="small"
        onPress={() =>
          openSheet((state) => (
            <PostponeSheet
              {...state}
              competition={competition}
              firstMatch={firstMatch}
              lastMatch={lastMatch}
            />
          ))
        }
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  // Cancels the buttons' padding, so that their labels align with the page's edge.
  actions: { marginHorizontal: -spacing.sm },
});
