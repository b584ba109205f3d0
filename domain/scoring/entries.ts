/** The character that stores each scoring action. firestore.rules repeats this alphabet. */
export const ENTRY = {
  addPointA: 'A',
  addPointB: 'B',
  removePointA: 'a',
  removePointB: 'b',
  /** The server lost the rally: second server or side-out. */
  loseServe: 's',
  endGame: 'e',
  undo: 'u',
  timeOutA: 'T',
  timeOutB: 'V',
  /** Chooses the first serve before a game's first rally, and corrects the serve after it. */
  giveServeA: 'F',
  giveServeB: 'G',
  switchServerNumber: 'n',
  switchServingPlayer: 'p',
  swapPositionsA: 'X',
  swapPositionsB: 'Y',
  swapEnds: 'w',
} as const;

export type Entry = (typeof ENTRY)[keyof typeof ENTRY];

export const ENTRIES_PATTERN = new RegExp(`^[${Object.values(ENTRY).join('')}]*$`);
