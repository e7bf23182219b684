import type { SqlExecutor } from '@/data/database';
import type { PayRules } from '@/domain/attendance/payRules';
import type { Employee } from '@/domain/employees/types';
import type { RuleChange } from '@/domain/payRules/versions';
import type { DateRange } from '@/domain/time/dates';
import type { AppServices } from '@/services/appServices';
import type { ProgressListener } from '@/utils/scheduling';

import { listLeaveTaken } from '@/data/leaveTakenRepository';
import { listPayRules } from '@/data/payRulesRepository';
import {
  computeLeaveMin,
  createRulesSelector,
} from '@/domain/attendance/payRules';
import { applyRuleChange } from '@/domain/payRules/versions';
import { ALL_DATES } from '@/domain/time/dates';
import { loadPaidWorkDays } from '@/services/attendance/loadPaidWorkDays';
import { processEmployeeBatches } from '@/services/reports/reportBatches';

import { getChangeScope } from './changeScope';

/** The work or the leave of one employee on one date. */
interface DayEntry {
  dayKey: string;
  /** Every reported value that depends on the rules. */
  signature: string;
}

/** The count and the order of the entries do not depend on `query.payRules`. */
async function loadDayEntries(
  executor: SqlExecutor,
  query: { employeeIds: string[]; payRules: PayRules[]; range: DateRange },
): Promise<DayEntry[]> {
  const selectRules = createRulesSelector(query.payRules);
  const daysByEmployee = await loadPaidWorkDays(executor, query);
  const leaveTaken = await listLeaveTaken(
    executor,
    query.employeeIds,
    query.range,
  );
  const workEntries = [...daysByEmployee].flatMap(([employeeId, days]) =>
    days.map((day) => ({
      dayKey: `${employeeId} ${day.date}`,
      signature: `${day.roundedIn} ${day.roundedOut} ${day.workedMin} ${day.overtimeMin}`,
    })),
  );
  const leaveEntries = leaveTaken.map(({ date, days, employeeId }) => ({
    dayKey: `${employeeId} ${date}`,
    signature: String(computeLeaveMin(days, selectRules(date))),
  }));
  return [...workEntries, ...leaveEntries];
}

function countDifferentDays(
  oldEntries: DayEntry[],
  newEntries: DayEntry[],
): number {
  const changedKeys = oldEntries
    .filter(({ signature }, index) => signature !== newEntries[index].signature)
    .map(({ dayKey }) => dayKey);
  return new Set(changedKeys).size;
}

/** Resolves the number of employee-days whose rounded times, worked minutes, overtime or leave hours `change` alters. */
export async function countChangedDays(
  { clock, database }: Pick<AppServices, 'clock' | 'database'>,
  change: RuleChange,
  onProgress: ProgressListener,
): Promise<number> {
  const oldRules = await listPayRules(database);
  const newRules = applyRuleChange(oldRules, change);
  const range = { ...ALL_DATES, startDate: change.effectiveFrom };
  let dayCount = 0;

  async function countBatch(employees: Employee[]) {
    const employeeIds = employees.map(({ id }) => id);
    const loadEntries = (payRules: PayRules[]) =>
      loadDayEntries(database, { employeeIds, payRules, range });
    dayCount += countDifferentDays(
      await loadEntries(oldRules),
      await loadEntries(newRules),
    );
  }

  await processEmployeeBatches(
    database,
    getChangeScope(clock, change),
    onProgress,
    countBatch,
  );
  return dayCount;
}
