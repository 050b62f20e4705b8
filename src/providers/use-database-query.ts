import {
  type QueryKey,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import type { Connection } from '@/storage/database';

import { useServices } from './services-context';

/**
 * Reads from the database, and again after each write. A covered screen waits until it is focused,
 * so an autosave does no work for the lists behind the Editor.
 */
export function useDatabaseQuery<Data>(
  queryKey: QueryKey,
  readData: (connection: Connection) => Promise<Data>,
  options?: Pick<UseQueryOptions<Data>, 'enabled' | 'gcTime' | 'placeholderData'>,
): UseQueryResult<Data> {
  const { database } = useServices();
  const isFocused = useIsFocused();
  return useQuery({
    queryKey,
    queryFn: () => database.read(readData),
    subscribed: isFocused,
    ...options,
  });
}
