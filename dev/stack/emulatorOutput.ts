import { stripVTControlCharacters } from 'node:util';

// The Auth emulator prints the links that Firebase would send by e-mail.
const RELEVANT_LINE_PATTERN = /follow this link|"severity":"(ERROR|WARNING)"|Error:|Rules updated/;

/** Prints account links and errors. The complete output is in .cache/logs. */
export function printRelevantOutput(text: string): void {
  for (const line of stripVTControlCharacters(text).split('\n')) {
    if (RELEVANT_LINE_PATTERN.test(line)) console.log(line);
  }
}
