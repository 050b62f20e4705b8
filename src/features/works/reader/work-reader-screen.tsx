import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { splitBookBlocks } from '@/domain/works/split-book-blocks';
import { useDatabaseQuery } from '@/providers/use-database-query';
import { loadWorkText } from '@/services/works/load-work-text';
import { QueryContent } from '@/ui/query-content';
import { Screen } from '@/ui/screen';
import { StackHeader } from '@/ui/stack-header';

import { BookHeading } from './book-heading';
import { BookText } from './book-text';

export function WorkReaderScreen(): ReactNode {
  const { t } = useTranslation();
  const { workId } = useLocalSearchParams<{ workId: string }>();
  const textQuery = useDatabaseQuery(
    ['work-text', workId],
    (connection) => loadWorkText(connection, workId),
    // A novel takes megabytes, so it leaves the cache with the screen.
    { gcTime: 0 },
  );

  return (
    <Screen>
      <StackHeader />
      <QueryContent query={textQuery}>
        {(work) => (
          <BookText
            blocks={splitBookBlocks(work)}
            genre={work.genre}
            header={
              <BookHeading
                variant="display"
                overline={t(`common.genre.${work.genre}`)}
                title={work.title}
              />
            }
          />
        )}
      </QueryContent>
    </Screen>
  );
}
