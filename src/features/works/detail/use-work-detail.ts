import { useState } from 'react';

import { applyPieceOrder } from '@/domain/works/piece-order';
import { useServices } from '@/providers/services-context';
import { useAction } from '@/providers/use-action';
import { useDatabaseQuery } from '@/providers/use-database-query';
import { loadWorkDetail, type WorkDetail } from '@/services/works/load-work-detail';
import { reorderPieces } from '@/services/works/reorder-pieces';
import type { QueryState } from '@/ui/query-content';

import { useBackOnDeletion } from '../use-back-on-deletion';

interface WorkDetailState {
  workQuery: QueryState<WorkDetail>;
  /** Shows the order at once. The stored order replaces it when the latest write settles. */
  savePieceOrder(orderedIds: string[]): void;
}

export function useWorkDetail(workId: string): WorkDetailState {
  const services = useServices();
  const [pendingIds, setPendingIds] = useState<string[]>([]);
  const { data, isError, refetch } = useBackOnDeletion(
    useDatabaseQuery(['work-detail', workId], (connection) => loadWorkDetail(connection, workId)),
  );

  async function clearPendingOrder(settledIds: string[]): Promise<void> {
    // Clearing before the refetch would show the previous order for a frame.
    await refetch();
    setPendingIds((latestIds) => (latestIds === settledIds ? [] : latestIds));
  }

  const reorderAction = useAction(
    (orderedIds: string[]) =>
      reorderPieces(services, workId, orderedIds).finally(() => clearPendingOrder(orderedIds)),
    { allowsOverlap: true },
  );

  return {
    workQuery: {
      data: data && { ...data, pieces: applyPieceOrder(data.pieces, pendingIds) },
      isError,
      refetch,
    },
    savePieceOrder(orderedIds) {
      setPendingIds(orderedIds);
      reorderAction.run(orderedIds);
    },
  };
}
