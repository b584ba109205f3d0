import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/overlay/Sheet';
import { Text } from '@/components/ui/Text';
import { useRefusedQueue } from '@/hooks/useMatchOutbox';
import { useOutboxDispatch } from '@/hooks/useOutboxDispatch';
import { takeOverScoring } from '@/slices/outboxThunks';

import { QueueNotice } from './QueueNotice';
import { useDeferredScore } from './ScoreboardContext';
import { SequenceComparison } from './SequenceComparison';

interface ScoreboardAlertProps {
  canScore: boolean;
  /** Rendered while there is no alert. */
  fallback: ReactNode;
}

/** A warning of a refused queue or a conflict. Scoring goes on beneath it. */
export function ScoreboardAlert({ canScore, fallback }: ScoreboardAlertProps) {
  const { match, view } = useDeferredScore();
  const dispatch = useOutboxDispatch();
  const refusedQueue = useRefusedQueue(match.id);

  if (refusedQueue) {
    return (
      <AlertWithDetails key="refusal" label="Why not sent?" title="Saved on this phone">
        <QueueNotice queue={refusedQueue} />
      </AlertWithDetails>
    );
  }
  if (!canScore || view.standingSequences.length < 2) return fallback;
  return (
    <AlertWithDetails key="conflict" label="Scores differ" title="Which score is right?">
      <SequenceComparison
        match={match}
        onSelectGames={(_, sequence) => dispatch(takeOverScoring(match, sequence))}
      />
      <Text variant="secondary">
        Agree on one and carry on from it on this phone. If you can’t, keep playing: every version
        is kept for the organizer.
      </Text>
    </AlertWithDetails>
  );
}

interface AlertWithDetailsProps {
  label: string;
  title: string;
  children: ReactNode;
}

function AlertWithDetails({ label, title, children }: AlertWithDetailsProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        label={label}
        icon="alert-circle-outline"
        variant="danger"
        size="small"
        style={styles.button}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={title}>
        {children}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: { paddingHorizontal: 10 },
});
