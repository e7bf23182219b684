import type { FlagCount } from '@/data/flagIndexRepository';
import type { Employee } from '@/domain/employees/types';
import type { Settings } from '@/domain/settings/types';
import type { AppServices } from '@/services/appServices';
import type { FaceServices } from '@/services/face/faceKey';
import type { ExpiringLeave } from './loadExpiringLeave';
import type { TodayBoard } from './loadTodayBoard';

import { listEmployeesIncludingDeleted } from '@/data/employeeRepository';
import { countFlaggedDays } from '@/data/flagIndexRepository';
import { getSettings } from '@/data/settingsRepository';
import { DAY_FLAGS } from '@/domain/attendance/punchLog';
import { isBackupDue } from '@/domain/backup/backupAge';
import { isActiveEmployee } from '@/domain/employees/isActiveEmployee';
import { listPunchMethods } from '@/domain/employees/punchMethods';
import { filterEligibleEmployees } from '@/domain/punch/eligibility';
import { DAY_MS } from '@/domain/time/units';
import { getLocalNow } from '@/services/clock/localNow';
import { isFaceKeyUnusable } from '@/services/face/faceKey';

import { loadExpiringLeave } from './loadExpiringLeave';
import { loadTodayBoard } from './loadTodayBoard';

export interface FlagSummary extends FlagCount {
  employeeName: string;
}

export interface OverdueBackup {
  ageDayCount: number;
  hasBackup: boolean;
}

export interface Dashboard {
  /** Empty unless the workplace uses faces and the face key is usable. */
  employeesWithoutFace: Employee[];
  employeesWithoutMethod: Employee[];
  expiringLeave: ExpiringLeave[];
  /** The most serious flag first. */
  flagSummaries: FlagSummary[];
  isFaceKeyUsable: boolean;
  overdueBackup: OverdueBackup | null;
  today: string;
  todayBoard: TodayBoard;
}

function summarizeFlags(
  counts: FlagCount[],
  employees: Employee[],
): FlagSummary[] {
  return DAY_FLAGS.flatMap((flag) => {
    const count = counts.find((candidate) => candidate.flag === flag);
    const employee = employees.find(({ id }) => id === count?.employeeId);
    return count && employee ? { ...count, employeeName: employee.name } : [];
  });
}

/** Without a backup, the age is that of the first employee record. */
function findOverdueBackup(
  { lastBackupAt }: Settings,
  employees: Employee[],
  now: number,
): OverdueBackup | null {
  const firstRecordAt = Math.min(
    now,
    ...employees.map(({ createdAt }) => createdAt),
  );
  const startTime = lastBackupAt ?? firstRecordAt;
  return isBackupDue(startTime, now)
    ? {
        ageDayCount: Math.floor((now - startTime) / DAY_MS),
        hasBackup: lastBackupAt !== null,
      }
    : null;
}

/** Resolves everything that the Admin menu shows. It reads only the last few days of punches. */
export async function loadDashboard(
  services: FaceServices & Pick<AppServices, 'clock'>,
): Promise<Dashboard> {
  const { clock, database } = services;
  const now = getLocalNow(clock);
  const settings = await getSettings(database);
  const employees = await listEmployeesIncludingDeleted(database);
  const activeEmployees = employees.filter(isActiveEmployee);
  const eligibleEmployees = filterEligibleEmployees(employees, settings);
  const hasFaces = employees.some(
    ({ faceEnrolledAt }) => faceEnrolledAt !== null,
  );
  const isFaceKeyUsable = !(await isFaceKeyUnusable(services));

  return {
    employeesWithoutFace:
      hasFaces && isFaceKeyUsable
        ? eligibleEmployees.filter(
            ({ faceEnrolledAt }) => faceEnrolledAt === null,
          )
        : [],
    employeesWithoutMethod: eligibleEmployees.filter(
      (employee) => listPunchMethods(employee).length === 0,
    ),
    expiringLeave: await loadExpiringLeave(database, activeEmployees, now.date),
    flagSummaries: summarizeFlags(
      await countFlaggedDays(database, now.time),
      employees,
    ),
    isFaceKeyUsable,
    overdueBackup: findOverdueBackup(settings, employees, now.time),
    today: now.date,
    todayBoard: await loadTodayBoard(database, activeEmployees, now),
  };
}
