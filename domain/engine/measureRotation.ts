import countBy from 'lodash/countBy';
import max from 'lodash/max';
import min from 'lodash/min';

import type { RotationMatch } from './rotatePartners';

type RotationMeasures = {
  /** How many sides consist of two players who have already been partners. */
  repeatedPartnerships: number;
  /** The fewest and the most rounds that one of `playerIds` spends off court, absences included. */
  minSitOuts: number;
  maxSitOuts: number;
  /** The most times that the same two players are opponents. */
  maxOpponentMeetings: number;
};

export function measureRotation(
  playerIds: readonly string[],
  matches: readonly RotationMatch[],
): RotationMeasures {
  const sides = matches.flatMap(({ sideA, sideB }) => [sideA, sideB]);
  const opponentKeys = matches.flatMap(({ sideA, sideB }) =>
    sideA.flatMap((first) => sideB.map((second) => getPairKey([first, second]))),
  );
  const roundCount = new Set(matches.map((match) => match.round)).size;
  const gameCounts = countBy(sides.flat());
  const sitOutCounts = playerIds.map((id) => roundCount - (gameCounts[id] ?? 0));
  return {
    repeatedPartnerships: sides.length - new Set(sides.map(getPairKey)).size,
    minSitOuts: min(sitOutCounts) ?? 0,
    maxSitOuts: max(sitOutCounts) ?? 0,
    maxOpponentMeetings: max(Object.values(countBy(opponentKeys))) ?? 0,
  };
}

function getPairKey(playerIds: readonly string[]): string {
  return JSON.stringify([...playerIds].sort());
}
