import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDatabaseQuery } from '@/providers/use-database-query';
import {
  loadRevisionHistory,
  type RevisionHistory,
} from '@/services/revisions/load-revision-history';
import { EmptyState } from '@/ui/empty-state';
import { Notice } from '@/ui/notice';
import { QueryContent } from '@/ui/query-content';
import { Screen } from '@/ui/screen';
import { StackHeader } from '@/ui/stack-header';
import { Text } from '@/ui/text';
import { VirtualList } from '@/ui/virtual-list';

import { RevisionListItem } from './revision-list-item';
import { useRevisionTimeFormat } from './use-revision-time-format';

export function HistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const { pieceId } = useLocalSearchParams<{ pieceId: string }>();
  const historyQuery = useDatabaseQuery(['revision-history', pieceId], (connection) =>
    loadRevisionHistory(connection, pieceId),
  );
  return (
    <Screen>
      <StackHeader title={t('common.piece.history')} />
      <QueryContent query={historyQuery}>
        {(history) => <RevisionList pieceId={pieceId} {...history} />}
      </QueryContent>
    </Screen>
  );
}

function RevisionList({
  pieceId,
  piece,
  revisions,
}: RevisionHistory & { pieceId: string }): ReactNode {
  const { t } = useTranslation();
  const formatTime = useRevisionTimeFormat();

  function openRevision(revisionId: number): void {
    router.navigate({
      pathname: '/piece/[pieceId]/revision/[revisionId]',
      params: { pieceId, revisionId },
    });
  }

  if (revisions.length === 0) {
    return (
      <EmptyState
        gridText={t('history.empty.gridText')}
        title={t('history.empty.title')}
        description={t('history.empty.description')}
      />
    );
  }
  return (
    <VirtualList
      data={revisions}
      extraData={formatTime}
      keyExtractor={(revision) => String(revision.id)}
      renderItem={({ item: revision }) => (
        <RevisionListItem
          revision={revision}
          time={formatTime(revision.createdAt)}
          onPress={() => openRevision(revision.id)}
        />
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          <Text role="heading" variant="title" numberOfLines={2}>
            {piece.displayTitle || t('common.untitled')}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t('history.currentLength', {
              length: t('common.characterCount', { count: piece.characterCount }),
            })}
          </Text>
        </View>
      }
      ListFooterComponent={<Notice tone="info" message={t('history.retention')} />}
    />
  );
}

const styles = StyleSheet.create({ header: { gap: 2, paddingTop: 8, paddingBottom: 20 } });
