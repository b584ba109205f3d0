/** Records a failure that is not shown to the user. `operation` names what was attempted. */
export function logError(operation: string, error: unknown): void {
  console.error(`${operation} failed`, error);
}
