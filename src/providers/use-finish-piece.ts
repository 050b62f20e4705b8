import { router } from 'expo-router';

import type { PieceSession } from '@/services/pieces/piece-session';
import { finishPiece, type WorkTarget } from '@/services/works/finish-piece';

import { getWorkRoute } from './routes';
import { useServices } from './services-context';
import { type Action, useAction } from './use-action';

/** Saves and finishes the open piece, and replaces the screens above the tabs with its work. */
export function useFinishPiece(session: PieceSession): Action<WorkTarget | undefined> {
  const services = useServices();
  return useAction(async (target: WorkTarget | undefined) => {
    await session.flush();
    const workId = await finishPiece(services, session.piece.id, target);
    router.dismissTo('/works');
    router.push(getWorkRoute(workId, { finishedPieceId: session.piece.id }));
  });
}
