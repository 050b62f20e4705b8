import { normalizeWithOffsets } from '@/domain/text/normalize-text';
import type { Span } from '@/domain/text/span';

/** A split never leaves a part shorter than this many characters. */
const MIN_PART_LENGTH = 18;
/** A part of at most this many characters needs no further split. */
const MAX_PART_LENGTH = 60;

/** The endings that close a clause, by kind. The most natural sentence breaks come first. */
const CLAUSE_ENDINGS = [
  '(?:지만|으나|으며|[는은던인한]데|므로|더니|[았었였했됐]고),?|(?:[고며서나]|니까?),',
  '며|면서|니까|으니|다가|하되|기 때문에,?',
  // Before another predicate, 고 joins two words (공정하고 투명한), not two clauses.
  '고(?! [가-힣]{2}[하한적])|(?:[아어여해워져와려]서|하여),?|[해어],',
];

/** Words that look like a clause end: quotations, conjunctions, postpositions and nouns. */
const FALSE_CLAUSE_ENDS = [
  '[다라냐자려]고',
  ' (?:그리고|하지만|그렇지만|그러나|그러므로|그러니까|게다가|따라서|그래서)',
  '말고|에다가|불[구문]하고| (?:[대위의관통]|관련)(?:해서?|하여)',
  '[사광최창참원경재제신]고|머니',
].join('|');

/** An auxiliary verb belongs to the verb before it: 먹고 있다, 먹고 나서. */
const AUXILIARY_VERB = '있|싶|계[시신셨셔세]|나[서면니]|난 |말[았겠]|만다|보[니면]';

const CLAUSE_END_PATTERNS = CLAUSE_ENDINGS.map(
  (endings) =>
    new RegExp(
      `[가-힣](?:${endings})(?<!(?:${FALSE_CLAUSE_ENDS}),?)(?= (?!${AUXILIARY_VERB}))`,
      'g',
    ),
);

/** Returns the best clause end inside `part`: of the most natural kind, nearest to the middle. */
function findBestIndex(indexesByKind: readonly number[][], part: Span): number | undefined {
  const middle = (part.start + part.end) / 2;
  for (const indexes of indexesByKind) {
    const [bestIndex] = indexes
      .filter((index) => Math.min(index - part.start, part.end - index) >= MIN_PART_LENGTH)
      .sort((a, b) => Math.abs(a - middle) - Math.abs(b - middle));
    if (bestIndex !== undefined) return bestIndex;
  }
  return undefined;
}

function splitPart(indexesByKind: readonly number[][], part: Span): number[] {
  if (part.end - part.start <= MAX_PART_LENGTH) return [];
  const index = findBestIndex(indexesByKind, part);
  if (index === undefined) return [];
  return [
    ...splitPart(indexesByKind, { start: part.start, end: index }),
    index,
    ...splitPart(indexesByKind, { start: index, end: part.end }),
  ];
}

/**
 * Returns the ascending indexes of `text` at which the `sentence` could split. Each is the end of a
 * clause, before its space. The result is empty if the sentence has no clause boundary.
 */
export function findSplitPoints(text: string, sentence: Span): number[] {
  const mappedText = normalizeWithOffsets(text.slice(sentence.start, sentence.end));
  const indexesByKind = CLAUSE_END_PATTERNS.map((pattern) =>
    [...mappedText.text.matchAll(pattern)].map((match) => match.index + match[0].length),
  );
  return splitPart(indexesByKind, { start: 0, end: mappedText.text.length }).map(
    (index) => sentence.start + mappedText.toOriginalSpan({ start: 0, end: index }).end,
  );
}
