import type { Drill } from '@/domain/drills/drill';
import { extractLetters } from '@/domain/drills/extract-words';

const MAX_SIMILARITY = 0.5;

function collectBigrams(text: string): Set<string> {
  const letters = extractLetters(text);
  return new Set(Array.from(letters.slice(1), (_, index) => letters.slice(index, index + 2)));
}

function computeDiceCoefficient(first: Set<string>, second: Set<string>): number {
  const sharedCount = [...first].filter((bigram) => second.has(bigram)).length;
  return (2 * sharedCount) / (first.size + second.size);
}

/** Reports each pair of drills whose sources share most of their letter bigrams. */
export function findNearDuplicates(drills: readonly Drill[]): string[] {
  const sources = drills.map(({ id, source }) => ({ id, bigrams: collectBigrams(source) }));
  return sources.flatMap((source, index) =>
    sources
      .slice(0, index)
      .filter(({ bigrams }) => computeDiceCoefficient(source.bigrams, bigrams) > MAX_SIMILARITY)
      .map(({ id }) => `${source.id}: source is a near-duplicate of ${id}`),
  );
}
