import type { SqlExecutor } from '@/data/database';
import type { LeaveRecords } from '@/domain/leave/leaveRequest';
import type { DateRange } from '@/domain/time/dates';

import { listLeaveTaken } from '@/data/leaveTakenRepository';
import { sumLeaveDaysByDate } from '@/domain/leave/leaveDays';
import { loadEmployeeWorkDays } from '@/services/attendance/loadWorkDays';

import { loadGrantUsages } from './loadGrantUsages';

export async function loadLeaveRecords(
  executor: SqlExecutor,
  employeeId: string,
  range: DateRange,
): Promise<LeaveRecords> {
  const leaveTaken = await listLeaveTaken(executor, [employeeId], range);
  const workDays = await loadEmployeeWorkDays(executor, employeeId, range);
  return {
    grants: await loadGrantUsages(executor, [employeeId]),
    leaveDaysByDate: sumLeaveDaysByDate(leaveTaken),
    punchedDates: new Set(workDays.map(({ date }) => date)),
  };
}
