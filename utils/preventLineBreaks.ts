const NO_BREAK_SPACE = '\u00a0';

/** Keeps a short phrase, such as a date, on one line. A range may still break after its dash. */
export function preventLineBreaks(phrase: string): string {
  return phrase.replaceAll(' ', NO_BREAK_SPACE).replaceAll(`–${NO_BREAK_SPACE}`, '– ');
}
