import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, Row } from '@/components/ui/Flex';
import { BareInput } from '@/components/ui/form/BareInput';
import { FieldFrame } from '@/components/ui/form/FieldFrame';
import type { FieldProps } from '@/components/ui/form/fieldTypes';
import { useFieldBoxStyle } from '@/components/ui/form/useFieldBoxStyle';
import { useSheetEditTracking } from '@/components/ui/overlay/sheetContexts';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/layout';
import { DENSE_MAX_FONT_SCALE, fontFamilies } from '@/constants/typography';
import type { Match } from '@/domain/matches/match';
import { getRejectedGameIndex, type ResultFormValues } from '@/domain/results/resultForm';
import { SIDES, type Side } from '@/domain/scoring/scoringRules';

interface GameScoresFieldProps extends FieldProps<ResultFormValues['games']> {
  match: Match;
}

/** A column per side and a row per game. */
export function GameScoresField({
  match,
  value: games,
  onChange,
  label,
  hint,
  error,
}: GameScoresFieldProps) {
  const { lineups } = match;
  const rejectedGameIndex = error ? getRejectedGameIndex(games, match) : null;

  function renderInput(gameIndex: number, side: Side) {
    const setText = (text: string) =>
      onChange(
        games.map((game, index) => (index === gameIndex ? { ...game, [side]: text } : game)),
      );
    return (
      <PointsInput
        label={`Game ${gameIndex + 1}, ${lineups[side].name}`}
        value={games[gameIndex]?.[side] ?? ''}
        error={gameIndex === rejectedGameIndex ? error : null}
        onChange={setText}
      />
    );
  }

  return (
    <FieldFrame label={label} hint={hint} error={error} isLabelHidden>
      <Column role="group" aria-label={label} gap="sm">
        <Row align="flex-end" style={styles.names}>
          {SIDES.map((side) => (
            <Text key={side} variant="label" align="center" numberOfLines={2} style={styles.side}>
              {lineups[side].name}
            </Text>
          ))}
        </Row>
        {games.map((_, index) => (
          <Row key={index} gap="none">
            {renderInput(index, 'A')}
            <Text
              variant="caption"
              align="center"
              maxFontSizeMultiplier={DENSE_MAX_FONT_SCALE}
              style={styles.gameLabel}
            >
              {games.length > 1 ? `Game ${index + 1}` : 'to'}
            </Text>
            {renderInput(index, 'B')}
          </Row>
        ))}
      </Column>
    </FieldFrame>
  );
}

function PointsInput({ label, value, error, onChange }: FieldProps<string>) {
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = useFieldBoxStyle({ hasError: Boolean(error), isFocused });
  useSheetEditTracking(value);
  return (
    <View style={[boxStyle, styles.side]}>
      <BareInput
        aria-label={label}
        inputMode="numeric"
        maxLength={3}
        selectTextOnFocus
        value={value}
        onChangeText={(text) => onChange(text.replace(/\D/g, ''))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
    </View>
  );
}

const GAME_LABEL_WIDTH = 72;

const styles = StyleSheet.create({
  names: { gap: GAME_LABEL_WIDTH },
  side: { flex: 1, minWidth: 0 },
  gameLabel: { width: GAME_LABEL_WIDTH },
  input: {
    paddingVertical: spacing.sm,
    fontFamily: fontFamilies.score,
    fontSize: 32,
    textAlign: 'center',
  },
});
