import { useEffect, useEffectEvent } from 'react';

import { countHintsByTechnique } from '@/domain/revise/count-hints-by-technique';
import type { Hint } from '@/domain/revise/hint';
import { useServices } from '@/providers/services-context';
import { replaceFlagCounts } from '@/storage/flag-count-repository';

/** Stores the number of `hints` for each drill technique, on mount and when a number changes. */
export function useStoreFlagCounts(pieceId: string, hints: readonly Hint[]): void {
  const { database } = useServices();
  const currentCounts = countHintsByTechnique(hints);
  const storeCurrentCounts = useEffectEvent(() => {
    // The counts only rank drills, and the next visit stores them again, so a failure is not shown.
    database
      .write((connection) => replaceFlagCounts(connection, pieceId, currentCounts))
      .catch(() => undefined);
  });

  // Each keystroke creates a new array, so the effect depends on the values.
  const serializedCounts = JSON.stringify(currentCounts);
  useEffect(() => storeCurrentCounts(), [serializedCounts]);
}
