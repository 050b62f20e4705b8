import { normalizeWithOffsets } from './normalize-text';
import type { Span } from './span';

const SENTENCE = /\S(?:[^\n]*?(?:[^\d\s][.!?]+["”’]?(?= (?!하고|라고))|\S(?= *(?:\n|$))))?/g;

/** Returns the trimmed span of each sentence, as indexes into `text` as given. */
export function splitSentences(text: string): Span[] {
  const mappedText = normalizeWithOffsets(text);
  return Array.from(mappedText.text.matchAll(SENTENCE), ({ 0: sentence, index }) =>
    mappedText.toOriginalSpan({ start: index, end: index + sentence.length }),
  );
}
