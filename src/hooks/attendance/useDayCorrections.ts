import type { BreakOverride, WorkDay } from '@/domain/attendance/types';
import type { WorkDayKey } from '@/domain/attendance/workDayKey';

import { useMutation } from '@tanstack/react-query';

import { useServices } from '@/context/services';

import { checkDay, uncheckDay } from '@/services/corrections/checkDay';
import { overrideBreak } from '@/services/corrections/overrideBreak';

export function useOverrideBreak({ date, employeeId }: WorkDayKey) {
  const services = useServices();
  return useMutation({
    meta: { hasInlineError: true },
    mutationFn: (fields: Pick<BreakOverride, 'breakMin' | 'reason'>) =>
      overrideBreak(services, { ...fields, date, employeeId }),
  });
}

export function useCheckDay() {
  const services = useServices();
  return useMutation({ mutationFn: (day: WorkDay) => checkDay(services, day) });
}

export function useUncheckDay(key: WorkDayKey) {
  const services = useServices();
  return useMutation({ mutationFn: () => uncheckDay(services, key) });
}
