import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { openWorkFromShelf } from '@/providers/open-work-from-shelf';
import { useServices } from '@/providers/services-context';
import { useAction } from '@/providers/use-action';
import { useDatabaseQuery } from '@/providers/use-database-query';
import { movePieceToWork, type WorkTarget } from '@/services/works/finish-piece';
import { loadMoveTargets } from '@/services/works/load-move-targets';
import { QueryContent } from '@/ui/query-content';
import { Screen } from '@/ui/screen';
import { StackHeader } from '@/ui/stack-header';
import { useShowToast } from '@/ui/toast';

import { WorkPicker } from './work-picker';

export function MovePieceScreen(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const showToast = useShowToast();
  const { pieceId } = useLocalSearchParams<{ pieceId: string }>();
  const targetsQuery = useDatabaseQuery(
    ['move-targets', pieceId],
    (connection) => loadMoveTargets(connection, pieceId),
    // The form takes its initial state from the first result, which must not be a stale one.
    { gcTime: 0 },
  );
  const moveAction = useAction(async (target: WorkTarget) => {
    openWorkFromShelf(await movePieceToWork(services, pieceId, target));
    showToast({ message: t('works.move.done') });
  });

  return (
    <Screen>
      <StackHeader title={t('works.move.title')} />
      <QueryContent query={targetsQuery}>
        {({ piece, works }) => (
          <WorkPicker
            piece={piece}
            works={works}
            question={t('works.move.question')}
            confirmLabel={t('works.move.confirm')}
            confirmAction={moveAction}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
