import type { DayFlag } from '@/domain/attendance/types';
import type { DateRange } from '@/domain/time/dates';

import { AdminMenuScreen } from '@/screens/AdminMenu';

import { Stack } from '../Stack';

export type AttendanceRoutes = {
  AdminMenu: undefined;
  /** `flags` limits the log to the unchecked days that have one of them. */
  PunchLog:
    { employeeId?: string; flags?: DayFlag[]; range?: DateRange } | undefined;
  WorkDay: { date: string; employeeId: string };
};

export const attendanceScreens = {
  admin: <Stack.Screen component={AdminMenuScreen} name="AdminMenu" />,
};
