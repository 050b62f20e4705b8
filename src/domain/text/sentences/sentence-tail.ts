import { skipMatch } from './match-at';

/** Character class body: punctuation, laughter and tears, symbols, and the lead units of emoji. */
export const MARK_CHARACTERS = '.!?。！？…⋯‥~～;^ㅋㅎㅠㅜ\\u2600-\\u27BF\\u2B50\\uD83C-\\uD83E';

const MARK = `[${MARK_CHARACTERS}][\\uDC00-\\uDFFF\\uFE0F]*`;
const EMOTICON =
  '[:;]-?[)D]|:\\((?!\\S)|\\^[_.0oㅁㅇ-]\\^|>[_.ㅁㅅ]?<|[-+ㅡㅠㅜT][_.ㅅ][-+ㅡㅠㅜT]|ㅡㅡ|ㄷㄷ+';
const CLOSER = `[”’」』)\\]]|["'](?![가-힣\\w])`;

/** A footnote or a short aside: 했다.[1], 했다. (웃음) */
const NOTE =
  '\\[[^[\\]]{1,12}\\]|\\([^()]{1,30}\\)| \\([^()]{1,30}[^().!?\\d다요면만고서]\\)(?= |$)';

/** A space belongs to the tail unless an ellipsis that opens the next sentence follows it. */
const INNER_SPACE = ' {1,3}(?![.…]{1,6}[가-힣])';

const TAIL = new RegExp(`(?:(?:${INNER_SPACE})?(?:${EMOTICON}|${MARK})|${CLOSER}|${NOTE})+`, 'y');
const NOTES = new RegExp(NOTE, 'g');

/** Returns the end of the marks, emoticons, closing quotes and notes that follow `wordEnd`. */
export function findTailEnd(line: string, wordEnd: number): number {
  return skipMatch(TAIL, line, wordEnd);
}

export function removeNotes(tail: string): string {
  return tail.length > 2 ? tail.replace(NOTES, '') : tail;
}
