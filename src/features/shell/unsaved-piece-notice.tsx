import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { getEditorRoute } from '@/providers/routes';
import { SaveFailureNotice } from '@/providers/save-failure-notice';
import { useServices } from '@/providers/services-context';

/** Stays visible while a closed piece has text that exists only in memory. */
export function UnsavedPieceNotice(): ReactNode {
  const { t } = useTranslation();
  const { pieceSessions } = useServices();
  const session = useStore(pieceSessions.unsavedSessions, (sessions) => sessions[0]);
  if (!session) return null;

  const openPiece = (): void => router.navigate(getEditorRoute(session.piece.id));
  return (
    <SaveFailureNotice
      session={session}
      message={t('shell.unsavedPiece.message')}
      extraActions={[{ label: t('shell.unsavedPiece.open'), onPress: openPiece }]}
    />
  );
}
