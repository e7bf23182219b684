import type {
  BreakOverride,
  Punch,
  PunchCorrection,
} from '@/domain/attendance/types';
import type { DeviceMode } from '@/domain/settings/types';
import type { DateRange } from '@/domain/time/dates';
import type { EmployeeReport } from '../computeEmployeeReport';

/**
 * The unit of a column's numbers. `date` is days and `dateTime` is milliseconds
 * since 1970 on the local clock. `time` is minutes after midnight. `duration`
 * and `hours` are both minutes, which show as `7:30` and as `7.50`.
 */
export type NumberFormat =
  'count' | 'date' | 'dateTime' | 'duration' | 'hours' | 'time';

/** A null value is an empty cell. `width` is in characters. */
export type ExportColumn<Row> = { header: string; width: number } & (
  | { format: 'text'; getValue: (row: Row) => string | null }
  | { format: NumberFormat; getValue: (row: Row) => number | null }
);

/** An employee's report with the corrections behind it, each list oldest first. */
export interface AuditedReport extends EmployeeReport {
  breakOverrides: BreakOverride[];
  corrections: PunchCorrection[];
  voidedPunches: DatedPunch[];
}

export interface DatedPunch {
  date: string;
  punch: Punch;
}

export interface ExportContext {
  deviceMode: DeviceMode;
  exportedAt: number;
  range: DateRange;
  /** Returns the device's UTC offset at an instant that is stored without one. */
  getUtcOffsetMin: (instant: number) => number;
  workplaceName: string;
}
