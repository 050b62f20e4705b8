import { router } from 'expo-router';
import PenLine from 'lucide-react-native/icons/pen-line';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDatabaseQuery } from '@/providers/use-database-query';
import { listWorks } from '@/storage/work-repository';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { IconButton } from '@/ui/icon-button';
import { QueryContent } from '@/ui/query-content';
import { Screen } from '@/ui/screen';
import { TabHeader } from '@/ui/tab-header';

import { Shelf } from './shelf';
import { ShelfMenuButton } from './shelf-menu-button';

export function WorksScreen(): ReactNode {
  const { t } = useTranslation();
  const worksQuery = useDatabaseQuery(['works'], listWorks);
  return (
    <Screen>
      <TabHeader title={t('shell.tabs.works')}>
        <IconButton
          icon={Search}
          label={t('common.search')}
          onPress={() => router.navigate('/search')}
        />
        <ShelfMenuButton />
      </TabHeader>
      <QueryContent query={worksQuery}>
        {(works) => (works.length > 0 ? <Shelf works={works} /> : <EmptyShelf />)}
      </QueryContent>
    </Screen>
  );
}

function EmptyShelf(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      gridText={t('works.empty.gridText')}
      title={t('works.empty.title')}
      description={t('works.empty.description')}
    >
      <Button icon={PenLine} label={t('works.empty.action')} onPress={() => router.navigate('/')} />
      <Button
        variant="text"
        label={t('backup.newPhone.link')}
        onPress={() => router.navigate('/restore')}
      />
    </EmptyState>
  );
}
