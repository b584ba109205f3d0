const NO_BREAK_SPACE = '\u00a0';

/** Keeps a short phrase, such as a date, on one line when the text around it wraps. */
export function preventLineBreaks(phrase: string): string {
  return phrase.replaceAll(' ', NO_BREAK_SPACE);
}
