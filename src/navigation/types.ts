import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AccessRoutes } from './groups/access';
import type { AttendanceRoutes } from './groups/attendance';
import type { BackupRoutes } from './groups/backup';
import type { EmployeeRoutes } from './groups/employees';
import type { LeaveRoutes } from './groups/leave';
import type { PunchRoutes } from './groups/punch';
import type { ReportRoutes } from './groups/reports';

export type RouteParams = AccessRoutes &
  AttendanceRoutes &
  BackupRoutes &
  EmployeeRoutes &
  LeaveRoutes &
  PunchRoutes &
  ReportRoutes;

export type ScreenProps<Name extends keyof RouteParams> =
  NativeStackScreenProps<RouteParams, Name>;
