import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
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
      {lineups.map(({ name, players }, index) => (
        <Card key={index}>
          <Text variant="caption">{name}</Text>
          {players.map(({ id, displayName }) => (
            <ListRow key={id} left={<Avatar name={displayName} />} title={displayName} />
          ))}
        </Card>
      ))}
    </>
  );
}
