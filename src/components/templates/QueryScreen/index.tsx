import type { ComponentProps } from 'react';
import type { QueryContent } from '@/components/organisms';

import { ErrorState, ListSkeleton } from '@/components/molecules';

import { ScreenLayout } from '../ScreenLayout';

interface QueryScreenProps<Data> extends Pick<
  ComponentProps<typeof QueryContent<Data>>,
  'children' | 'query'
> {
  /** Of the loading and error states. */
  title: string;
}

/** Like `QueryContent`, for `children` that are a whole screen. A failed refetch does not unmount them. */
export function QueryScreen<Data>({
  children,
  query,
  title,
}: QueryScreenProps<Data>) {
  if (query.data !== undefined) {
    return children(query.data);
  }
  return (
    <ScreenLayout title={title}>
      {query.error ? (
        <ErrorState error={query.error} onRetry={query.refetch} />
      ) : (
        <ListSkeleton rowCount={3} />
      )}
    </ScreenLayout>
  );
}
