import type { UseQueryOptions } from '@tanstack/react-query';

import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

/** A query that is idle while its screen is covered, and refetches when the screen is focused again. */
export function useScreenQuery<Data>(options: UseQueryOptions<Data>) {
  return useQuery({ ...options, enabled: useIsFocused() && options.enabled });
}
