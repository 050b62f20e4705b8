import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { findEmptySlotKeys } from '@/domain/drafts/piece-content';
import { summarizePiece } from '@/domain/drafts/summarize-piece';
import { getEditorRoute } from '@/providers/routes';
import { useDatabaseQuery } from '@/providers/use-database-query';
import { useFinishPiece } from '@/providers/use-finish-piece';
import { usePieceSession } from '@/providers/use-piece-session';
import type { PieceSession } from '@/services/pieces/piece-session';
import { listWorks } from '@/storage/work-repository';
import { QueryContent } from '@/ui/query-content';
import { Screen } from '@/ui/screen';
import { StackHeader } from '@/ui/stack-header';

import { WorkPicker } from './work-picker';

export function FinishScreen(): ReactNode {
  const { t } = useTranslation();
  const { pieceId } = useLocalSearchParams<{ pieceId: string }>();
  const sessionQuery = usePieceSession(pieceId);
  return (
    <Screen>
      <StackHeader title={t('finish.title')} />
      <QueryContent query={sessionQuery}>
        {(session) => <FinishForm session={session} />}
      </QueryContent>
    </Screen>
  );
}

function FinishForm({ session }: { session: PieceSession }): ReactNode {
  const { t } = useTranslation();
  const { id: pieceId, genre } = session.piece;
  const content = useStore(session.store, (state) => state.content);
  const finishAction = useFinishPiece(session);
  const worksQuery = useDatabaseQuery(['works', genre], (connection) =>
    listWorks(connection, genre),
  );

  // Only a deep link reaches this screen with a poem or an incomplete piece.
  if (genre === 'poem' || findEmptySlotKeys(content).length > 0) {
    return <Redirect href={getEditorRoute(pieceId)} />;
  }
  return (
    <QueryContent query={worksQuery}>
      {(works) => (
        <WorkPicker
          piece={{ ...session.piece, ...summarizePiece(content, null), title: content.title }}
          works={works}
          question={t('finish.question')}
          confirmLabel={t('finish.confirm')}
          confirmAction={finishAction}
        />
      )}
    </QueryContent>
  );
}
