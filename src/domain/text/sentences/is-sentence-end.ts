import { BOUND_WORD, CONJUNCTION, GOVERNING_WORD, QUOTING_VERB } from './next-word';
import { hasFinalEnding } from './final-endings';
import { matchesAt } from './match-at';
import { removeNotes } from './sentence-tail';

/** A possible boundary in a line: a word, its tail of marks, spaces, and the next word. */
interface Boundary {
  wordEnd: number;
  tailEnd: number;
  nextStart: number;
}

const QUESTION_OR_EXCLAMATION = /[!?！？]/;
const SINGLE_PERIOD = /^ *[.。](?![.…])/;
const CLOSING_QUOTE = /["'”’」』]/;
const LAUGHTER_OR_TEARS = /[ㅋㅎㅠㅜ^]{2}/;
const SENTENCE_START = /[가-힣A-Z\d“‘"'(「『<[*※]/y;
const PUNCTUATED_LINE_END = /(?<=[^.][.?,]['’)]?|["”])/y;

/** What precedes a period that ends no sentence. */
const ABBREVIATION = new RegExp(
  `(?<=${[
    '(?:^|[^\\d,A-Za-z])(?:\\d{1,2}|[12]\\d{3})',
    '(?:^|[.:] )[가나다라마바사]',
    '\\b(?:[A-Za-z]|[IVX]{2,4}|Mrs?|Ms|Dr|Prof|St|Jr|Sr|Inc|Co|Corp|Ltd|No|[Vv]ol|Fig|vs|etc|cf|ex|pp)',
  ].join('|')})`,
  'y',
);

const PARTICLE_OR_CONNECTIVE =
  /(?<=[은는이가을를에도의로와과고서면며만]|근데|진짜|너무|정말|그냥|완전|아니|(?:^| )[아오헐앗])/y;

/** 다 as a contraction of the connective 다가: 갔다 왔다, 켰다 껐다 했다, 감았다 떴다. */
const ALTERNATING_ACTIONS =
  /(?<=[갔왔]다) [오온올와왔갔]|(?<=[^니]다) (?:[가-힣]{1,3}다(?:를| 하[고는며면다]| 했| 한다| 반복)|[떴껐폈놨뺐]|일어[나났]|놓[았는])/y;

function isUnmarkedEnd(line: string, { wordEnd, nextStart }: Boundary): boolean {
  const expectsMark =
    matchesAt(PUNCTUATED_LINE_END, line, line.length) && !matchesAt(CONJUNCTION, line, nextStart);
  return (
    hasFinalEnding(line, wordEnd, expectsMark ? 'punctuatedLine' : 'unpunctuatedLine') &&
    !matchesAt(GOVERNING_WORD, line, nextStart) &&
    !matchesAt(ALTERNATING_ACTIONS, line, wordEnd)
  );
}

function isMarkedEnd(line: string, { wordEnd, nextStart }: Boundary, marks: string): boolean {
  if (marks === '.') return !matchesAt(ABBREVIATION, line, wordEnd);
  if (SINGLE_PERIOD.test(marks) || QUESTION_OR_EXCLAMATION.test(marks)) return true;
  if (CLOSING_QUOTE.test(marks) || hasFinalEnding(line, wordEnd, 'beforeMark')) return true;
  if (matchesAt(CONJUNCTION, line, nextStart)) return true;
  return LAUGHTER_OR_TEARS.test(marks) && !matchesAt(PARTICLE_OR_CONNECTIVE, line, wordEnd);
}

/** A missing space, as in 끝났다.다음은, unlike 3.5, example.com and “왜?”냐고. */
function isUnspacedEnd(line: string, { wordEnd, nextStart }: Boundary, marks: string): boolean {
  return (
    matchesAt(SENTENCE_START, line, nextStart) &&
    hasFinalEnding(line, wordEnd, marks === '.' ? 'endOfFullSentence' : 'unpunctuatedLine')
  );
}

export function isSentenceEnd(line: string, boundary: Boundary): boolean {
  const { wordEnd, tailEnd, nextStart } = boundary;
  const marks = removeNotes(line.slice(wordEnd, tailEnd));
  const hasSpace = nextStart > tailEnd;
  if (matchesAt(BOUND_WORD, line, nextStart)) return false;
  if (marks === '' || marks === ')') return hasSpace && isUnmarkedEnd(line, boundary);
  if (marks !== '.' && matchesAt(QUOTING_VERB, line, nextStart)) return false;
  return hasSpace ? isMarkedEnd(line, boundary, marks) : isUnspacedEnd(line, boundary, marks);
}
