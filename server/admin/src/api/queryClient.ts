import {MutationCache, QueryClient} from '@tanstack/react-query';
import {subscribeToSessionToken} from '../auth/sessionToken.ts';
import {isProblem} from './problems.ts';

declare module '@tanstack/react-query' {
  interface Register {
    mutationMeta: {
      /** The request changes nothing that a query shows. */
      isReadOnly?: boolean;
    };
  }
}

const MAX_RETRY_COUNT = 1;

export const queryClient: QueryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      staleTime: 5_000,
      retry: (failureCount, error) =>
        !isProblem(error) && failureCount < MAX_RETRY_COUNT,
    },
    mutations: {networkMode: 'always'},
  },
  // A mutation stays pending until the visible queries show its change.
  mutationCache: new MutationCache({
    onSuccess: (_data, _variables, _result, mutation) =>
      mutation.meta?.isReadOnly ? undefined : queryClient.invalidateQueries(),
  }),
});

subscribeToSessionToken(() => queryClient.clear());
