import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { useFontScale } from '@/hooks/useFontScale';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useJoin } from '@/hooks/useJoin';
import type { NextStep } from '@/utils/roster/nextStep';

/** At a large font scale, the button wraps below the text rather than narrowing it further. */
const MIN_TEXT_WIDTH = 110;

interface StepBarProps {
  step: NextStep;
  /** Distinguishes the button for screen readers, and selects the compact size. */
  competitionName?: string;
  onChooseDivision?(): void;
  /** Called once the step has navigated or joined. */
  onFinish?(): void;
}

/** Shows where the viewer stands beside the action that fits. */
export function StepBar({ step, competitionName, onChooseDivision, onFinish }: StepBarProps) {
  const { title, detail, label, action, isPrimary } = step;
  const { joinCompetition, isJoining } = useJoin();
  const minWidth = MIN_TEXT_WIDTH * useFontScale();
  const isLargeText = useIsLargeText();

  async function runAction() {
    if (action.type === 'choose_division') return onChooseDivision?.();
    if (action.type === 'join') await joinCompetition(action.competitionId);
    else router.navigate(action.path);
    onFinish?.();
  }

  return (
    <Row gap="md" isWrapping>
      <Column gap="none" isFlexible aria-live="polite" style={{ minWidth }}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="secondary">{detail}</Text>
      </Column>
      <Button
        label={label}
        accessibilityLabel={competitionName && `${label}: ${competitionName}`}
        variant={isPrimary ? 'primary' : 'outline'}
        size={competitionName ? 'small' : 'regular'}
        isLoading={isJoining}
        onPress={runAction}
        isFlexible={isLargeText}
        style={!competitionName && styles.dockedButton}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  dockedButton: { minWidth: '50%' },
});
