import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { QueryContent } from '@/ui/query-content';
import { Screen } from '@/ui/screen';
import { StackHeader } from '@/ui/stack-header';

import { ContentsList } from './contents-list';
import { useWorkDetail } from './use-work-detail';
import { WorkMenuButton } from './work-menu-button';

export function WorkDetailScreen(): ReactNode {
  const { workId } = useLocalSearchParams<{ workId: string }>();
  const { workQuery, savePieceOrder } = useWorkDetail(workId);
  return (
    <Screen>
      <StackHeader>{workQuery.data && <WorkMenuButton work={workQuery.data} />}</StackHeader>
      <QueryContent query={workQuery}>
        {(work) => <ContentsList work={work} onOrderChange={savePieceOrder} />}
      </QueryContent>
    </Screen>
  );
}
