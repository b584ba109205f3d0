import compact from 'lodash/compact';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useAdminScope } from '@/context/AdminScopeContext';
import { joinDetails } from '@/domain/format/text';
import { findTeamOfPlayer, type Roster } from '@/domain/roster/roster';
import { describeAbsence } from '@/domain/schedule/absence';
import { getPlayerOrRefuse } from '@/domain/schedule/lineups';
import { getMatchDate } from '@/domain/schedule/matchTimes';
import { canReplanLineups } from '@/domain/schedule/schedule';
import type { OpenSheet } from '@/hooks/useFormSheet';
import type { UncoveredAbsence } from '@/slices/scheduleApi';
import { formatMatchCount } from '@/utils/describePreview';

import { RescheduleSheet } from './RescheduleSheet';
import { SubstituteSheet } from './SubstituteSheet';
import { useScheduleCommands } from './useScheduleCommands';

interface AbsenceCardProps extends UncoveredAbsence {
  roster: Roster;
  openSheet: OpenSheet;
}

export function AbsenceCard({ absence, matches, roster, openSheet }: AbsenceCardProps) {
  const scope = useAdminScope();
  const { event, competition } = scope;
  const { confirmReplan, isReplanning } = useScheduleCommands(competition.id);
  const [match] = matches;
  const { playerId } = absence;
  const { displayName } = getPlayerOrRefuse(match, playerId);
  const { predicate, day } = describeAbsence(absence);
  const canReplan = canReplanLineups(scope, compact([findTeamOfPlayer(roster, playerId)]));

  function openSubstituteSheet() {
    const defaults = { playerId, isForWholeDay: absence.type === 'day' };
    openSheet((state) => <SubstituteSheet {...state} {...defaults} match={match} />);
  }

  return (
    <Card railTone="warning">
      <ListRow
        icon="account-clock-outline"
        tone="warning"
        title={`${displayName} ${predicate}`}
        subtitle={joinDetails(day, `${formatMatchCount(matches.length)} to cover`)}
      />
      <ButtonRow>
        {canReplan ? (
          <Button
            label="Replan the day"
            size="small"
            variant="outline"
            isFlexible
            isLoading={isReplanning}
            onPress={() => confirmReplan(getMatchDate(match))}
          />
        ) : (
          <Button
            label="Move match"
            size="small"
            variant="outline"
            isFlexible
            onPress={() =>
              openSheet((state) => <RescheduleSheet {...state} match={match} event={event} />)
            }
          />
        )}
        <Button
          label="Substitute"
          accessibilityLabel={`Substitute for ${displayName}`}
          size="small"
          isFlexible
          onPress={openSubstituteSheet}
        />
      </ButtonRow>
    </Card>
  );
}
