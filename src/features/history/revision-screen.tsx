import { useLocalSearchParams } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatPieceText } from '@/domain/drafts/piece-text';
import { useDatabaseQuery } from '@/providers/use-database-query';
import { usePieceSession } from '@/providers/use-piece-session';
import { useTextActions } from '@/providers/use-text-actions';
import { findRevision } from '@/storage/revision-repository';
import { IconButton } from '@/ui/icon-button';
import { QueryContent } from '@/ui/query-content';
import { Screen } from '@/ui/screen';
import { StackHeader } from '@/ui/stack-header';

import { RevisionView } from './revision-view';
import { useRevisionTimeFormat } from './use-revision-time-format';

export function RevisionScreen(): ReactNode {
  const { t } = useTranslation();
  const { pieceId, revisionId } = useLocalSearchParams<{ pieceId: string; revisionId: string }>();
  const { copyText } = useTextActions();
  const formatTime = useRevisionTimeFormat();
  const sessionQuery = usePieceSession(pieceId);
  const revisionQuery = useDatabaseQuery(['revision', pieceId, revisionId], async (connection) => {
    const revision = await findRevision(connection, Number(revisionId));
    return revision?.pieceId === pieceId ? revision : null;
  });
  const revision = sessionQuery.data ? revisionQuery.data : null;

  return (
    <Screen>
      <StackHeader title={revision ? formatTime(revision.createdAt) : undefined}>
        {revision && (
          <IconButton
            icon={Copy}
            label={t('history.copy')}
            onPress={() => copyText(formatPieceText(revision.content))}
          />
        )}
      </StackHeader>
      <QueryContent query={sessionQuery}>
        {(session) => (
          <QueryContent query={revisionQuery}>
            {(loadedRevision) => <RevisionView revision={loadedRevision} session={session} />}
          </QueryContent>
        )}
      </QueryContent>
    </Screen>
  );
}
