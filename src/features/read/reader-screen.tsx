import { keepPreviousData } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useMemo } from 'react';

import { useServices } from '@/providers/services-context';
import { useDatabaseQuery } from '@/providers/use-database-query';
import { getResumeIndex } from '@/storage/reading-state-repository';
import { LoadingState } from '@/ui/loading-state';
import { NotFoundState } from '@/ui/not-found-state';
import { Screen } from '@/ui/screen';
import { StackHeader } from '@/ui/stack-header';

import { Reader } from './reader';

export function ReaderScreen(): ReactNode {
  const { textId, position } = useLocalSearchParams<{ textId: string; position?: string }>();
  const { literature } = useServices();
  // Marks are compared by identity, and each `loadText` call can return new objects.
  const text = useMemo(() => literature.loadText(textId), [literature, textId]);
  const resumeIndexQuery = useDatabaseQuery(
    ['resume-index', textId],
    (connection) => getResumeIndex(connection, textId),
    // A cached index would open the text at an earlier position. The placeholder keeps `Reader`
    // mounted when the query reloads after another screen has covered this one.
    { gcTime: 0, placeholderData: keepPreviousData },
  );

  if (!text || resumeIndexQuery.isPending) {
    return (
      <Screen>
        <StackHeader />
        {text ? <LoadingState /> : <NotFoundState />}
      </Screen>
    );
  }
  // The text is bundled, so it opens at its start when the query fails.
  const resumeIndex = position === 'start' ? 0 : (resumeIndexQuery.data ?? 0);
  return (
    <Screen>
      <Reader key={text.id} text={text} resumeIndex={resumeIndex} />
    </Screen>
  );
}
