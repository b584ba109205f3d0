import type { Sequence } from '@/domain/scoring/sequence';

// A second, literal implementation of "Which sequence wins" in docs/scoring.md. It shares no code
// with domain/scoring, and handles only the entries that the simulation makes.

/** Removes each undo together with the entry that it reverts. */
export function resolveUndos(entries: string): string {
  const remainingEntries = [];
  for (const entry of entries) {
    if (entry === 'u') remainingEntries.pop();
    else remainingEntries.push(entry);
  }
  return remainingEntries.join('');
}

/** Returns every game's score, such as "11–7, 3–0". */
export function tallyScore(entries: string): string {
  const games = resolveUndos(entries).split('e');
  const scores = games.map((game) => {
    const countEntries = (entry: string) => game.split(entry).length - 1;
    return `${countEntries('A') - countEntries('a')}–${countEntries('B') - countEntries('b')}`;
  });
  return scores.filter((score) => score !== '0–0').join(', ');
}

function reachesScoreAfterFork(subject: Sequence, target: Sequence): boolean {
  const targetScore = tallyScore(target.entries);
  for (let length = subject.entries.length; length >= 0; length -= 1) {
    const prefix = subject.entries.slice(0, length);
    if (tallyScore(prefix) === targetScore) return true;
    if (target.entries.startsWith(prefix)) break;
  }
  return false;
}

export function listExpectedStanding(sequences: Sequence[]): Sequence[] {
  const notes = sequences.flatMap(({ takenOver }) => takenOver);
  const active = sequences.filter(({ id, entries }) => !notes.includes(`${id}:${entries.length}`));

  const hasPrecedence = (first: Sequence, second: Sequence) =>
    tallyScore(first.entries) === tallyScore(second.entries) &&
    (first.entries.length > second.entries.length ||
      (first.entries.length === second.entries.length && first.id < second.id));
  const distinct = active.filter(
    (sequence) => !active.some((other) => hasPrecedence(other, sequence)),
  );

  const yieldsTo = (first: Sequence, second: Sequence) =>
    reachesScoreAfterFork(second, first) && !reachesScoreAfterFork(first, second);
  return distinct.filter((sequence) => !distinct.some((other) => yieldsTo(sequence, other)));
}
