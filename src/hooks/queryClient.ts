import type { QueryKey } from '@tanstack/react-query';

import {
  MutationCache,
  notifyManager,
  QueryClient,
} from '@tanstack/react-query';

declare module '@tanstack/react-query' {
  interface Register {
    mutationMeta: {
      /** Set when the screen shows the error itself, in place of the banner. */
      hasInlineError?: boolean;
      /** The key prefixes that the mutation makes stale. The default is every query. */
      invalidatedKeys?: QueryKey[];
    };
  }
}

// The default scheduler is a timeout, so the second tap of a double tap could
// reach a button before the pending mutation has disabled it.
notifyManager.setScheduler((notify) => void Promise.resolve().then(notify));

const ALL_QUERY_KEYS: QueryKey[] = [[]];

/** A mutation refreshes the visible queries before it resolves, and reports its failure to `onError`. */
export function createQueryClient(
  onError: (error: Error) => void,
): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    defaultOptions: {
      // Variables can hold a PIN or a passphrase, so a finished mutation is not cached.
      mutations: { gcTime: 0, networkMode: 'always' },
      queries: {
        networkMode: 'always',
        retry: false,
        structuralSharing: false,
      },
    },
    mutationCache: new MutationCache({
      onError(error, _variables, _context, { meta }) {
        if (!meta?.hasInlineError) {
          onError(error);
        }
      },
      onSuccess: (_data, _variables, _context, { meta }) =>
        Promise.all(
          (meta?.invalidatedKeys ?? ALL_QUERY_KEYS).map((queryKey) =>
            queryClient.invalidateQueries({ queryKey }),
          ),
        ),
    }),
  });
  return queryClient;
}
