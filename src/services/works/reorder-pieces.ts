import { toTimestamp } from '@/domain/time';
import { applyPieceOrder } from '@/domain/works/piece-order';
import { listWorkPieces } from '@/storage/piece-repository';
import { updateWork } from '@/storage/work-repository';

import type { ServiceContext } from '../service-context';
import { renumberPieces } from './work-membership';

/** Takes the whole order, not one move, so the result does not depend on earlier writes. */
export function reorderPieces(
  { database, clock }: ServiceContext,
  workId: string,
  orderedIds: readonly string[],
): Promise<void> {
  return database.write(async (connection) => {
    const pieces = await listWorkPieces(connection, workId);
    await renumberPieces(connection, applyPieceOrder(pieces, orderedIds));
    await updateWork(connection, workId, { updatedAt: toTimestamp(clock.getNow()) });
  });
}
