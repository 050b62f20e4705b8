import type { PieceSession } from '@/services/pieces/piece-session';
import { finishPiece, type WorkTarget } from '@/services/works/finish-piece';

import { openWorkFromShelf } from './open-work-from-shelf';
import { useServices } from './services-context';
import { type Action, useAction } from './use-action';

/** Saves and finishes the open piece, and opens its work. */
export function useFinishPiece(session: PieceSession): Action<WorkTarget | undefined> {
  const services = useServices();
  return useAction(async (target: WorkTarget | undefined) => {
    await session.flush();
    const workId = await finishPiece(services, session.piece.id, target);
    openWorkFromShelf(workId, { finishedPieceId: session.piece.id });
  });
}
