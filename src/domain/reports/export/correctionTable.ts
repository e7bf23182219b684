import type {
  BreakOverride,
  PunchCorrection,
  PunchType,
} from '@/domain/attendance/types';
import type { Employee } from '@/domain/employees/types';
import type { AuditedReport, ExportColumn, ExportContext } from './types';

import { PUNCH_TYPE_LABELS } from '@/domain/attendance/labels';
import { formatClockTime } from '@/domain/time/format';
import { getLocalDate } from '@/domain/time/localTime';
import { groupItems } from '@/utils/collections';

import {
  createNumberColumn,
  createTextColumn,
  DATE_COLUMN,
  EMPLOYEE_COLUMNS,
  getLocalDateTime,
} from './commonColumns';
import { listPunchRows } from './punchTable';

interface Change {
  correctedAt: number;
  date: string;
  label: string;
  newValue: string | null;
  oldValue: string | null;
  /** Null for a break override. */
  punchId: number | null;
  reason: string;
}

interface CorrectionRow extends Change {
  employee: Employee;
  /** The UTC offset of `correctedAt`. */
  utcOffsetMin: number;
}

const ACTION_LABELS: Record<PunchCorrection['action'], string> = {
  add: 'Punch added',
  edit: 'Punch edited',
  void: 'Punch voided',
};

export const CORRECTION_COLUMNS: ExportColumn<CorrectionRow>[] = [
  ...EMPLOYEE_COLUMNS,
  DATE_COLUMN,
  createNumberColumn('Punch ID', 'count', ({ punchId }) => punchId),
  createTextColumn('Change', 15, ({ label }) => label),
  createTextColumn('Old value', 22, ({ oldValue }) => oldValue),
  createTextColumn('New value', 22, ({ newValue }) => newValue),
  createTextColumn('Reason', 44, ({ reason }) => reason),
  createNumberColumn(
    'Corrected at',
    'dateTime',
    ({ correctedAt, utcOffsetMin }) =>
      getLocalDateTime(correctedAt, utcOffsetMin),
  ),
];

function formatPunchValue(
  type: PunchType | null,
  rawTime: number | null,
  utcOffsetMin: number | null,
): string | null {
  if (type === null || rawTime === null || utcOffsetMin === null) {
    return null;
  }
  return `${PUNCH_TYPE_LABELS[type]} ${getLocalDate(rawTime, utcOffsetMin)} ${formatClockTime(rawTime, utcOffsetMin)}`;
}

function convertPunchCorrection(
  correction: PunchCorrection,
  date: string,
): Change {
  const { newRawTime, newType, newUtcOffsetMin } = correction;
  const { oldRawTime, oldType, oldUtcOffsetMin } = correction;
  return {
    correctedAt: correction.correctedAt,
    date,
    label: ACTION_LABELS[correction.action],
    newValue: formatPunchValue(newType, newRawTime, newUtcOffsetMin),
    oldValue: formatPunchValue(oldType, oldRawTime, oldUtcOffsetMin),
    punchId: correction.punchId,
    reason: correction.reason,
  };
}

function convertBreakOverride({
  breakMin,
  correctedAt,
  date,
  oldBreakMin,
  reason,
}: BreakOverride): Change {
  return {
    correctedAt,
    date,
    label: 'Break changed',
    newValue: breakMin === null ? 'Automatic' : `${breakMin} min`,
    oldValue: `${oldBreakMin} min`,
    punchId: null,
    reason,
  };
}

/** Returns the punch corrections and break overrides of `report`, in the order they were made. */
export function listCorrectionRows(
  report: AuditedReport,
  context: ExportContext,
): CorrectionRow[] {
  const correctionsByPunch = groupItems(
    report.corrections,
    ({ punchId }) => punchId,
  );
  const punchChanges = listPunchRows(report).flatMap(({ date, punch }) =>
    (correctionsByPunch.get(punch.id) ?? []).map((correction) =>
      convertPunchCorrection(correction, date),
    ),
  );
  return [...punchChanges, ...report.breakOverrides.map(convertBreakOverride)]
    .sort((left, right) => left.correctedAt - right.correctedAt)
    .map((change) => ({
      ...change,
      employee: report.employee,
      utcOffsetMin: context.getUtcOffsetMin(change.correctedAt),
    }));
}
