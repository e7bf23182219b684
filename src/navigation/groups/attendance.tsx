import type { DayFlag, Punch } from '@/domain/attendance/types';
import type { WorkDayKey } from '@/domain/attendance/workDayKey';
import type { DateRange } from '@/domain/time/dates';
import type { TodayGroup } from '@/services/dashboard/loadTodayBoard';

import { AdminMenuScreen } from '@/screens/AdminMenu';
import { AttentionListScreen } from '@/screens/AttentionList';
import { BreakFormScreen } from '@/screens/BreakForm';
import { PunchFormScreen } from '@/screens/PunchForm';
import { PunchLogScreen } from '@/screens/PunchLog';
import { TodayListScreen } from '@/screens/TodayList';
import { WorkDayScreen } from '@/screens/WorkDay';

import { Stack } from '../Stack';

export type AttendanceRoutes = {
  AdminMenu: undefined;
  AttentionList: { topic: 'expiringLeave' | 'noMethod' };
  BreakForm: WorkDayKey;
  /** Without `editedPunch` it adds a punch. `counterpart` is the other punch of the same session. */
  PunchForm: Partial<WorkDayKey> & {
    counterpart?: Punch;
    editedPunch?: Punch;
  };
  /** `flags` limits the log to the unchecked days that have one of them. */
  PunchLog:
    { employeeId?: string; flags?: DayFlag[]; range?: DateRange } | undefined;
  TodayList: { group: TodayGroup };
  WorkDay: WorkDayKey;
};

export const attendanceScreens = {
  admin: (
    <>
      <Stack.Screen component={AdminMenuScreen} name="AdminMenu" />
      <Stack.Screen component={TodayListScreen} name="TodayList" />
      <Stack.Screen component={AttentionListScreen} name="AttentionList" />
      <Stack.Screen component={PunchLogScreen} name="PunchLog" />
      <Stack.Screen component={WorkDayScreen} name="WorkDay" />
      <Stack.Screen component={PunchFormScreen} name="PunchForm" />
      <Stack.Screen component={BreakFormScreen} name="BreakForm" />
    </>
  ),
};
