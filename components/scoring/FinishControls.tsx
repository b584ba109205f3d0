import { router } from 'expo-router';
import { memo, useLayoutEffect, useRef, type RefObject } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Flex';
import { getMatchPath } from '@/domain/core/routes';
import { findPlayerSide } from '@/domain/matches/match';
import { resultCommands } from '@/domain/results/commands';
import { describeResult } from '@/domain/results/describeResult';
import { checkResult, findGameError } from '@/domain/scoring/checkResult';
import { findMilestone } from '@/domain/scoring/courtSituation';
import { ENTRY } from '@/domain/scoring/entries';
import { getGames } from '@/domain/scoring/scoreState';
import { useConfirm } from '@/hooks/useConfirm';
import { useOutboxDispatch } from '@/hooks/useOutboxDispatch';
import { useRecordEntry } from '@/hooks/useRecordEntry';
import { useUserId } from '@/hooks/useSession';
import { showErrorToast } from '@/lib/toast';
import { playHaptic } from '@/services/courtFeedback';
import { queueMatchCommand } from '@/slices/outboxThunks';

import { useScoreboardScore } from './ScoreboardContext';

/** End game and Submit. Both stay tappable at any score, so that they can say why it is rejected. */
export function FinishControls() {
  const { match, state, format } = useScoreboardScore();
  const confirm = useConfirm();
  const dispatch = useOutboxDispatch();
  const recordEntry = useRecordEntry(match);
  const isPlayer = findPlayerSide(match, useUserId()) !== null;
  const isNextGameDue = findMilestone(state, format)?.kind === 'game_won';

  async function submitResult() {
    const games = getGames(state);
    const check = checkResult(games, format);
    if (!check.ok) return showRejection(check.reason);

    const nextStep = isPlayer
      ? 'The other side will be asked to confirm.'
      : 'As you’re the organizer, this makes it final.';
    const message = `${describeResult(match, { games, concession: null })}. ${nextStep}`;
    if (
      !(await confirm({ title: 'Submit this result?', message, confirmLabel: 'Submit result' }))
    ) {
      return;
    }
    const input = { matchId: match.id, attempt: match.attempt, games };
    await dispatch(queueMatchCommand(match, resultCommands.submitResult, input));
    playHaptic('success');
    router.dismissTo(getMatchPath(match.id));
  }

  function endGame() {
    const gameError = findGameError(state.game, format);
    if (gameError) showRejection(gameError);
    else if (isNextGameDue) recordEntry(ENTRY.endGame);
    else void submitResult();
  }

  // The handlers change with every point, which must not render the buttons again.
  const handlersRef = useRef({ endGame, submitResult });
  useLayoutEffect(() => {
    handlersRef.current = { endGame, submitResult };
  });

  return <FinishButtons isNextGameDue={isNextGameDue} handlersRef={handlersRef} />;
}

interface FinishButtonsProps {
  isNextGameDue: boolean;
  handlersRef: RefObject<{ endGame(): void; submitResult(): void }>;
}

const FinishButtons = memo(function FinishButtons({
  isNextGameDue,
  handlersRef,
}: FinishButtonsProps) {
  return (
    <Row>
      <Button
        label="End game"
        variant={isNextGameDue ? 'primary' : 'outline'}
        isFlexible
        onPress={() => handlersRef.current.endGame()}
        style={styles.equalWidth}
      />
      <Button
        label="Submit"
        variant={isNextGameDue ? 'outline' : 'primary'}
        isFlexible
        onPress={() => handlersRef.current.submitResult()}
        style={styles.equalWidth}
      />
    </Row>
  );
});

function showRejection(reason: string): void {
  playHaptic('warning');
  showErrorToast(reason);
}

const styles = StyleSheet.create({
  equalWidth: { flexBasis: 0 },
});
