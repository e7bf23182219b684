import type { DateRange } from '@/domain/time/dates';

import { keepPreviousData } from '@tanstack/react-query';

import { useServices } from '@/context/services';
import { useScreenQuery } from '@/hooks/app/useScreenQuery';

import { getEmployee } from '@/data/employeeRepository';
import { isGrantListExpanded } from '@/data/uiStateRepository';
import { loadLeaveBalances } from '@/services/leave/loadLeaveBalances';
import { loadLeaveRecords } from '@/services/leave/loadLeaveRecords';

export function useLeaveBalances(date: string) {
  const { database } = useServices();
  return useScreenQuery({
    queryFn: () => loadLeaveBalances(database, date),
    queryKey: ['leave', 'balances', date],
  });
}

export function useEmployeeLeave(employeeId: string, month: DateRange) {
  const { database } = useServices();
  return useScreenQuery({
    placeholderData: keepPreviousData,
    queryFn: async () => ({
      employee: await getEmployee(database, employeeId),
      isGrantListExpanded: await isGrantListExpanded(database, employeeId),
      records: await loadLeaveRecords(database, employeeId, month),
    }),
    queryKey: ['leave', 'employee', employeeId, month],
  });
}
