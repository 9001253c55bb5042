import {MutationCache, notifyManager, QueryClient} from '@tanstack/react-query';
import {getAuthSession, subscribeToAuthSession} from '../auth/authSession.ts';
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

// With the default, setTimeout, a mutation can resolve before components receive
// the data that it refetched, and a form that remounts then shows the old values.
notifyManager.setScheduler(queueMicrotask);

export const queryClient: QueryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      staleTime: 5_000,
      // A page that RequireSession hides observes no queries. If their data were
      // collected, it would return in its loading state and unmount its forms.
      gcTime: Infinity,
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

// The cache holds one user's data, and outlives that user's expired token.
let cachedUserEmail = getAuthSession()?.email;
subscribeToAuthSession(() => {
  const email = getAuthSession()?.email;
  if (email !== cachedUserEmail) {
    cachedUserEmail = email;
    queryClient.clear();
  }
});
