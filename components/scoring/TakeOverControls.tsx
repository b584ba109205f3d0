import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { describeScorer } from '@/domain/scoring/describeScore';
import { useConfirm } from '@/hooks/useConfirm';
import { useOutboxDispatch } from '@/hooks/useOutboxDispatch';
import { takeOverScoring } from '@/slices/outboxThunks';

import { useScoreboardScore } from './ScoreboardContext';

export function TakeOverControls() {
  const { match, view } = useScoreboardScore();
  const confirm = useConfirm();
  const dispatch = useOutboxDispatch();
  const scorerName = describeScorer(match, view.displayedSequence);

  async function takeOver() {
    const isConfirmed = await confirm({
      title: 'Keep score on this phone?',
      message: `You’ll carry on from the score shown. ${scorerName} will switch to watching.`,
      confirmLabel: 'Take over',
    });
    if (isConfirmed) await dispatch(takeOverScoring(match));
  }

  return (
    <Column gap="sm">
      <Text variant="secondary" align="center" numberOfLines={2}>
        {scorerName} is keeping score
      </Text>
      <Button label="Take over scoring" icon="hand-back-right-outline" onPress={takeOver} />
    </Column>
  );
}
