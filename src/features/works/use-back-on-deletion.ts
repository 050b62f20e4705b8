import type { UseQueryResult } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { navigateBack } from '@/ui/navigate-back';
import type { QueryState } from '@/ui/query-content';

/**
 * Pops the screen, while it is focused, once the record that it has shown is deleted. Returns the
 * state of `query` with the last data, so that the not-found state does not appear in between.
 */
export function useBackOnDeletion<Data>(query: UseQueryResult<Data | null>): QueryState<Data> {
  const { isError, isFetching, refetch } = query;
  // A cached `null` is stale after the record is restored.
  const data = query.data === null && isFetching ? undefined : query.data;
  const [lastData, setLastData] = useState(data);
  if (data && data !== lastData) setLastData(data);
  const isDeleted = data === null && Boolean(lastData);

  useFocusEffect(
    useCallback(() => {
      if (isDeleted) navigateBack();
    }, [isDeleted]),
  );

  return { data: isDeleted ? lastData : data, isError, refetch };
}
