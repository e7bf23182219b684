import type { Employee } from './types';

import { splitIntoBatches } from '@/utils/collections';

import { isActiveEmployee } from './isActiveEmployee';

/** What a card shows about its owner. */
export interface CardHolder {
  code: string;
  name: string;
  qrToken: string;
}

/** A bank card, upright, at `CARD_DPI`: 54 × 85 mm. Both sides are multiples of JPEG's 16-pixel block. */
export const CARD_SIZE_PX = { height: 1008, width: 640 };
export const CARD_DPI = 300;

export const PAGE_COLUMN_COUNT = 3;
export const PAGE_ROW_COUNT = 3;
export const CARDS_PER_PAGE = PAGE_COLUMN_COUNT * PAGE_ROW_COUNT;

/** A PDF is assembled in memory, so a larger team is printed in parts. */
const MAX_PAGE_COUNT = 100;

export interface PrintBatch {
  employees: Employee[];
  /** Unique among the batches of one team. */
  label: string;
}

function splitIntoParts(label: string, employees: Employee[]): PrintBatch[] {
  const parts = splitIntoBatches(employees, MAX_PAGE_COUNT * CARDS_PER_PAGE);
  return parts.map((part, index) => ({
    employees: part,
    label: parts.length > 1 ? `${label}, part ${index + 1}` : label,
  }));
}

export function listEmployeesWithoutCard(employees: Employee[]): Employee[] {
  return employees.filter(({ qrToken }) => qrToken === null);
}

/** Returns the groups that can be printed: all active employees, and those without a card when that differs. */
export function listPrintBatches(employees: Employee[]): PrintBatch[] {
  const activeEmployees = employees.filter(isActiveEmployee);
  const employeesWithoutCard = listEmployeesWithoutCard(activeEmployees);
  const batches = splitIntoParts('All active employees', activeEmployees);
  return employeesWithoutCard.length < activeEmployees.length
    ? [
        ...batches,
        ...splitIntoParts('Only those without a card', employeesWithoutCard),
      ]
    : batches;
}
