import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getEditorRoute } from '@/providers/routes';
import { useServices } from '@/providers/services-context';
import { useAction } from '@/providers/use-action';
import { locateFirstMatch } from '@/services/search/locate-first-match';
import type { SearchResults } from '@/services/search/search-library';
import type { PieceHit, WorkHit } from '@/storage/search-repository';
import { EmptyState } from '@/ui/empty-state';
import { Text } from '@/ui/text';
import { VirtualList } from '@/ui/virtual-list';

import { PieceHitRow, WorkHitRow } from './hit-rows';

type ResultRow =
  | { kind: 'heading'; id: 'workCount' | 'pieceCount'; count: number }
  | ({ kind: 'work' } & WorkHit)
  | ({ kind: 'piece' } & PieceHit);

function listResultRows({ works, pieces }: SearchResults): ResultRow[] {
  const rows: ResultRow[] = [
    { kind: 'heading', id: 'workCount', count: works.length },
    ...works.map((work): ResultRow => ({ kind: 'work', ...work })),
    { kind: 'heading', id: 'pieceCount', count: pieces.length },
    ...pieces.map((piece): ResultRow => ({ kind: 'piece', ...piece })),
  ];
  return rows.filter((row) => row.kind !== 'heading' || row.count > 0);
}

export function SearchResultList({ results }: { results: SearchResults }): ReactNode {
  const { t } = useTranslation();
  const { database } = useServices();
  const { searchTerm } = results;
  const rows = listResultRows(results);

  const openAction = useAction(
    async (pieceId: string) => {
      const selection = await database.read((connection) =>
        locateFirstMatch(connection, pieceId, searchTerm),
      );
      router.navigate(getEditorRoute(pieceId, selection));
    },
    { errorMessage: t('search.openFailed') },
  );

  function renderRow(row: ResultRow): ReactNode {
    switch (row.kind) {
      case 'heading':
        return (
          <Text role="heading" variant="captionStrong" color="textSecondary" style={styles.heading}>
            {t(`search.${row.id}`, { count: row.count })}
          </Text>
        );
      case 'work':
        return <WorkHitRow work={row} searchTerm={searchTerm} />;
      case 'piece':
        return (
          <PieceHitRow piece={row} searchTerm={searchTerm} onPress={() => openAction.run(row.id)} />
        );
    }
  }

  if (rows.length === 0) {
    const state = searchTerm === '' ? 'noQuery' : 'noMatch';
    return (
      <EmptyState
        gridText={t(`search.${state}.gridText`)}
        title={t(`search.${state}.title`)}
        description={t(`search.${state}.description`)}
      />
    );
  }
  // The key returns the list to its top for each new term.
  return (
    <VirtualList
      key={searchTerm}
      data={rows}
      keyExtractor={(row) => `${row.kind}:${row.id}`}
      renderItem={({ item }) => renderRow(item)}
    />
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: 20 } });
