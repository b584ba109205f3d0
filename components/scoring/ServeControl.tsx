import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import { describeServe } from '@/domain/scoring/describeScore';

import { CourtDiagram } from './CourtDiagram';
import { useDeferredScore } from './ScoreboardContext';
import { ServeSheet } from './ServeSheet';
import { useScoreboardLayout } from './useScoreboardLayout';

interface ServeControlProps {
  isEditable: boolean;
}

/** The court diagram. For the scorer it opens the choice, or the correction, of the server. */
export function ServeControl({ isEditable }: ServeControlProps) {
  const score = useDeferredScore();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const style = useScoreboardLayout().isLandscape && styles.growing;
  const serveDescription = describeServe(score.match, score.state);

  if (!isEditable) {
    return (
      <View accessible role="img" aria-label={serveDescription} style={style}>
        <CourtDiagram score={score} />
      </View>
    );
  }
  const hint = score.state.hasPlayedRally ? 'Fix server' : 'Pick server';
  return (
    <>
      <Touchable
        label={`${hint}. ${serveDescription}`}
        onPress={() => setIsSheetOpen(true)}
        style={style}
      >
        <CourtDiagram score={score} hint={hint} />
      </Touchable>
      <ServeSheet score={score} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  growing: { flexGrow: 1, maxHeight: 200 },
});
