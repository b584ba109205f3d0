import { memo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { CONTROL_HEIGHT, radii, spacing } from '@/constants/layout';
import type { Match } from '@/domain/matches/match';
import { ENTRY } from '@/domain/scoring/entries';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useRecordEntry } from '@/hooks/useRecordEntry';

import { useDeferredScore } from './ScoreboardContext';
import { TimeOutSheet } from './TimeOutSheet';
import { useScoreboardLayout } from './useScoreboardLayout';

/** Undo, the button for a rally that the server lost, and time-outs. */
export function RallyControls() {
  const score = useDeferredScore();
  const [isTimeOutOpen, setIsTimeOutOpen] = useState(false);
  const { match, state } = score;
  return (
    <>
      <RallyButtons
        match={match}
        canUndo={state.previous !== null}
        isFirstServer={state.serve.serverNumber === 1}
        setIsTimeOutOpen={setIsTimeOutOpen}
      />
      <TimeOutSheet score={score} isOpen={isTimeOutOpen} onClose={() => setIsTimeOutOpen(false)} />
    </>
  );
}

interface RallyButtonsProps {
  match: Match;
  canUndo: boolean;
  isFirstServer: boolean;
  setIsTimeOutOpen(isOpen: boolean): void;
}

const RallyButtons = memo(function RallyButtons(props: RallyButtonsProps) {
  const { match, canUndo, isFirstServer, setIsTimeOutOpen } = props;
  const { colors } = useAppTheme();
  const { isCompact } = useScoreboardLayout();
  const isNarrow = useIsNarrow();
  const recordEntry = useRecordEntry(match);
  const isRallyScoring = match.scoringSystem === 'rally';

  return (
    <Row>
      <Button
        label="Undo"
        icon="undo"
        variant="outline"
        isFlexible={isRallyScoring}
        isDisabled={!canUndo}
        isInstant
        onPress={() => recordEntry(ENTRY.undo)}
        style={styles.undo}
      />
      {!isRallyScoring && (
        <Button
          label={isFirstServer ? 'Second server' : 'Side out'}
          icon={isCompact || isNarrow ? undefined : 'swap-horizontal'}
          variant="warning"
          isFlexible
          isInstant
          onPress={() => recordEntry(ENTRY.loseServe)}
          style={styles.loseServe}
        />
      )}
      <Touchable
        label="Time-out"
        onPress={() => setIsTimeOutOpen(true)}
        style={[styles.timeOut, { borderColor: colors.buttonBorder }]}
      >
        <Icon name="timer-outline" size={24} />
      </Touchable>
    </Row>
  );
});

const styles = StyleSheet.create({
  undo: { paddingHorizontal: 14 },
  loseServe: { paddingHorizontal: spacing.xs },
  timeOut: {
    width: CONTROL_HEIGHT,
    height: CONTROL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radii.full,
  },
});
