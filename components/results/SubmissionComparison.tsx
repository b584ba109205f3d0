import isEqual from 'lodash/isEqual';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Flex';
import { IconRow } from '@/components/ui/IconRow';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/layout';
import { findPlayerSide, findSubmission, type Match } from '@/domain/matches/match';
import { describeScoreOrder, formatGames } from '@/domain/results/describeResult';
import { getResultWinner, type MatchResult } from '@/domain/results/matchResult';
import { getOppositeSide, SIDES, type Side } from '@/domain/scoring/scoringRules';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useFontScale } from '@/hooks/useFontScale';

const MIN_CLAIM_WIDTH = 115;

interface SubmissionComparisonProps {
  match: Match;
  /** Adds a button under each submission. */
  onSelect?(result: MatchResult): void;
}

/** What each side says, with the games that differ marked. */
export function SubmissionComparison({ match, onSelect }: SubmissionComparisonProps) {
  const [first, second] = match.submissions;
  if (!first) return null;

  const firstDifferenceIndex =
    second?.games.findIndex((game, index) => !isEqual(game, first.games[index])) ?? -1;
  const hasGames = match.submissions.some(({ games }) => games.length > 0);
  return (
    <Column gap="sm">
      {match.bestOf > 1 && firstDifferenceIndex >= 0 && (
        <IconRow
          icon="call-split"
          text={`The scores first differ in game ${firstDifferenceIndex + 1}.`}
        />
      )}
      <Row align="stretch" isWrapping>
        {SIDES.map((side) => (
          <SideClaim key={side} match={match} side={side} onSelect={onSelect} />
        ))}
      </Row>
      {hasGames && <Text variant="caption">{describeScoreOrder(match)}</Text>}
      {SIDES.map((side) => (
        <DisputeNote key={side} match={match} side={side} />
      ))}
    </Column>
  );
}

function SideClaim({ match, side, onSelect }: SubmissionComparisonProps & { side: Side }) {
  const { colors } = useAppTheme();
  const minWidth = MIN_CLAIM_WIDTH * useFontScale();
  const { name } = match.lineups[side];
  const submission = findSubmission(match, side);
  const opposingGames = findSubmission(match, getOppositeSide(side))?.games;

  return (
    <Column
      role="group"
      aria-label={`From ${name}`}
      gap="sm"
      justify="space-between"
      isFlexible
      style={[styles.claim, { minWidth, backgroundColor: colors.field }]}
    >
      <Column gap="none">
        <Text variant="label" numberOfLines={1}>
          {name}
        </Text>
        {submission?.games.map((game, index) => (
          <Text
            key={index}
            variant="scoreSmall"
            color={opposingGames && !isEqual(game, opposingGames[index]) ? 'danger' : 'text'}
          >
            {formatGames([game])}
          </Text>
        ))}
        <Text variant="caption">
          {submission ? describeClaim(submission, side) : 'No score given'}
        </Text>
      </Column>
      {submission && onSelect && (
        <Button
          label="Use this"
          accessibilityLabel={`Use this score from ${name}`}
          size="small"
          onPress={() => onSelect(submission)}
        />
      )}
    </Column>
  );
}

function DisputeNote({ match, side }: { match: Match; side: Side }) {
  const entry = match.resultLog.findLast(
    ({ action, actorId }) =>
      action === 'voided' ||
      (action === 'disputed' && actorId !== null && findPlayerSide(match, actorId) === side),
  );
  if (entry?.action !== 'disputed' || entry.note === '') return null;
  const text = `${match.lineups[side].name}: “${entry.note}”`;
  return <IconRow icon="message-text-outline" text={text} />;
}

function describeClaim(result: MatchResult, side: Side): string {
  const outcome = getResultWinner(result) === side ? 'won' : 'lost';
  return `Says they ${outcome}${result.concession ? ` by ${result.concession.kind}` : ''}`;
}

const styles = StyleSheet.create({
  claim: { padding: spacing.md, borderRadius: radii.row },
});
