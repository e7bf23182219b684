/** Identifies one employee's work day. */
export interface WorkDayKey {
  date: string;
  employeeId: string;
}
