import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Pill } from '@/components/ui/Pill';
import { radii, spacing } from '@/constants/layout';
import {
  findPlayerIndexAt,
  findTimeOutSide,
  getLeftEndSide,
  isEndChangeDue,
  type ServiceCourt,
} from '@/domain/scoring/courtSituation';
import { getCourtName } from '@/domain/scoring/describeScore';
import { getOppositeSide, type Side } from '@/domain/scoring/scoringRules';
import { useAppTheme } from '@/hooks/useAppTheme';
import type { LiveScoreResult } from '@/hooks/useLiveScore';

import { useScoreboardLayout } from './useScoreboardLayout';

const LINE_WIDTH = 3;

interface CourtDiagramProps {
  score: LiveScoreResult;
  /** Shown over the net unless play is interrupted. */
  hint?: string;
}

/** The court from above, with each player in position and the server marked. */
export function CourtDiagram({ score, hint }: CourtDiagramProps) {
  const { colors, tones } = useAppTheme();
  const { isCompact } = useScoreboardLayout();
  const { match, state, format } = score;
  const leftEndSide = getLeftEndSide(state, format);
  const rightEndSide = getOppositeSide(leftEndSide);
  const timeOutLabel = findTimeOutSide(state) && 'Time-out';
  const interruption = isEndChangeDue(state, format) ? 'Change ends' : timeOutLabel;

  function renderBox(side: Side, court: ServiceCourt) {
    const playerIndex = findPlayerIndexAt(state, side, court, format);
    return (
      <ServiceBox
        playerName={playerIndex === null ? null : getCourtName(match, side, playerIndex)}
        isServer={state.serve.side === side && state.serve.playerIndex === playerIndex}
      />
    );
  }

  return (
    <View style={[styles.court, isCompact && styles.compact]}>
      <View style={styles.end}>
        {renderBox(leftEndSide, 'left')}
        {renderBox(leftEndSide, 'right')}
      </View>
      <View style={[styles.zone, { backgroundColor: tones.info.background }]}>
        <View style={[styles.net, { backgroundColor: colors.muted }]} />
      </View>
      <View style={styles.end}>
        {renderBox(rightEndSide, 'right')}
        {renderBox(rightEndSide, 'left')}
      </View>
      <View style={styles.overlay}>
        {interruption && <Pill label={interruption} tone="warning" />}
        {!interruption && hint && (
          <View style={[styles.hint, { backgroundColor: colors.card }]}>
            <Text variant="chip" color="primary" align="center">
              {hint}
            </Text>
          </View>
        )}
      </View>
    </View>
  );
}

interface ServiceBoxProps {
  playerName: string | null;
  isServer: boolean;
}

const ServiceBox = memo(function ServiceBox({ playerName, isServer }: ServiceBoxProps) {
  const { colors, tones } = useAppTheme();
  return (
    <View style={[styles.zone, { backgroundColor: tones.info.background }]}>
      {playerName !== null && (
        <View style={[styles.player, isServer && { backgroundColor: colors.ball }]}>
          <Text
            variant="label"
            color={isServer ? 'onBall' : 'text'}
            align="center"
            numberOfLines={1}
          >
            {playerName}
          </Text>
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  court: {
    flexDirection: 'row',
    flexGrow: 1,
    gap: LINE_WIDTH,
    minHeight: 84,
    borderRadius: radii.row,
    overflow: 'hidden',
  },
  compact: { minHeight: 66 },
  end: { flex: 1, gap: LINE_WIDTH },
  zone: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  overlay: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  net: { position: 'absolute', top: 0, bottom: 0, width: LINE_WIDTH },
  hint: { paddingHorizontal: 10, paddingVertical: spacing.xs, borderRadius: radii.hero },
  player: {
    minWidth: '74%',
    maxWidth: '94%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.hero,
  },
});
