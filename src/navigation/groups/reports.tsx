import type { ReportPeriod } from '@/domain/reports/periods';

import { EmployeeReportScreen } from '@/screens/EmployeeReport';
import { MyRecordsScreen } from '@/screens/MyRecords';
import { ReportsScreen } from '@/screens/Reports';

import { Stack } from '../Stack';

export type ReportRoutes = {
  EmployeeReport: { employeeId: string; period: ReportPeriod };
  MyRecords: undefined;
  Reports: undefined;
};

export const reportScreens = {
  admin: (
    <>
      <Stack.Screen component={ReportsScreen} name="Reports" />
      <Stack.Screen component={EmployeeReportScreen} name="EmployeeReport" />
    </>
  ),
  personal: <Stack.Screen component={MyRecordsScreen} name="MyRecords" />,
};
