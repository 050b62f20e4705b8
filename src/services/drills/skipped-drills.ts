import { createStore, type StoreApi } from 'zustand/vanilla';

/** The drills skipped since launch. A skip is not an attempt, so it is not stored. */
export interface SkippedDrills {
  /** `drillIds` runs from the earliest skip to the latest. */
  store: StoreApi<{ drillIds: readonly string[] }>;
  addDrill(drillId: string): void;
  removeDrill(drillId: string): void;
  removeAllDrills(): void;
}

export function createSkippedDrills(): SkippedDrills {
  const store = createStore<{ drillIds: readonly string[] }>(() => ({ drillIds: [] }));
  const listOtherIds = (drillId: string): string[] =>
    store.getState().drillIds.filter((id) => id !== drillId);
  return {
    store,
    addDrill: (drillId) => store.setState({ drillIds: [...listOtherIds(drillId), drillId] }),
    removeDrill: (drillId) => store.setState({ drillIds: listOtherIds(drillId) }),
    removeAllDrills: () => store.setState({ drillIds: [] }),
  };
}
