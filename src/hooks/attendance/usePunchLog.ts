import type { PunchLogFilter } from '@/domain/attendance/punchLog';
import type { PunchLogCursor } from '@/services/attendance/loadPunchLogPage';

import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';

import { useServices } from '@/context/services';

import { loadPunchLogPage } from '@/services/attendance/loadPunchLogPage';

/** The entries of the pages loaded so far, latest first. */
export function usePunchLog(filter: PunchLogFilter) {
  const { clock, database } = useServices();
  return useInfiniteQuery({
    enabled: useIsFocused(),
    gcTime: 0,
    initialPageParam: undefined as PunchLogCursor | undefined,
    queryFn: ({ pageParam: cursor }) =>
      loadPunchLogPage(database, { cursor, filter, now: clock.getTime() }),
    queryKey: ['attendance', 'punchLog', filter],
    // TypeScript infers the page type from `queryFn`, so these two must follow it.
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: ({ pages }) => pages.flatMap(({ entries }) => entries),
  });
}
