type CommandErrorCode =
  | 'invalid-argument'
  | 'unauthenticated'
  | 'permission-denied'
  | 'not-found'
  | 'already-exists'
  | 'failed-precondition'
  | 'resource-exhausted'
  | 'aborted'
  | 'unavailable';

/**
 * An expected refusal. The app displays `message` verbatim, so it is written for players.
 * `field` is the dotted path of the input that caused it, where there is one.
 */
export class CommandError extends Error {
  constructor(
    readonly code: CommandErrorCode,
    message: string,
    readonly field: string | null = null,
  ) {
    super(message);
    this.name = 'CommandError';
  }
}
