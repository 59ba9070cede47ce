import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';
import { AccountScopeContext, useAuthState } from './auth-context';

function createQueryClient(): QueryClient {
  // `networkMode: 'always'` lets queries read the cache offline, and makes mutations fail instead of pausing.
  // The HTTP client does the retries.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', refetchOnReconnect: true, retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}

export function DataProvider({ children }: PropsWithChildren): ReactElement {
  const { scope } = useAuthState();
  const [queryClient] = useState(createQueryClient);

  useEffect(() => {
    if (!scope) queryClient.removeQueries();
  }, [scope, queryClient]);

  return (
    <QueryClientProvider client={queryClient}>
      <AccountScopeContext value={scope ?? null}>{children}</AccountScopeContext>
    </QueryClientProvider>
  );
}
