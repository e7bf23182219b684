import type { Tone } from '@/assets/theme';
import type { ReportDay } from '@/domain/reports/computeEmployeeReport';

import { DAY_FLAG_LABELS } from '@/domain/attendance/labels';
import { formatDuration } from '@/domain/time/format';

interface Pill {
  label: string;
  tone: Tone;
}

/** Returns what is notable about a day, the most urgent first. */
export function listDayPills({ figures, workDay }: ReportDay): Pill[] {
  if (workDay === null) {
    return [{ label: 'Leave', tone: 'warning' }];
  }
  const pills = workDay.flags.map((flag): Pill =>
    workDay.isChecked
      ? { label: `${DAY_FLAG_LABELS[flag]} · checked`, tone: 'mutedText' }
      : { label: DAY_FLAG_LABELS[flag], tone: 'danger' },
  );
  if (workDay.openPunch) {
    pills.push({ label: 'Working', tone: 'success' });
  }
  if (figures.leaveDays > 0) {
    pills.push({
      label: `${formatDuration(figures.leaveMin)} leave`,
      tone: 'warning',
    });
  }
  if (figures.overtimeMin > 0) {
    pills.push({
      label: `${formatDuration(figures.overtimeMin)} overtime`,
      tone: 'link',
    });
  }
  return pills;
}
