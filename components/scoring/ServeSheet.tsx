import { Button } from '@/components/ui/Button';
import { SegmentedField } from '@/components/ui/form/SegmentedField';
import { Sheet } from '@/components/ui/overlay/Sheet';
import { ENTRY, type Entry } from '@/domain/scoring/entries';
import { describeServe, formatCall, getCourtName } from '@/domain/scoring/describeScore';
import { joinDetails } from '@/domain/format/text';
import { getOppositeSide, SIDES, type Side } from '@/domain/scoring/scoringRules';
import type { LiveScoreResult } from '@/hooks/useLiveScore';
import { useRecordEntry } from '@/hooks/useRecordEntry';

import { CourtDiagram } from './CourtDiagram';

const SERVER_NUMBER_OPTIONS = [
  { value: 1, label: 'First server' },
  { value: 2, label: 'Second server' },
];

interface ServeSheetProps {
  score: LiveScoreResult;
  isOpen: boolean;
  onClose(): void;
}

/** Chooses who opens a game, or corrects the serve during one. Each change applies at once. */
export function ServeSheet({ score, isOpen, onClose }: ServeSheetProps) {
  const { match, state } = score;
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={state.hasPlayedRally ? 'Fix the server' : 'Who serves first?'}
      subtitle={joinDetails(formatCall(state), describeServe(match, state))}
      footer={<Button label="Done" onPress={onClose} />}
    >
      <CourtDiagram score={score} />
      <ServeFields score={score} />
    </Sheet>
  );
}

function ServeFields({ score: { match, state, format } }: { score: LiveScoreResult }) {
  const recordEntry = useRecordEntry(match);
  const { serve } = state;
  // A game's first server is always on the right, so only the receivers' positions are open.
  const movableSides = state.hasPlayedRally ? SIDES : [getOppositeSide(serve.side)];

  const getPlayerOptions = (side: Side) =>
    [0, 1].map((value) => ({ value, label: getCourtName(match, side, value) }));

  /** Binds a two-option field to an entry that toggles it. */
  const bindToggle = (value: number, entry: Entry) => ({
    value,
    onChange: (chosenValue: number) => chosenValue !== value && recordEntry(entry),
  });

  return (
    <>
      <SegmentedField
        label="Serving side"
        options={SIDES.map((value) => ({ value, label: match.lineups[value].name }))}
        value={serve.side}
        onChange={(side) => recordEntry(ENTRY[`giveServe${side}`])}
      />
      {format.isDoubles && (
        <SegmentedField
          label="Server"
          options={getPlayerOptions(serve.side)}
          {...bindToggle(serve.playerIndex, ENTRY.switchServingPlayer)}
        />
      )}
      {state.hasPlayedRally && serve.serverNumber !== null && (
        <SegmentedField
          label="Server number"
          isLabelHidden
          options={SERVER_NUMBER_OPTIONS}
          {...bindToggle(serve.serverNumber, ENTRY.switchServerNumber)}
        />
      )}
      {format.isDoubles &&
        movableSides.map((side) => (
          <SegmentedField
            key={side}
            label={`On the right for ${match.lineups[side].name}`}
            options={getPlayerOptions(side)}
            {...bindToggle(state.rightPlayerIndex[side], ENTRY[`swapPositions${side}`])}
          />
        ))}
      <Button
        label="Swap ends"
        icon="swap-horizontal"
        variant="outline"
        size="small"
        onPress={() => recordEntry(ENTRY.swapEnds)}
      />
    </>
  );
}
