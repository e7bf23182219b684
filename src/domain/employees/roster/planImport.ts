import type { Employee } from '../types';
import type { Roster, RosterEntry, RosterError, RosterRow } from './types';

import { formatDate } from '@/domain/time/format';

import { describeCodeConflict, getCodeKey } from '../codes';
import { foldText } from '../search';

export interface ImportPlan {
  /** By line. */
  errors: RosterError[];
  /** The people who are already on this device. An import leaves them and their leave unchanged. */
  existingEntries: RosterEntry[];
  newEntries: RosterEntry[];
}

/** Ignores leading zeros, which spreadsheets drop, and the case, accents and word order of the name. */
function getPersonKey({ code, name }: Pick<Employee, 'code' | 'name'>): string {
  const nameWords = foldText(name).split(/[ ,]+/).sort();
  return [getCodeKey(code).replace(/^0+/, ''), ...nameWords].join('\n');
}

function findRefusalReason(
  { leave, name }: RosterRow,
  codeHolder: Employee | undefined,
  today: string,
): string | null {
  if (codeHolder) {
    return `${name} can’t be added. ${describeCodeConflict(codeHolder)}`;
  }
  if (leave && leave.expiresOn < today) {
    return `The leave for ${name} expired on ${formatDate(leave.expiresOn)}. Use a later date, or clear the leave days.`;
  }
  return null;
}

/** Partitions the rows of `roster` into new, existing and invalid. `employees` includes the deleted ones. */
export function planImport(
  roster: Roster,
  employees: Employee[],
  today: string,
): ImportPlan {
  const employeesByCode = new Map(
    employees.map((employee) => [getCodeKey(employee.code), employee]),
  );
  const personKeys = new Set(
    employees.filter(({ deletedAt }) => deletedAt === null).map(getPersonKey),
  );
  const plan: ImportPlan = {
    errors: [...roster.errors],
    existingEntries: [],
    newEntries: [],
  };
  for (const entry of roster.entries) {
    const { line, row } = entry;
    const message = findRefusalReason(
      row,
      employeesByCode.get(getCodeKey(row.code)),
      today,
    );
    if (personKeys.has(getPersonKey(row))) {
      plan.existingEntries.push(entry);
    } else if (message === null) {
      plan.newEntries.push(entry);
    } else {
      plan.errors.push({ line, message });
    }
  }
  plan.errors.sort((left, right) => (left.line ?? 0) - (right.line ?? 0));
  return plan;
}
