import { Duration } from 'luxon';
import { useEffect, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Flex';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/overlay/Sheet';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { SECOND_MS } from '@/domain/core/durations';
import { ENTRY } from '@/domain/scoring/entries';
import { countTimeOutsLeft } from '@/domain/scoring/scoreState';
import { SIDES, type Side } from '@/domain/scoring/scoringRules';
import type { LiveScoreResult } from '@/hooks/useLiveScore';
import { useNow } from '@/hooks/useNow';
import { useRecordEntry } from '@/hooks/useRecordEntry';
import { playHaptic } from '@/services/courtFeedback';

const TIME_OUT_SECONDS = 60;

interface TimeOutSheetProps {
  score: LiveScoreResult;
  isOpen: boolean;
  onClose(): void;
}

export function TimeOutSheet({ isOpen, ...contentProps }: TimeOutSheetProps) {
  return (
    <Sheet isOpen={isOpen} onClose={contentProps.onClose} title="Time-out">
      <TimeOutContent {...contentProps} />
    </Sheet>
  );
}

function TimeOutContent({ score: { match, state }, onClose }: Omit<TimeOutSheetProps, 'isOpen'>) {
  const [callingSide, setCallingSide] = useState<Side | null>(null);
  const recordEntry = useRecordEntry(match);

  function startTimeOut(side: Side) {
    recordEntry(ENTRY[`timeOut${side}`]);
    setCallingSide(side);
  }

  if (callingSide) {
    return (
      <Column gap="lg">
        <Text variant="value" align="center">
          Called by {match.lineups[callingSide].name}
        </Text>
        <Countdown />
        <Button label="Resume play" icon="play" onPress={onClose} />
      </Column>
    );
  }
  return SIDES.map((side) => {
    const { name } = match.lineups[side];
    const remainingCount = countTimeOutsLeft(state, side, match);
    return (
      <ListRow
        key={side}
        icon="timer-outline"
        title={name}
        subtitle={`${remainingCount || 'None'} left this game`}
        action={
          <Button
            label="Start"
            accessibilityLabel={`Start a time-out for ${name}`}
            size="small"
            isDisabled={remainingCount === 0}
            onPress={() => startTimeOut(side)}
          />
        }
      />
    );
  });
}

function Countdown() {
  const now = useNow(SECOND_MS);
  const [startedAt] = useState(now);
  const secondsLeft = Math.max(0, TIME_OUT_SECONDS - Math.round((now - startedAt) / SECOND_MS));
  const isOver = secondsLeft === 0;

  useEffect(() => {
    if (isOver) playHaptic('warning');
  }, [isOver]);

  return (
    <Column gap="sm">
      <Text role="timer" variant="scoreLarge" align="center" color={isOver ? 'danger' : 'text'}>
        {Duration.fromObject({ seconds: secondsLeft }).toFormat('m:ss')}
      </Text>
      <ProgressBar progress={secondsLeft / TIME_OUT_SECONDS} label="Time left" tone="warning" />
    </Column>
  );
}
