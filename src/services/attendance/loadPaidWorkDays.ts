import type { SqlExecutor } from '@/data/database';
import type { PaidWorkDay } from '@/domain/attendance/overtime';

import { listPayRules } from '@/data/payRulesRepository';
import {
  computeOvertime,
  getOvertimeStartDate,
} from '@/domain/attendance/overtime';
import { mapValues } from '@/utils/collections';

import { loadWorkDays } from './loadWorkDays';

/**
 * Resolves the work days of `loadWorkDays`, split into regular and overtime
 * minutes. It also reads the earlier days of the week in which `range` starts.
 */
export async function loadPaidWorkDays(
  executor: SqlExecutor,
  query: Parameters<typeof loadWorkDays>[1],
): Promise<Map<string, PaidWorkDay[]>> {
  const { endDate, startDate } = query.range;
  const payRules = query.payRules ?? (await listPayRules(executor));
  const workDaysByEmployee = await loadWorkDays(executor, {
    ...query,
    payRules,
    range: { endDate, startDate: getOvertimeStartDate(startDate, payRules) },
  });
  return mapValues(workDaysByEmployee, (workDays) =>
    computeOvertime(workDays, payRules).filter(({ date }) => date >= startDate),
  );
}
