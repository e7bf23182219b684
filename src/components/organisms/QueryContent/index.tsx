import type { ReactNode } from 'react';

import { ErrorState, ListSkeleton } from '@/components/molecules';

interface QueryContentProps<Data> {
  children: (data: Data) => ReactNode;
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  skeleton?: ReactNode;
}

/** Shows the loading and error states of `query`, and then its data. */
export function QueryContent<Data>({
  children,
  query,
  skeleton = <ListSkeleton />,
}: QueryContentProps<Data>) {
  if (query.error) {
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  }
  return query.data === undefined ? skeleton : children(query.data);
}
