/** What one employee-day contributes to a report. Every total is a sum of these. */
export interface ReportFigures {
  /** The days with a flag that the administrator has not checked. */
  flaggedDayCount: number;
  leaveDays: number;
  leaveMin: number;
  overtimeMin: number;
  /** `workedMin` plus `leaveMin`. */
  paidMin: number;
  regularMin: number;
  runningShiftCount: number;
  /** The days with at least one worked minute. */
  workedDayCount: number;
  workedMin: number;
}

export function sumFigures(items: { figures: ReportFigures }[]): ReportFigures {
  const total: ReportFigures = {
    flaggedDayCount: 0,
    leaveDays: 0,
    leaveMin: 0,
    overtimeMin: 0,
    paidMin: 0,
    regularMin: 0,
    runningShiftCount: 0,
    workedDayCount: 0,
    workedMin: 0,
  };
  for (const { figures } of items) {
    total.flaggedDayCount += figures.flaggedDayCount;
    total.leaveDays += figures.leaveDays;
    total.leaveMin += figures.leaveMin;
    total.overtimeMin += figures.overtimeMin;
    total.paidMin += figures.paidMin;
    total.regularMin += figures.regularMin;
    total.runningShiftCount += figures.runningShiftCount;
    total.workedDayCount += figures.workedDayCount;
    total.workedMin += figures.workedMin;
  }
  return total;
}
