import { useState } from 'react';

import type { FlagDismissal } from '@/domain/revise/hint';
import { useServices } from '@/providers/services-context';
import { useAction } from '@/providers/use-action';
import { deleteFlagDismissal, insertFlagDismissal } from '@/storage/flag-dismissal-repository';

interface DismissalChange extends FlagDismissal {
  isDismissed: boolean;
}

export interface Dismissals {
  dismissals: readonly FlagDismissal[];
  setDismissed(dismissal: FlagDismissal, isDismissed: boolean): void;
}

function applyChanges(
  storedDismissals: readonly FlagDismissal[],
  changes: readonly DismissalChange[],
): FlagDismissal[] {
  return [...storedDismissals, ...changes].filter(({ ruleId, textHash }) => {
    const lastChange = changes.findLast(
      (change) => change.ruleId === ruleId && change.textHash === textHash,
    );
    return lastChange?.isDismissed ?? true;
  });
}

/** Applies a change before its write completes, and reverts it if the write fails. */
export function useDismissals(
  pieceId: string,
  storedDismissals: readonly FlagDismissal[],
): Dismissals {
  const { database } = useServices();
  const [changes, setChanges] = useState<readonly DismissalChange[]>([]);
  const storeAction = useAction(
    (change: DismissalChange) => {
      const storeChange = change.isDismissed ? insertFlagDismissal : deleteFlagDismissal;
      return database
        .write((connection) => storeChange(connection, pieceId, change))
        .catch((error: unknown) => {
          setChanges((current) => current.filter((other) => other !== change));
          throw error;
        });
    },
    { allowsOverlap: true },
  );

  function setDismissed({ ruleId, textHash }: FlagDismissal, isDismissed: boolean): void {
    const change = { ruleId, textHash, isDismissed };
    setChanges((current) => [...current, change]);
    storeAction.run(change);
  }

  return { dismissals: applyChanges(storedDismissals, changes), setDismissed };
}
