import { ENTRY, type Entry } from './entries';
import {
  addPoints,
  countTimeOutsLeft,
  findSideAtWinningScore,
  isOneGameFromMatch,
  type PlayerIndex,
  type ScoreState,
  type ScoringFormat,
  type Serve,
} from './scoreState';
import { getOppositeSide, getPoints, type Side } from './scoringRules';

/** The fields that an entry changes, or null where the entry does not apply. */
type StateChange = Partial<ScoreState> | null;

type Transition = (state: ScoreState, format: ScoringFormat) => StateChange;

const TRANSITIONS: Record<string, Transition> = {
  [ENTRY.addPointA]: (state, format) => addPoint(state, 'A', format),
  [ENTRY.addPointB]: (state, format) => addPoint(state, 'B', format),
  [ENTRY.removePointA]: (state, format) => removePoint(state, 'A', format),
  [ENTRY.removePointB]: (state, format) => removePoint(state, 'B', format),
  [ENTRY.loseServe]: loseServe,
  [ENTRY.endGame]: endGame,
  [ENTRY.timeOutA]: (state, format) => takeTimeOut(state, 'A', format),
  [ENTRY.timeOutB]: (state, format) => takeTimeOut(state, 'B', format),
  [ENTRY.giveServeA]: (state, format) => giveServe(state, 'A', format),
  [ENTRY.giveServeB]: (state, format) => giveServe(state, 'B', format),
  [ENTRY.switchServerNumber]: switchServerNumber,
  [ENTRY.switchServingPlayer]: switchServingPlayer,
  [ENTRY.swapPositionsA]: (state, format) => correctPositions(state, 'A', format),
  [ENTRY.swapPositionsB]: (state, format) => correctPositions(state, 'B', format),
  [ENTRY.swapEnds]: (state) => ({ areEndsSwapped: !state.areEndsSwapped }),
} satisfies Record<Exclude<Entry, typeof ENTRY.undo>, Transition>;

/** Returns the state after `entries`. Every string has one, since inapplicable entries are skipped. */
export function foldEntries(entries: string, format: ScoringFormat): ScoreState {
  let state: ScoreState = {
    ...openGame('A', format),
    endedGames: [],
    areEndsSwapped: false,
    previous: null,
  };
  for (const entry of entries) state = applyEntry(state, entry, format);
  return state;
}

/** Returns `state` itself if `entry` is unknown or does not apply. */
export function applyEntry(state: ScoreState, entry: string, format: ScoringFormat): ScoreState {
  if (entry === ENTRY.undo) return state.previous ?? state;
  const change = TRANSITIONS[entry]?.(state, format);
  return change ? { ...state, ...change, previous: state } : state;
}

function openGame(side: Side, format: ScoringFormat) {
  const rightPlayerIndex = { A: 0, B: 0 } as const;
  return {
    game: { pointsA: 0, pointsB: 0 },
    serve: createServe(side, rightPlayerIndex, 2, format),
    firstServingSide: side,
    hasPlayedRally: false,
    rightPlayerIndex,
    timeOutsUsed: { A: 0, B: 0 },
  };
}

/** A side's turn begins with the player on the right. */
function createServe(
  side: Side,
  rightPlayerIndex: ScoreState['rightPlayerIndex'],
  serverNumber: 1 | 2,
  format: ScoringFormat,
): Serve {
  const hasTwoServers = format.isDoubles && format.scoringSystem === 'side_out';
  return {
    side,
    playerIndex: rightPlayerIndex[side],
    serverNumber: hasTwoServers ? serverNumber : null,
  };
}

function addPoint(state: ScoreState, side: Side, format: ScoringFormat): StateChange {
  const rightPlayerIndex = swapPartners(state, side, format);
  // In rally scoring the point wins the serve. In side-out scoring the serve came before it.
  const positionsAtSideOut =
    format.scoringSystem === 'rally' ? rightPlayerIndex : state.rightPlayerIndex;
  const serve =
    state.serve.side === side ? state.serve : createServe(side, positionsAtSideOut, 1, format);
  return { game: addPoints(state.game, side, 1), serve, rightPlayerIndex, hasPlayedRally: true };
}

function removePoint(state: ScoreState, side: Side, format: ScoringFormat): StateChange {
  if (getPoints(state.game, side) === 0) return null;
  return {
    game: addPoints(state.game, side, -1),
    rightPlayerIndex: swapPartners(state, side, format),
  };
}

function loseServe({ serve, rightPlayerIndex }: ScoreState, format: ScoringFormat): StateChange {
  if (format.scoringSystem === 'rally') return null;
  const nextServe: Serve =
    serve.serverNumber === 1
      ? { side: serve.side, playerIndex: getPartnerIndex(serve.playerIndex), serverNumber: 2 }
      : createServe(getOppositeSide(serve.side), rightPlayerIndex, 1, format);
  return { serve: nextServe, hasPlayedRally: true };
}

function endGame(state: ScoreState, format: ScoringFormat): StateChange {
  const winner = findSideAtWinningScore(state.game, format);
  if (!winner || isOneGameFromMatch(state, winner, format)) return null;
  return {
    ...openGame(getOppositeSide(state.firstServingSide), format),
    endedGames: [...state.endedGames, state.game],
  };
}

function takeTimeOut(state: ScoreState, side: Side, format: ScoringFormat): StateChange {
  if (countTimeOutsLeft(state, side, format) === 0) return null;
  return { timeOutsUsed: { ...state.timeOutsUsed, [side]: state.timeOutsUsed[side] + 1 } };
}

function giveServe(state: ScoreState, side: Side, format: ScoringFormat): StateChange {
  if (state.serve.side === side) return null;
  return state.hasPlayedRally
    ? { serve: createServe(side, state.rightPlayerIndex, 1, format) }
    : { serve: createServe(side, state.rightPlayerIndex, 2, format), firstServingSide: side };
}

function switchServerNumber({ serve }: ScoreState): StateChange {
  if (serve.serverNumber === null) return null;
  return { serve: { ...serve, serverNumber: serve.serverNumber === 1 ? 2 : 1 } };
}

function switchServingPlayer(state: ScoreState, format: ScoringFormat): StateChange {
  const { serve } = state;
  if (!format.isDoubles) return null;
  if (!state.hasPlayedRally) return correctPositions(state, serve.side, format);
  return { serve: { ...serve, playerIndex: getPartnerIndex(serve.playerIndex) } };
}

function correctPositions(state: ScoreState, side: Side, format: ScoringFormat): StateChange {
  const { serve } = state;
  if (!format.isDoubles) return null;
  const rightPlayerIndex = swapPartners(state, side, format);
  if (state.hasPlayedRally) return { rightPlayerIndex };
  // A game's first serve is always from the right.
  return { rightPlayerIndex, serve: { ...serve, playerIndex: rightPlayerIndex[serve.side] } };
}

function swapPartners({ rightPlayerIndex }: ScoreState, side: Side, format: ScoringFormat) {
  if (!format.isDoubles) return rightPlayerIndex;
  return { ...rightPlayerIndex, [side]: getPartnerIndex(rightPlayerIndex[side]) };
}

function getPartnerIndex(playerIndex: PlayerIndex): PlayerIndex {
  return playerIndex === 0 ? 1 : 0;
}
