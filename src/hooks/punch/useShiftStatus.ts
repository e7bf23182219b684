import type { ShiftStatus } from '@/services/punch/loadShiftStatus';

import { skipToken } from '@tanstack/react-query';

import { useServices } from '@/context/services';
import { useScreenQuery } from '@/hooks/app/useScreenQuery';
import { useLocalNow } from '@/hooks/clock/useLocalNow';
import { useAppSelector } from '@/store';

import { getLocalNow } from '@/services/clock/localNow';
import { loadShiftStatus } from '@/services/punch/loadShiftStatus';

/** The employee's shift, refreshed each minute and after each punch. It is undefined while `employeeId` is null. */
export function useShiftStatus(employeeId: string | null) {
  const { clock, database } = useServices();
  const { time: minuteStartTime } = useLocalNow();
  const isSaving = useAppSelector(
    ({ punchFlow }) => punchFlow.step.name === 'saving',
  );
  const { data } = useScreenQuery<ShiftStatus>({
    // The query refetches when it is enabled again.
    enabled: !isSaving,
    gcTime: 0,
    placeholderData: (previousData, previousQuery) =>
      previousQuery?.queryKey.includes(employeeId) ? previousData : undefined,
    queryFn:
      employeeId === null
        ? skipToken
        : () => loadShiftStatus(database, employeeId, getLocalNow(clock)),
    queryKey: ['shiftStatus', employeeId, minuteStartTime],
  });
  return data;
}
