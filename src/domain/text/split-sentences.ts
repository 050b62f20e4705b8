import { normalizeWithOffsets } from './normalize-text';
import { splitLine } from './sentences/split-line';
import type { Span } from './span';

const TRIMMED_LINE = /\S(?:.*\S)?/g;

/** Returns the trimmed span of each sentence, as indexes into `text` as given. */
export function splitSentences(text: string): Span[] {
  const mappedText = normalizeWithOffsets(text);
  const sentences: Span[] = [];
  for (const { 0: line, index } of mappedText.text.matchAll(TRIMMED_LINE)) {
    for (const { start, end } of splitLine(line)) {
      sentences.push(mappedText.toOriginalSpan({ start: index + start, end: index + end }));
    }
  }
  return sentences;
}
