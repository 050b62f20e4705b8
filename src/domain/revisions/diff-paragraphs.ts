import { diffArrays } from 'diff';

import { normalizeText } from '../text/normalize-text';
import { splitSentences } from '../text/split-sentences';

/** Bounds the height of a list row and the cost of its word diff. */
const MAX_PARAGRAPH_LENGTH = 600;
const BOUNDED_CHUNK = new RegExp(
  `.{1,${MAX_PARAGRAPH_LENGTH}}(?= |$)|.{${MAX_PARAGRAPH_LENGTH}}`,
  'gu',
);
/** Bounds the paragraph diff, whose cost is quadratic in the number of edits. */
const MAX_EDIT_LENGTH = 400;
/** The number of old paragraphs with which a new paragraph is compared. */
const PAIRING_WINDOW_SIZE = 12;
/** Below this share of common word stems, a word diff is harder to read than the two texts. */
const MIN_SIMILARITY = 0.5;

export type ParagraphChange =
  | { kind: 'unchanged' | 'added' | 'removed'; text: string }
  | { kind: 'edited'; text: string; oldText: string };

/** Sentence boundaries, unlike fixed offsets, do not shift after an insertion. */
function splitLongLine(line: string): string[] {
  if (line.length <= MAX_PARAGRAPH_LENGTH) return [line];
  return splitSentences(line).flatMap(
    ({ start, end }) => line.slice(start, end).match(BOUNDED_CHUNK) ?? [],
  );
}

function splitParagraphs(text: string): string[] {
  return normalizeText(text)
    .split('\n')
    .flatMap(splitLongLine)
    .map((paragraph) => paragraph.trim())
    .filter((paragraph) => paragraph !== '');
}

function collectStems(paragraph: string): Set<string> {
  return new Set(paragraph.split(' ').map((word) => word.slice(0, 2)));
}

function computeSimilarity(left: Set<string>, right: Set<string>): number {
  const commonCount = [...left].filter((stem) => right.has(stem)).length;
  return (2 * commonCount) / (left.size + right.size);
}

function markParagraphs(kind: 'unchanged' | 'removed', texts: string[]): ParagraphChange[] {
  return texts.map((text) => ({ kind, text }));
}

/** Pairs each new paragraph with the most similar of the next old ones, in linear time. */
function pairParagraphs(oldTexts: string[], newTexts: string[]): ParagraphChange[] {
  const oldStems = oldTexts.map(collectStems);
  let oldIndex = 0;
  const changes = newTexts.flatMap((text): ParagraphChange[] => {
    const stems = collectStems(text);
    const similarities = oldStems
      .slice(oldIndex, oldIndex + PAIRING_WINDOW_SIZE)
      .map((candidate) => computeSimilarity(stems, candidate));
    const maxSimilarity = Math.max(...similarities);
    if (maxSimilarity < MIN_SIMILARITY) return [{ kind: 'added', text }];

    const pairIndex = oldIndex + similarities.indexOf(maxSimilarity);
    const skippedChanges = markParagraphs('removed', oldTexts.slice(oldIndex, pairIndex));
    const oldText = oldTexts[pairIndex] ?? '';
    oldIndex = pairIndex + 1;
    return [
      ...skippedChanges,
      oldText === text ? { kind: 'unchanged', text } : { kind: 'edited', text, oldText },
    ];
  });
  return [...changes, ...markParagraphs('removed', oldTexts.slice(oldIndex))];
}

function diffChangedRange(oldTexts: string[], newTexts: string[]): ParagraphChange[] {
  const hunks = diffArrays(oldTexts, newTexts, { maxEditLength: MAX_EDIT_LENGTH });
  if (!hunks) return pairParagraphs(oldTexts, newTexts);
  // A replacement is a removed hunk followed by an added hunk.
  return hunks.flatMap(({ added, removed, value }, index) => {
    const previousHunk = hunks[index - 1];
    if (added) return pairParagraphs(previousHunk?.removed ? previousHunk.value : [], value);
    if (removed) return hunks[index + 1]?.added ? [] : markParagraphs('removed', value);
    return markParagraphs('unchanged', value);
  });
}

function countCommonPrefix(left: string[], right: string[]): number {
  const index = left.findIndex((text, textIndex) => text !== right[textIndex]);
  return index === -1 ? left.length : index;
}

/** Lists the changes that turn `oldText` into `newText`, ignoring blank lines and indentation. */
export function diffParagraphs(oldText: string, newText: string): ParagraphChange[] {
  const oldTexts = splitParagraphs(oldText);
  const newTexts = splitParagraphs(newText);
  // The common prefix and suffix are excluded, so that they stay unchanged around an edit of any size.
  const start = countCommonPrefix(oldTexts, newTexts);
  const suffixLength = countCommonPrefix(
    oldTexts.slice(start).reverse(),
    newTexts.slice(start).reverse(),
  );
  const getChangedRange = (texts: string[]): string[] =>
    texts.slice(start, texts.length - suffixLength);
  return [
    ...markParagraphs('unchanged', newTexts.slice(0, start)),
    ...diffChangedRange(getChangedRange(oldTexts), getChangedRange(newTexts)),
    ...markParagraphs('unchanged', newTexts.slice(newTexts.length - suffixLength)),
  ];
}
