import type { Punch, WorkDay } from '@/domain/attendance/types';
import type { DeviceMode } from '@/domain/settings/types';
import type { ReportDay } from '../computeEmployeeReport';
import type { AuditedReport } from './types';

import { DAY_FLAG_LABELS } from '@/domain/attendance/labels';

import { describePunch } from '../labels';
import { DEVICE_LABELS } from './commonColumns';

const STATE_LABELS: Record<WorkDay['state'], string> = {
  complete: 'Complete',
  missing_in: 'Incomplete',
  missing_out: 'Incomplete',
  working: 'Working',
};

export function describeDayStatus({ workDay }: ReportDay): string {
  if (workDay === null) {
    return 'Leave';
  }
  return STATE_LABELS[workDay.openPunch ? 'working' : workDay.state];
}

export function describeDayFlags({ workDay }: ReportDay): string | null {
  if (workDay === null || workDay.flags.length === 0) {
    return null;
  }
  const text = workDay.flags.map((flag) => DAY_FLAG_LABELS[flag]).join('; ');
  return workDay.isChecked ? `${text} (checked)` : text;
}

/** Returns null for a punch that stands as it was recorded. */
export function describePunchChange(punch: Punch): string | null {
  if (punch.voidedAt !== null) {
    return 'Voided';
  }
  if (punch.method === 'manual') {
    return 'Added';
  }
  return punch.editedReason === null ? null : 'Edited';
}

function describePunchEdit(punch: Punch): string {
  return `${describePunchChange(punch)} ${describePunch(punch)} (${punch.editedReason})`;
}

/** Returns the corrections in force on `day`, each with its latest reason. */
export function describeDayEdits(
  day: ReportDay,
  report: AuditedReport,
): string | null {
  const edits = (day.workDay?.punches ?? [])
    .filter(({ editedReason }) => editedReason !== null)
    .map(describePunchEdit);
  for (const { date, punch } of report.voidedPunches) {
    if (date === day.date) {
      edits.push(describePunchEdit(punch));
    }
  }
  const override = report.breakOverrides
    .filter(({ date }) => date === day.date)
    .at(-1);
  if (override && override.breakMin !== null) {
    edits.push(`Break set to ${override.breakMin} min (${override.reason})`);
  }
  return edits.length === 0 ? null : edits.join('; ');
}

/** Names the kind of device behind a day. On a personal device every day says so. */
export function describeDayDevice(
  { workDay }: ReportDay,
  exportMode: DeviceMode,
): string {
  if (workDay === null) {
    return DEVICE_LABELS[exportMode];
  }
  if (workDay.punches.some(({ deviceMode }) => deviceMode === 'personal')) {
    return DEVICE_LABELS.personal;
  }
  return exportMode === 'personal'
    ? 'Kiosk, now a personal device'
    : DEVICE_LABELS.kiosk;
}
