import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/overlay/Sheet';
import { Text } from '@/components/ui/Text';
import { useMatchQueue } from '@/hooks/useMatchOutbox';
import { useOutboxDispatch } from '@/hooks/useOutboxDispatch';
import { takeOverScoring } from '@/slices/outboxThunks';

import { QueueNotice } from './QueueNotice';
import { useScoreboardScore } from './ScoreboardContext';
import { SequenceComparison } from './SequenceComparison';

/** A one-line warning of a refused queue or a conflict. Scoring goes on beneath it. */
export function ScoreboardAlert({ canScore }: { canScore: boolean }) {
  const score = useScoreboardScore();
  const { match, view } = score;
  const dispatch = useOutboxDispatch();
  const queue = useMatchQueue(match.id);

  if (queue?.refusal) {
    return (
      <AlertWithDetails key="refusal" label="Not sent. See why" title="Saved on this phone">
        <QueueNotice queue={queue} />
      </AlertWithDetails>
    );
  }
  if (!canScore || view.standingSequences.length < 2) return null;
  return (
    <AlertWithDetails key="conflict" label="Scores differ. Compare" title="Which score is right?">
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
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={title}>
        {children}
      </Sheet>
    </>
  );
}
