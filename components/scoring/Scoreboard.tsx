import { useKeepAwake } from 'expo-keep-awake';
import { memo, type PropsWithChildren } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Column, Row } from '@/components/ui/Flex';
import { useBottomInset, usePagePadding } from '@/components/ui/screen/screenLayout';
import { StackScreen } from '@/components/ui/screen/StackScreen';
import { spacing } from '@/constants/layout';
import { joinDetails } from '@/domain/format/text';
import type { Match } from '@/domain/matches/match';
import { getLeftEndSide } from '@/domain/scoring/courtSituation';
import { formatScoringRules, getScoreAnnouncement } from '@/domain/scoring/describeScore';
import { getOppositeSide, type Side } from '@/domain/scoring/scoringRules';
import { useFreeRotation } from '@/hooks/useFreeRotation';
import { formatCourt } from '@/utils/describeMatch';

import { CallBar } from './CallBar';
import { FinishControls } from './FinishControls';
import { RallyControls } from './RallyControls';
import { ScoreAnnouncer } from './ScoreAnnouncer';
import { useDeferredScore } from './ScoreboardContext';
import { ScoreProvider } from './ScoreProvider';
import { ServeControl } from './ServeControl';
import { SidePanel } from './SidePanel';
import { SyncPill } from './SyncPill';
import { TakeOverControls } from './TakeOverControls';
import { useScoreboardLayout } from './useScoreboardLayout';

interface ScoreboardProps {
  match: Match;
  /** False for a spectator, who only watches. */
  canScore: boolean;
}

export function Scoreboard({ match, canScore }: ScoreboardProps) {
  // A browser may refuse the wake lock, and releasing it then fails too.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useFreeRotation();
  return (
    <ScoreProvider match={match}>
      <ScoreboardContent canScore={canScore} />
    </ScoreProvider>
  );
}

function ScoreboardContent({ canScore }: Pick<ScoreboardProps, 'canScore'>) {
  const { match, state, format, view, isSynced } = useDeferredScore();
  return (
    <>
      <ScoreboardLayout
        match={match}
        canScore={canScore}
        isEditable={canScore && view.scorer !== 'other_device'}
        isSynced={isSynced}
        gameNumber={state.endedGames.length + 1}
        leftEndSide={getLeftEndSide(state, format)}
      />
      <ScoreAnnouncer message={getScoreAnnouncement(match, state)} />
    </>
  );
}

interface ScoreboardLayoutProps extends ScoreboardProps {
  isEditable: boolean;
  isSynced: boolean;
  gameNumber: number;
  leftEndSide: Side;
}

const ScoreboardLayout = memo(function ScoreboardLayout(props: ScoreboardLayoutProps) {
  const { match, canScore, isEditable, isSynced, gameNumber, leftEndSide } = props;
  const { isLandscape } = useScoreboardLayout();

  const renderSide = (side: Side) => <SidePanel key={side} side={side} isEditable={isEditable} />;
  const serveControl = <ServeControl isEditable={isEditable} />;
  const rallyControls = isEditable && <RallyControls />;
  const mainControls = canScore && (isEditable ? <FinishControls /> : <TakeOverControls />);

  return (
    <StackScreen
      title={joinDetails(
        formatCourt(match) ?? match.roundLabel,
        match.bestOf > 1 ? `Game ${gameNumber}` : null,
      )}
      subtitle={formatScoringRules(match)}
      right={<SyncPill matchId={match.id} isSynced={isSynced} />}
      footer={!isLandscape && mainControls}
      isScrollable={false}
      isFullWidth={isLandscape}
      hasOfflineBanner={false}
    >
      <ScoreboardBody>
        {isLandscape ? (
          <Row align="stretch" style={styles.growing}>
            {renderSide(leftEndSide)}
            <Column gap="sm" justify="center" style={styles.centerColumn}>
              <CallBar canScore={canScore} />
              {serveControl}
              {rallyControls}
              {mainControls}
            </Column>
            {renderSide(getOppositeSide(leftEndSide))}
          </Row>
        ) : (
          <>
            <CallBar canScore={canScore} />
            {renderSide('A')}
            {serveControl}
            {renderSide('B')}
            {rallyControls}
          </>
        )}
      </ScoreboardBody>
    </StackScreen>
  );
});

/** Fills the screen, and scrolls only where a small phone or large text leaves too little room. */
function ScoreboardBody({ children }: PropsWithChildren) {
  const padding = { ...usePagePadding(), paddingBottom: Math.max(useBottomInset(), spacing.md) };
  return <ScrollView contentContainerStyle={[styles.body, padding]}>{children}</ScrollView>;
}

const styles = StyleSheet.create({
  body: { flexGrow: 1, gap: spacing.sm },
  growing: { flexGrow: 1 },
  centerColumn: { width: '34%', minWidth: 280 },
});
