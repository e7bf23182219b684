import type { SqlExecutor } from '@/data/database';
import type { PunchCursor } from '@/data/punchLogRepository';
import type { PunchEntry, PunchLogFilter } from '@/domain/attendance/punchLog';
import type { WorkDayKey } from '@/domain/attendance/workDayKey';

import { listEmployeesById } from '@/data/employeeRepository';
import { listFlaggedDays } from '@/data/flagIndexRepository';
import { listLoggedPunches } from '@/data/punchLogRepository';
import { listPunchEntries } from '@/domain/attendance/punchLog';

import { findWorkDay } from './findWorkDay';
import { loadPunchEntries } from './loadPunchEntries';

const PAGE_PUNCH_COUNT = 20;
const PAGE_DAY_COUNT = 10;

/** The last entry of the previous page. */
export type PunchLogCursor = PunchCursor & WorkDayKey;

export interface PunchLogEntry extends PunchEntry {
  employeeName: string;
}

interface PunchLogQuery {
  cursor?: PunchLogCursor;
  filter: PunchLogFilter;
  now: number;
}

interface EntryPage {
  entries: PunchEntry[];
  isFull: boolean;
}

async function loadPunchPage(
  executor: SqlExecutor,
  { cursor, filter, now }: PunchLogQuery,
): Promise<EntryPage> {
  const limit = PAGE_PUNCH_COUNT;
  const punches = await listLoggedPunches(executor, filter, { cursor, limit });
  return {
    entries: await loadPunchEntries(executor, punches, now),
    isFull: punches.length === limit,
  };
}

async function loadFlaggedDayPage(
  executor: SqlExecutor,
  { cursor, filter, now }: PunchLogQuery,
): Promise<EntryPage> {
  const limit = PAGE_DAY_COUNT;
  const keys = await listFlaggedDays(executor, filter, { cursor, limit, now });
  const entries: PunchEntry[] = [];
  for (const key of keys) {
    const day = await findWorkDay(executor, key, now);
    entries.push(...(day ? listPunchEntries(day).reverse() : []));
  }
  return { entries, isFull: keys.length === limit };
}

/**
 * Resolves one page of the log, latest first, at a cost that is independent of
 * the history's size. With `filter.flags`, a page holds whole work days.
 */
export async function loadPunchLogPage(
  executor: SqlExecutor,
  query: PunchLogQuery,
): Promise<{ entries: PunchLogEntry[]; nextCursor?: PunchLogCursor }> {
  const { entries, isFull } =
    query.filter.flags.length > 0
      ? await loadFlaggedDayPage(executor, query)
      : await loadPunchPage(executor, query);
  const employees = await listEmployeesById(
    executor,
    entries.map(({ punch }) => punch.employeeId),
  );
  const namesById = new Map(employees.map(({ id, name }) => [id, name]));
  const lastEntry = isFull ? entries.at(-1) : undefined;
  return {
    entries: entries.map((entry) => ({
      ...entry,
      employeeName: namesById.get(entry.punch.employeeId) ?? '',
    })),
    nextCursor: lastEntry && { ...lastEntry.punch, date: lastEntry.workDate },
  };
}
