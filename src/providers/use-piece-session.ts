import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PieceSession } from '@/services/pieces/piece-session';
import type { QueryState } from '@/ui/query-content';
import { useShowToast } from '@/ui/toast';

import { useServices } from './services-context';

/** Holds the piece's shared session while the screen is mounted, and saves when it loses focus. */
export function usePieceSession(pieceId: string): QueryState<PieceSession> {
  const { t } = useTranslation();
  const { pieceSessions } = useServices();
  const showToast = useShowToast();
  const [result, setResult] = useState<{ pieceId: string; session?: PieceSession | null }>();
  const [attemptCount, setAttemptCount] = useState(0);

  const releaseSession = useEffectEvent((session: PieceSession) =>
    pieceSessions.release(session).then(
      (outcome) => {
        if (outcome === 'returned-to-draft')
          showToast({ message: t('common.piece.returnedToDraft') });
      },
      // `pieceSessions.unsavedSessions` reports a failed save.
      () => undefined,
    ),
  );

  useEffect(() => {
    const sessionPromise = pieceSessions.acquire(pieceId).catch(() => undefined);
    let isCurrent = true;
    void sessionPromise.then((session) => isCurrent && setResult({ pieceId, session }));
    return () => {
      isCurrent = false;
      void sessionPromise.then((session) => session && releaseSession(session));
    };
  }, [pieceSessions, pieceId, attemptCount]);

  const isSettled = result?.pieceId === pieceId;
  const session = isSettled ? result.session : undefined;
  useFocusEffect(useCallback(() => () => void session?.flush(), [session]));

  return {
    data: session,
    isError: isSettled && session === undefined,
    refetch: () => setAttemptCount(attemptCount + 1),
  };
}
