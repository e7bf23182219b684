import type { WorkDayKey } from '@/domain/attendance/workDayKey';

import { useServices } from '@/context/services';
import { useScreenQuery } from '@/hooks/app/useScreenQuery';

import { loadWorkDayDetail } from '@/services/attendance/loadWorkDayDetail';

export function useWorkDayDetail(key: WorkDayKey) {
  const { clock, database } = useServices();
  return useScreenQuery({
    gcTime: 0,
    queryFn: () => loadWorkDayDetail(database, key, clock.getTime()),
    queryKey: ['attendance', 'workDay', key],
  });
}
