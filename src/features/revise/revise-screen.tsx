import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDatabaseQuery } from '@/providers/use-database-query';
import { usePieceSession } from '@/providers/use-piece-session';
import { listFlagDismissals } from '@/storage/flag-dismissal-repository';
import { QueryContent } from '@/ui/query-content';
import { Screen } from '@/ui/screen';
import { StackHeader } from '@/ui/stack-header';

import { PieceReviser } from './piece-reviser';

export function ReviseScreen(): ReactNode {
  const { t } = useTranslation();
  const { pieceId } = useLocalSearchParams<{ pieceId: string }>();
  const sessionQuery = usePieceSession(pieceId);
  const dismissalsQuery = useDatabaseQuery(['flag-dismissals', pieceId], (connection) =>
    listFlagDismissals(connection, pieceId),
  );

  return (
    <Screen>
      {!(sessionQuery.data && dismissalsQuery.data) && <StackHeader title={t('revise.title')} />}
      <QueryContent query={sessionQuery}>
        {(session) => (
          <QueryContent query={dismissalsQuery}>
            {(dismissals) => <PieceReviser session={session} storedDismissals={dismissals} />}
          </QueryContent>
        )}
      </QueryContent>
    </Screen>
  );
}
