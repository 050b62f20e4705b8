import { normalizeWithOffsets } from '@/domain/text/normalize-text';
import type { Span } from '@/domain/text/span';

/** A split never leaves a part shorter than this many characters. */
const MIN_PART_LENGTH = 18;
/** A part of at most this many characters needs no further split. */
const MAX_PART_LENGTH = 60;

/** A word in 고 that ends no clause: a quotation, a conjunction or a noun. */
const NOT_CLAUSE_GO = '(?<![다라냐자려]고|그리고|말고|불구하고| [사광최창참원경재신]고)';
/** An auxiliary verb, which belongs to the verb before it: 먹고 있다, 먹고 나서. */
const NOT_BEFORE_AUXILIARY = '(?! (?:있|싶|계[시신셨셔세]|나[서면니]|난 |말[았겠]|만다|보[니면]))';

/** Each matches up to the end of a clause. The most natural sentence breaks come first. */
const CLAUSE_END_PATTERNS = [
  /(?:(?<!하|그렇)지만|[가-힣]하지만|으나|으며|[는은던인한]데|므로|더니|[았었였했됐]고),?(?= )|[가-힣](?:[고며서나]|니까?),(?= )/g,
  new RegExp(
    `[가-힣](?:고${NOT_CLAUSE_GO}${NOT_BEFORE_AUXILIARY}|며|면서|니까|으니|다가|하되|거나|기 때문에)(?= )`,
    'g',
  ),
  /(?:(?<![대위의관통]|에 있)(?:[아어여해워져와려]서|하여)|[가-힣]면|도록)(?= )|,(?= )/g,
];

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
