import { useEffect, useEffectEvent } from 'react';

import {
  countHintsByTechnique,
  type TechniqueFlagCount,
} from '@/domain/revise/count-hints-by-technique';
import type { Hint } from '@/domain/revise/hint';
import { useServices } from '@/providers/services-context';
import { useAction } from '@/providers/use-action';
import { replaceFlagCounts } from '@/storage/flag-count-repository';

/** Stores the number of `hints` for each drill technique, on mount and when a number changes. */
export function useStoreFlagCounts(pieceId: string, hints: readonly Hint[]): void {
  const { database } = useServices();
  const storeAction = useAction(
    (counts: TechniqueFlagCount[]) =>
      database.write((connection) => replaceFlagCounts(connection, pieceId, counts)),
    { allowsOverlap: true },
  );
  const currentCounts = countHintsByTechnique(hints);
  const storeCurrentCounts = useEffectEvent(() => storeAction.run(currentCounts));

  // Each write causes a render, so the effect depends on the values and not on the array.
  const serializedCounts = JSON.stringify(currentCounts);
  useEffect(() => storeCurrentCounts(), [serializedCounts]);
}
