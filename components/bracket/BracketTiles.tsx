import range from 'lodash/range';
import { useMemo } from 'react';

import { spacing } from '@/constants/layout';
import { findPlayerSide, type Match } from '@/domain/matches/match';
import { getSeedsByTeamId, type Bracket } from '@/domain/tournaments/bracket';
import type { BracketLayout } from '@/domain/tournaments/bracketLayout';
import { BRONZE_SLOT, getRoundHeading } from '@/domain/tournaments/bracketNodes';
import { useUserId } from '@/hooks/useSession';

import { BracketCard } from './BracketCard';
import { TILE_HEIGHT } from './bracketMetrics';
import { ConnectorTile, type StyledConnector } from './ConnectorTile';
import { ROUND_HEADING_HEIGHT, RoundHeading } from './RoundHeading';

interface BracketTilesProps {
  bracket: Bracket;
  layout: BracketLayout;
  matchesBySlot: Map<number | null, Match>;
  tileRange: [first: number, last: number];
  onPressMatch(match: Match): void;
}

/** The cards and curves of the tiles in `tileRange`, in layout coordinates. */
export function BracketTiles({
  bracket,
  layout,
  matchesBySlot,
  tileRange: [firstTile, lastTile],
  onPressMatch,
}: BracketTilesProps) {
  const userId = useUserId();
  const seedsByTeamId = useMemo(() => getSeedsByTeamId(bracket), [bracket]);
  const connectors = useMemo(
    () =>
      layout.connectors.map((connector) => ({
        ...connector,
        state: getConnectorState(matchesBySlot.get(connector.slot), userId),
      })),
    [layout, matchesBySlot, userId],
  );
  const tileIndexes = range(firstTile, lastTile + 1);
  const cards = layout.cards.filter(({ y }) => tileIndexes.includes(Math.floor(y / TILE_HEIGHT)));
  const bronzeCard = cards.find(({ slot }) => slot === BRONZE_SLOT);

  return (
    <>
      {tileIndexes.map((tileIndex) => (
        <ConnectorTile key={tileIndex} connectors={connectors} tileIndex={tileIndex} />
      ))}
      {cards.map((card) => {
        const match = matchesBySlot.get(card.slot);
        return (
          match && (
            <BracketCard
              key={card.slot}
              match={match}
              position={card}
              seedsByTeamId={seedsByTeamId}
              userId={userId}
              onPress={onPressMatch}
            />
          )
        );
      })}
      {bronzeCard && (
        <RoundHeading
          text={getRoundHeading(BRONZE_SLOT)}
          left={bronzeCard.x}
          top={bronzeCard.y - ROUND_HEADING_HEIGHT - spacing.sm}
        />
      )}
    </>
  );
}

function getConnectorState(match: Match | undefined, userId: string): StyledConnector['state'] {
  if (!match?.winnerSide) return 'open';
  return findPlayerSide(match, userId) === match.winnerSide ? 'mine' : 'decided';
}
