import type { Punch, PunchMethod, PunchType } from '@/domain/attendance/types';
import type { PunchRefusal } from './eligibility';

/** A punch by an employee whose identity has been verified. */
export interface PunchRequest {
  employeeId: string;
  /** True once the employee has chosen to clock in although they are already in. */
  isRepeatConfirmed?: boolean;
  matchScore: number | null;
  method: Exclude<PunchMethod, 'manual'>;
  /** The employee's last punch, which they have chosen to void in favour of this one. */
  replacedPunchId?: number;
  type: PunchType;
}

/** The work day that a clock-out belongs to. */
export interface WorkSummary {
  firstInPunch: Punch;
  /** True when the session already had a clock-out. */
  isRepeatedOut: boolean;
  workedMin: number;
}

export interface RecordedOutcome {
  employeeName: string;
  punch: Punch;
  status: 'recorded';
  /** Null for a clock-in, and for a clock-out that has no clock-in. */
  summary: WorkSummary | null;
}

/** Only `recorded` stores a punch. */
export type PunchOutcome =
  | RecordedOutcome
  | {
      employeeName: string;
      isOutForgotten: boolean;
      openPunch: Punch;
      status: 'already_in';
      today: string;
    }
  | { employeeName: string; previousPunch: Punch; status: 'duplicate' }
  | { employeeName: string; refusal: PunchRefusal; status: 'refused' };

/** An outcome, or the cause of a failed transaction in the user's words. */
export type PunchResult = PunchOutcome | { message: string; status: 'failed' };
