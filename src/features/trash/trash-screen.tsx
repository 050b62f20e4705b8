import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { countRemainingDays, type TrashItem } from '@/domain/trash';
import { useServices } from '@/providers/services-context';
import { useDatabaseQuery } from '@/providers/use-database-query';
import { listTrashItems } from '@/storage/trash-repository';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { QueryContent } from '@/ui/query-content';
import { Screen } from '@/ui/screen';
import { StackHeader } from '@/ui/stack-header';
import { Text } from '@/ui/text';
import { VirtualList } from '@/ui/virtual-list';

import { PurgeDialog } from './purge-dialog';
import { TrashListItem } from './trash-list-item';

export function TrashScreen(): ReactNode {
  const { t } = useTranslation();
  const trashQuery = useDatabaseQuery(['trash'], listTrashItems);
  const [itemsToPurge, setItemsToPurge] = useState<readonly TrashItem[]>([]);
  const allItems = trashQuery.data ?? [];

  return (
    <Screen>
      <StackHeader title={t('trash.title')}>
        {allItems.length > 0 && (
          <Button
            variant="text"
            label={t('trash.emptyTrash')}
            onPress={() => setItemsToPurge(allItems)}
          />
        )}
      </StackHeader>
      <QueryContent query={trashQuery}>
        {(items) => <TrashList items={items} onDelete={(item) => setItemsToPurge([item])} />}
      </QueryContent>
      {itemsToPurge.length > 0 && (
        <PurgeDialog items={itemsToPurge} onClose={() => setItemsToPurge([])} />
      )}
    </Screen>
  );
}

function TrashList({
  items,
  onDelete,
}: {
  items: TrashItem[];
  onDelete: (item: TrashItem) => void;
}): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const [now] = useState(() => clock.getNow());
  if (items.length === 0) {
    return (
      <EmptyState
        gridText={t('trash.empty.gridText')}
        title={t('trash.empty.title')}
        description={t('trash.retention')}
      />
    );
  }
  return (
    <VirtualList
      data={items}
      keyExtractor={(item) => item.id}
      estimatedItemSize={170}
      ListHeaderComponent={
        <Text variant="caption" color="textSecondary">
          {t('trash.retention')}
        </Text>
      }
      renderItem={({ item }) => (
        <TrashListItem
          item={item}
          remainingDays={countRemainingDays(item.deletedAt, now)}
          onDelete={() => onDelete(item)}
        />
      )}
    />
  );
}
