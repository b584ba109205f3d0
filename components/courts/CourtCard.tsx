import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { ScoreLines } from '@/components/match/ScoreLines';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Row } from '@/components/ui/Flex';
import { IconRow } from '@/components/ui/IconRow';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE } from '@/constants/layout';
import { getMatchPath } from '@/domain/core/routes';
import { formatList, getFirstName, joinDetails } from '@/domain/format/text';
import type { Match } from '@/domain/matches/match';
import { formatMatchTitle } from '@/domain/results/describeResult';
import { listPlayers } from '@/domain/schedule/lineups';
import { tournamentCommands } from '@/domain/tournaments/commands';
import { isOverdue, type CourtStatus } from '@/domain/tournaments/courtBoard';
import { useCommand } from '@/hooks/useCommand';
import { useUserId } from '@/hooks/useSession';
import { showSuccessToast } from '@/lib/toast';
import { getStatusBadge } from '@/utils/describeMatch';
import { describeNextMatch } from '@/utils/describeNextMatch';

interface CourtCardProps {
  status: CourtStatus;
  checkedInIds: string[];
  canSendMatch: boolean;
  now: number;
  onEnterScore(match: Match): void;
}

export function CourtCard({
  status,
  checkedInIds,
  canSendMatch,
  now,
  onEnterScore,
}: CourtCardProps) {
  const { court, currentMatch } = status;
  const suggestedMatch = canSendMatch ? status.suggestedMatch : null;
  const nextMatch = suggestedMatch ?? status.nextMatch;
  const badge = getCourtBadge(currentMatch);
  const matchProps = { court, checkedInIds, now };

  return (
    <Card railTone={badge.tone} accessibilityLabel={`Court ${court}`} style={styles.card}>
      <Row justify="space-between">
        <Text variant="scoreSmall" role="heading">
          Court {court}
        </Text>
        <Pill {...badge} />
      </Row>
      {currentMatch && <BoardMatch match={currentMatch} {...matchProps} isCurrent />}
      {canSendMatch && currentMatch && (
        <Row isWrapping>
          {isOverdue(currentMatch, now) && (
            <SendButton key={currentMatch.id} match={currentMatch} court={court} isLate />
          )}
          <Button
            label="Enter score"
            accessibilityLabel={`Enter score for Court ${court}`}
            variant="outline"
            size="small"
            isFlexible
            onPress={() => onEnterScore(currentMatch)}
          />
        </Row>
      )}
      {currentMatch && nextMatch && <Divider />}
      {nextMatch && <BoardMatch match={nextMatch} {...matchProps} isCurrent={false} />}
      {!currentMatch && !nextMatch && <Text variant="secondary">Nothing is planned here.</Text>}
      {suggestedMatch && <SendButton key={court} match={suggestedMatch} court={court} />}
    </Card>
  );
}

function getCourtBadge(currentMatch: Match | null): ReturnType<typeof getStatusBadge> {
  if (!currentMatch) return { label: 'Free', tone: 'success' };
  if (currentMatch.status === 'scheduled') return { label: 'On court', tone: 'info' };
  return getStatusBadge(currentMatch);
}

interface BoardMatchProps {
  match: Match;
  court: number;
  checkedInIds: string[];
  now: number;
  isCurrent: boolean;
}

function BoardMatch({ match, court, checkedInIds, now, isCurrent }: BoardMatchProps) {
  const isMine = match.playerIds.includes(useUserId());
  // A tournament at which nobody has checked in is not using check-in.
  const showsCheckIn = checkedInIds.length > 0 && match.status === 'scheduled';
  const missingNames = listPlayers(match)
    .filter(({ id }) => showsCheckIn && !checkedInIds.includes(id))
    .map(({ displayName }) => getFirstName(displayName));

  return (
    <Touchable onPress={() => router.push(getMatchPath(match.id))} style={styles.match}>
      <Text variant="caption">
        {joinDetails(
          !isCurrent && describeNextMatch(match, { court, isMine, now }),
          match.competitionName,
          match.roundLabel,
        )}
      </Text>
      {isCurrent ? (
        <ScoreLines match={match} />
      ) : (
        <Text variant="label" color={isMine ? 'info' : 'text'} numberOfLines={2}>
          {formatMatchTitle(match)}
        </Text>
      )}
      {missingNames.length > 0 && (
        <IconRow
          icon="account-alert-outline"
          color="warning"
          text={`Not checked in: ${formatList(missingNames)}`}
        />
      )}
    </Touchable>
  );
}

interface SendButtonProps {
  match: Match;
  court: number;
  /** True for an overdue match that already holds `court`. */
  isLate?: boolean;
}

function SendButton({ match, court, isLate = false }: SendButtonProps) {
  const { run, isRunning } = useCommand(tournamentCommands.sendToCourt);

  async function sendMatch() {
    const outcome = await run({ matchId: match.id, court });
    if (outcome.ok) showSuccessToast(`Players called to Court ${court}.`);
  }

  return (
    <Button
      label={isLate ? 'Call to court' : `Send to Court ${court} now`}
      icon={isLate ? undefined : 'bullhorn-outline'}
      variant={isLate ? 'outline' : 'primary'}
      isFlexible={isLate}
      size="small"
      isLoading={isRunning}
      onPress={sendMatch}
    />
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  match: { minHeight: MIN_TOUCH_SIZE, gap: 2 },
});
