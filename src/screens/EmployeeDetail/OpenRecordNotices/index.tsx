import type { EmployeeOverview } from '@/services/employees/loadEmployeeOverview';

import { Notice } from '@/components/molecules';

import { formatCount } from '@/utils/text';

/** What to settle before the employee is deactivated or deleted. */
export function OpenRecordNotices({
  overview,
}: {
  overview: EmployeeOverview;
}) {
  const { employee, futureLeaveDays, shift } = overview;
  return (
    <>
      {shift.status === 'working' && (
        <Notice
          message={`${employee.name} is still clocked in. Add their clock-out under Punches first, or this shift won’t count towards their hours.`}
          tone="warning"
        />
      )}
      {futureLeaveDays > 0 && (
        <Notice
          message={`They have ${formatCount(futureLeaveDays, 'day')} of leave booked after today. Cancel it under Leave first, or it will count as paid.`}
          tone="warning"
        />
      )}
    </>
  );
}
