import { memo, useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/ui/Flex';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/layout';
import { formatCall, getSpokenCall } from '@/domain/scoring/describeScore';
import { usePreference } from '@/hooks/usePreference';
import { speakCall } from '@/services/courtFeedback';

import { EndedGamesPill } from './EndedGamesPill';
import { useDeferredScore } from './ScoreboardContext';
import { useScoreboardLayout } from './useScoreboardLayout';

/** Earlier games and the call for the next serve, which it speaks if that is turned on. */
export function CallBar() {
  const { match, state } = useDeferredScore();
  const { isCompact } = useScoreboardLayout();
  const [isCallSpoken] = usePreference('isCallSpoken');
  const spokenCall = getSpokenCall(match, state);

  useEffect(() => {
    if (isCallSpoken) speakCall(spokenCall);
  }, [isCallSpoken, spokenCall]);

  return (
    <Row gap="none" isWrapping style={styles.bar}>
      <EndedGamesPill games={state.endedGames} />
      <Row gap="none" justify="flex-end" style={styles.call}>
        <Text variant="secondary" style={styles.label}>
          Call
        </Text>
        <Text variant="scoreSmall" style={!isCompact && styles.numbers}>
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
  call: { flexGrow: 1 },
  label: { marginHorizontal: spacing.sm },
  numbers: { fontSize: 36, lineHeight: 44 },
});
