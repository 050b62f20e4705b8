import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';

import { useServices } from './services-context';

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        refetchOnWindowFocus: false,
        staleTime: Infinity,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Every committed write invalidates every query, so no caller invalidates by key. */
export function QueryProvider({ children }: { children: ReactNode }): ReactNode {
  const { database } = useServices();
  const [queryClient] = useState(createQueryClient);

  useEffect(
    () =>
      database.subscribeToWrites(() => {
        // Invalidation alone would reuse a first fetch that read the database before the write.
        void queryClient.cancelQueries().then(() => queryClient.invalidateQueries());
      }),
    [database, queryClient],
  );

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
