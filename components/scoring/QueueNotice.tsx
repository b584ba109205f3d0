import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Flex';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useConfirm } from '@/hooks/useConfirm';
import { useIsSyncInterrupted } from '@/hooks/useMatchOutbox';
import { useOutboxDispatch } from '@/hooks/useOutboxDispatch';
import { describeQueue, getQueueNoun } from '@/services/scoreSync/describeQueue';
import { hasUnsentItems, type MatchQueue } from '@/services/scoreSync/matchQueue';
import { shareText } from '@/services/sharing';
import { discardRefusedWrite, retryRefusedWrite } from '@/slices/outboxThunks';

/** Explains a queue that waits for signal or was refused. Renders nothing while it flows. */
export function QueueNotice({ queue }: { queue: MatchQueue }) {
  const isInterrupted = useIsSyncInterrupted(queue.matchId);
  if (queue.refusal) return <RefusedQueueCard queue={queue} reason={queue.refusal.message} />;
  if (!isInterrupted || !hasUnsentItems(queue)) return null;
  return (
    <Notice
      tone="warning"
      icon="cloud-off-outline"
      title={`Your ${getQueueNoun(queue)} is saved on this phone`}
      message={`${describeQueue(queue)}. It will be sent by itself when there’s signal.`}
    />
  );
}

function RefusedQueueCard({ queue, reason }: { queue: MatchQueue; reason: string }) {
  const confirm = useConfirm();
  const dispatch = useOutboxDispatch();
  const noun = getQueueNoun(queue);
  const description = describeQueue(queue);

  async function discardQueue() {
    const isConfirmed = await confirm({
      title: `Discard this ${noun}?`,
      message: 'It is only on this phone, so it will be gone for good.',
      confirmLabel: `Discard ${noun}`,
      isDestructive: true,
    });
    if (isConfirmed) await dispatch(discardRefusedWrite(queue.matchId));
  }

  const buttonProps = { size: 'small', variant: 'outline', isFlexible: true } as const;
  return (
    <Card railTone="danger">
      <ListRow
        icon="cloud-alert-outline"
        tone="danger"
        title={`Your ${noun} wasn’t sent`}
        subtitle={description}
      />
      <Text variant="secondary">{reason}</Text>
      <Row isWrapping>
        <Button
          {...buttonProps}
          label="Retry"
          onPress={() => dispatch(retryRefusedWrite(queue.matchId))}
        />
        <Button {...buttonProps} label="Share" onPress={() => shareText(description)} />
        <Button {...buttonProps} label="Discard" variant="danger" onPress={discardQueue} />
      </Row>
    </Card>
  );
}
