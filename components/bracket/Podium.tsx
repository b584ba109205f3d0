import { StyleSheet, View } from 'react-native';

import { RankBadge } from '@/components/standings/RankBadge';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Hero } from '@/components/ui/Hero';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { radii } from '@/constants/layout';
import { formatList, joinDetails } from '@/domain/format/text';
import type { Match } from '@/domain/matches/match';
import { listMedalists, MEDAL_LABELS, type Medalist } from '@/domain/tournaments/podium';
import { useAppTheme } from '@/hooks/useAppTheme';

const STEPS = [
  { rank: 2, height: 68 },
  { rank: 1, height: 96 },
  { rank: 3, height: 52 },
];

export function Podium({ matches }: { matches: Match[] }) {
  const medalists = listMedalists(matches);
  if (medalists.length === 0) {
    return (
      <Notice tone="neutral" message="The last matches were forfeited, so there are no medals." />
    );
  }
  return (
    <>
      {/* The list below gives the same names in reading order. */}
      <View aria-hidden>
        <PodiumSteps medalists={medalists} />
      </View>
      <Card accessibilityLabel="Medals">
        {medalists.map(({ rank, teamId, lineup: { name, players } }) => (
          <ListRow
            key={teamId}
            left={<RankBadge rank={rank} />}
            title={name}
            subtitle={joinDetails(
              MEDAL_LABELS[rank],
              players.length > 1 && formatList(players.map(({ displayName }) => displayName)),
            )}
          />
        ))}
      </Card>
    </>
  );
}

function PodiumSteps({ medalists }: { medalists: Medalist[] }) {
  const { medals } = useAppTheme();
  return (
    <Hero style={styles.hero}>
      <Row align="flex-end">
        {STEPS.map(({ rank, height }) => (
          <Column key={rank} gap="sm" align="center" isFlexible>
            {rank === 1 && <Icon name="trophy" size={36} color="ball" />}
            {medalists
              .filter((medalist) => medalist.rank === rank)
              .map(({ teamId, lineup }) => (
                <Text
                  key={teamId}
                  variant="label"
                  align="center"
                  numberOfLines={2}
                  maxFontSizeMultiplier={1.2}
                >
                  {lineup.name}
                </Text>
              ))}
            <View style={[styles.step, { height, backgroundColor: medals[rank - 1]?.background }]}>
              <Text variant="score" style={{ color: medals[rank - 1]?.foreground }}>
                {rank}
              </Text>
            </View>
          </Column>
        ))}
      </Row>
    </Hero>
  );
}

const styles = StyleSheet.create({
  hero: { paddingBottom: 0 },
  step: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: radii.row,
    borderTopRightRadius: radii.row,
  },
});
