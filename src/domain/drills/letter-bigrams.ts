import { extractLetters } from './extract-words';

/** Returns the pairs of adjacent letters in `text`, ignoring spaces and punctuation. */
export function collectBigrams(text: string): Set<string> {
  const letters = extractLetters(text);
  return new Set(Array.from(letters.slice(1), (_, index) => letters.slice(index, index + 2)));
}

export function countSharedBigrams(first: Set<string>, second: Set<string>): number {
  return [...first].filter((bigram) => second.has(bigram)).length;
}
