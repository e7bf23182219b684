import type { GrantUsage } from '@/domain/leave/grantUsage';

import { EmployeeLeaveScreen } from '@/screens/EmployeeLeave';
import { GrantFormScreen } from '@/screens/GrantForm';
import { LeaveListScreen } from '@/screens/LeaveList';

import { Stack } from '../Stack';

export type LeaveRoutes = {
  /** `date` is selected in the calendar. */
  EmployeeLeave: { date?: string; employeeId: string };
  /** Without `grant` it adds one. */
  GrantForm: { employeeId: string; grant?: GrantUsage };
  LeaveList: undefined;
  MyLeave: { date?: string; employeeId: string };
};

export const leaveScreens = {
  admin: (
    <>
      <Stack.Screen component={LeaveListScreen} name="LeaveList" />
      <Stack.Screen component={EmployeeLeaveScreen} name="EmployeeLeave" />
      <Stack.Screen component={GrantFormScreen} name="GrantForm" />
    </>
  ),
  personal: <Stack.Screen component={EmployeeLeaveScreen} name="MyLeave" />,
};
