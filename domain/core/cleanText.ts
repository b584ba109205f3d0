/** ECMA-48 control sequences such as colors, OSC strings such as links, and the charset reset. */
const TERMINAL_SEQUENCE_PATTERN = /\x1B(?:\[[0-?]*[ -/]*[@-~]|\]\P{Cc}*(?:\x07|\x1B\\)|\(B)/gu;

/** Zero-width spaces, soft hyphens and direction controls. Joiners stay: emoji and scripts use them. */
const INVISIBLE_PATTERN = /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069]/g;

export function removeTerminalSequences(text: string): string {
  return text.replace(TERMINAL_SEQUENCE_PATTERN, '');
}

/** Trims `text`, and leaves no control character in it except tabs and line feeds. */
export function cleanText(text: string): string {
  return removeTerminalSequences(text)
    .replace(/\r\n?/g, '\n')
    .replace(/(?![\t\n])\p{Cc}/gu, ' ')
    .trim();
}

/** Like `cleanText`, but also drops invisible characters and collapses white space to one space. */
export function cleanLine(text: string): string {
  return cleanText(text.replace(INVISIBLE_PATTERN, '')).replace(/\s+/g, ' ');
}
