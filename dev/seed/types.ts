import type { PayRules } from '@/domain/attendance/payRules';
import type {
  BreakOverride,
  PunchEvent,
  PunchMethod,
} from '@/domain/attendance/types';
import type { LeaveGrant, LeaveTaken } from '@/domain/leave/types';
import type { Settings } from '@/domain/settings/types';

export interface PunchSeed extends PunchEvent {
  /** The default is `pin`. */
  method?: PunchMethod;
}

/** `punch` is stored in addition to the employee's `punches`, and then corrected. */
export type CorrectionSeed = {
  correctedAt: number;
  punch: PunchSeed;
  reason: string;
} & ({ action: 'add' | 'void' } | { action: 'edit'; newRawTime: number });

export interface EmployeeHistory {
  breakOverrides: Omit<BreakOverride, 'employeeId' | 'id'>[];
  corrections: CorrectionSeed[];
  grants: Omit<LeaveGrant, 'employeeId' | 'id'>[];
  /** Each date is charged to the oldest valid grant. The default is a full day. */
  leave: { date: string; days?: LeaveTaken['days'] }[];
  punches: PunchSeed[];
}

export interface EmployeeSeed extends Partial<EmployeeHistory> {
  active?: boolean;
  /** The default is `0001` for the first employee. */
  code?: string;
  /** The `identity` of the simulated person whose face is enrolled. */
  face?: string;
  name: string;
  pin?: string;
  qrToken?: string;
}

/** A device that has been set up. Its employees get the ids `employee-1`, `employee-2` and so on. */
export interface WorkplaceSeed {
  employees?: EmployeeSeed[];
  /** The default is true. */
  hasRecoveryCode?: boolean;
  payRules?: Partial<PayRules>;
  /** In personal mode, the default owner is the first employee. */
  settings?: Partial<Settings>;
}
