import type { Drill } from '@/domain/drills/drill';
import { collectBigrams, countSharedBigrams } from '@/domain/drills/letter-bigrams';

const MAX_SIMILARITY = 0.5;

function computeDiceCoefficient(first: Set<string>, second: Set<string>): number {
  return (2 * countSharedBigrams(first, second)) / (first.size + second.size);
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
