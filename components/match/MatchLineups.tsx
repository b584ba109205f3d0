import { StyleSheet } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Flex';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import type { Match } from '@/domain/matches/match';
import { SIDES } from '@/domain/scoring/scoringRules';

/** Who plays for each side. A singles match has none, because its sides are its players. */
export function MatchLineups({ match }: { match: Match }) {
  const lineups = SIDES.map((side) => match.lineups[side]);
  if (lineups.every(({ players }) => players.length < 2)) return null;

  return (
    <>
      <SectionHeader title="Line-ups" />
      <Row align="stretch" isWrapping>
        {lineups.map(({ name, players }, index) => (
          <Card key={index} style={styles.lineup}>
            <Text variant="caption" numberOfLines={1}>
              {name}
            </Text>
            {players.map(({ id, displayName }) => (
              <Row key={id}>
                <Avatar name={displayName} size={32} />
                <Text variant="label" style={styles.playerName}>
                  {displayName}
                </Text>
              </Row>
            ))}
          </Card>
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  lineup: { flexGrow: 1, flexShrink: 1, flexBasis: 160 },
  playerName: { flex: 1 },
});
