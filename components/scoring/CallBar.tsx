import { memo, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/ui/Flex';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/layout';
import { formatCall, getSpokenCall } from '@/domain/scoring/describeScore';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { usePreference } from '@/hooks/usePreference';
import { speakCall } from '@/services/courtFeedback';

import { EndedGamesPill } from './EndedGamesPill';
import { ScoreboardAlert } from './ScoreboardAlert';
import { useDeferredScore } from './ScoreboardContext';
import { useScoreboardLayout } from './useScoreboardLayout';

/**
 * An alert or the earlier games, and the call for the next serve, which it speaks if that is turned
 * on. It never wraps, so that the buttons below it stay where they are.
 */
export function CallBar({ canScore }: { canScore: boolean }) {
  const { match, state } = useDeferredScore();
  const { isCompact } = useScoreboardLayout();
  const isCondensed = useIsNarrow() || isCompact;
  const [isCallSpoken] = usePreference('isCallSpoken');
  const spokenCall = getSpokenCall(match, state);

  useEffect(() => {
    if (isCallSpoken) speakCall(spokenCall);
  }, [isCallSpoken, spokenCall]);

  return (
    <Row gap="xs" style={styles.bar}>
      <View style={styles.status}>
        <ScoreboardAlert
          canScore={canScore}
          fallback={<EndedGamesPill games={state.endedGames} />}
        />
      </View>
      <Row gap="none" justify="flex-end" style={styles.call}>
        {!isCondensed && (
          <Text variant="secondary" style={styles.label}>
            Call
          </Text>
        )}
        <Text variant="scoreSmall" style={!isCondensed && styles.numbers}>
          {formatCall(state)}
        </Text>
        <SpeechToggle />
      </Row>
    </Row>
  );
}

const SpeechToggle = memo(function SpeechToggle() {
  const [isCallSpoken, setIsCallSpoken] = usePreference('isCallSpoken');
  return (
    <IconButton
      icon={isCallSpoken ? 'volume-high' : 'volume-off'}
      label={isCallSpoken ? 'Stop speaking the call' : 'Speak the call'}
      onPress={() => setIsCallSpoken(!isCallSpoken)}
    />
  );
});

const styles = StyleSheet.create({
  // Aligns the speaker glyph, rather than its touch target, with the page padding.
  bar: { marginRight: -10 },
  status: { flexShrink: 1 },
  call: { flexGrow: 1 },
  label: { marginRight: spacing.sm },
  numbers: { fontSize: 36, lineHeight: 44 },
});
