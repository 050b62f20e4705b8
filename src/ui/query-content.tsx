import type { ReactNode } from 'react';

import { ErrorState } from './error-state';
import { LoadingState } from './loading-state';
import { NotFoundState } from './not-found-state';

/** `data` is `undefined` until it has loaded, and `null` when the record does not exist. */
export interface QueryState<Data> {
  data: Data | null | undefined;
  isError: boolean;
  refetch: () => void;
}

interface QueryContentProps<Data> {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders the loading, error or not-found state of `query`, or `children` with its data. */
export function QueryContent<Data>({ query, children }: QueryContentProps<Data>): ReactNode {
  if (query.data === null) return <NotFoundState />;
  if (query.data !== undefined) return children(query.data);
  return query.isError ? <ErrorState onRetry={query.refetch} /> : <LoadingState />;
}
