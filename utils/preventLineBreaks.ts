const NO_BREAK_SPACE = '\u00a0';

const UNBREAKABLE_PATTERNS = [
  /\b(Court|Round|Game|Season|win by) \d/g,
  /\bPool [A-Z]+\b/g,
  /\b(Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec) \d/g,
  /\d (AM|PM|min|h|mi|courts?)\b/g,
  // A separator may end a line, but not start one.
  / [·–]/g,
];

/** Keeps each number or pool letter on the same line as its label, month or unit. */
export function preventLineBreaks(text: string): string {
  return UNBREAKABLE_PATTERNS.reduce(
    (result, pattern) =>
      result.replace(pattern, (phrase) => phrase.replaceAll(' ', NO_BREAK_SPACE)),
    text,
  );
}
