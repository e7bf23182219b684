import type { StatusPillProps } from '@/components/atoms';
import type { ReportDay } from '@/domain/reports/computeEmployeeReport';

import { formatDuration } from '@/domain/time/format';

import { getFlagPill } from '../../attendance/appearance';

/** Returns what is notable about a day, the most urgent first. */
export function listDayPills({
  figures,
  workDay,
}: ReportDay): StatusPillProps[] {
  if (workDay === null) {
    return [{ label: 'Leave', tone: 'warning' }];
  }
  const pills = workDay.flags.map((flag) =>
    getFlagPill(flag, workDay.isChecked),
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
