import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Flex';
import { IconRow } from '@/components/ui/IconRow';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/layout';
import type { Match } from '@/domain/matches/match';
import { describeScoreOrder, formatGames } from '@/domain/results/describeResult';
import { compareSequences, type SequenceBranch } from '@/domain/scoring/compareSequences';
import { describeScorer } from '@/domain/scoring/describeScore';
import type { Game } from '@/domain/scoring/scoringRules';
import type { Sequence } from '@/domain/scoring/sequence';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useLiveScore } from '@/hooks/useLiveScore';

const MAX_LISTED_SCORES = 6;

interface SequenceComparisonProps {
  match: Match;
  /** Adds a button under each sequence. */
  onSelectGames?(games: Game[], sequence: Sequence): void;
}

/** Conflicting sequences side by side, from where they part. Renders nothing without a conflict. */
export function SequenceComparison({ match, onSelectGames }: SequenceComparisonProps) {
  const { view, format } = useLiveScore(match);
  if (view.standingSequences.length < 2) return null;

  const { sharedScore, branches } = compareSequences(view.standingSequences, format);
  const agreement =
    sharedScore.length > 0
      ? `The phones agree up to ${formatGames(sharedScore)}`
      : 'The phones differ from the first point';
  return (
    <Column gap="sm">
      <IconRow icon="call-split" text={`${agreement}. ${describeScoreOrder(match)}`} />
      <Row align="stretch" isWrapping>
        {branches.map((branch) => (
          <BranchColumn
            key={branch.sequence.id}
            match={match}
            branch={branch}
            onSelectGames={onSelectGames}
          />
        ))}
      </Row>
    </Column>
  );
}

function BranchColumn({
  match,
  branch: { sequence, games, laterScores },
  onSelectGames,
}: SequenceComparisonProps & { branch: SequenceBranch }) {
  const { colors } = useAppTheme();
  const scorerName = describeScorer(match, sequence);
  return (
    <Column
      role="group"
      aria-label={scorerName}
      gap="sm"
      justify="space-between"
      style={[styles.branch, { backgroundColor: colors.field }]}
    >
      <Column gap="xs">
        <Text variant="label" numberOfLines={2}>
          {scorerName}
        </Text>
        <Text variant="scoreSmall">{formatGames(games) || '0–0'}</Text>
        <LaterScores scores={laterScores} />
      </Column>
      {onSelectGames && (
        <Button
          label="Use this"
          accessibilityLabel={`Use this score from ${scorerName}`}
          size="small"
          onPress={() => onSelectGames(games, sequence)}
        />
      )}
    </Column>
  );
}

/** Each score is an element of its own, so that no line breaks at its dash. */
function LaterScores({ scores }: { scores: Game[][] }) {
  const omittedCount = scores.length - MAX_LISTED_SCORES;
  return (
    <Row isWrapping rowGap="none">
      <Text variant="caption">{scores.length > 0 ? 'Then' : 'No points after that'}</Text>
      {scores.slice(0, MAX_LISTED_SCORES).map((games, index) => (
        <Text key={index} variant="caption">
          {formatGames(games.slice(-1))}
        </Text>
      ))}
      {omittedCount > 0 && <Text variant="caption">and {omittedCount} more</Text>}
    </Row>
  );
}

const styles = StyleSheet.create({
  branch: { flexGrow: 1, flexBasis: '40%', padding: spacing.md, borderRadius: radii.row },
});
