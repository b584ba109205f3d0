/** Each word must start with its abbreviation's first letter, by which towns are indexed. */
const WORDS_BY_ABBREVIATION = new Map([
  ['st', 'saint'],
  ['ste', 'sainte'],
  ['ft', 'fort'],
  ['mt', 'mount'],
  ['n', 'north'],
  ['s', 'south'],
  ['e', 'east'],
  ['w', 'west'],
  ['nyc', 'newyorkcity'],
]);

/** Returns the lower-case ASCII words of `text`, without accents or punctuation. */
export function splitIntoWords(text: string): string[] {
  const plainText = text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'‘’ʻ]/g, '')
    .toLowerCase();
  return plainText.match(/[a-z0-9]+/g) ?? [];
}

export function expandAbbreviation(word: string): string {
  return WORDS_BY_ABBREVIATION.get(word) ?? word;
}
