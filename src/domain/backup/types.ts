/** What a device or a backup holds. Deleted employees and voided punches are not counted. */
export interface RecordCounts {
  employeeCount: number;
  faceCount: number;
  leaveDayCount: number;
  punchCount: number;
}

export interface ImportSummary {
  backupCounts: RecordCounts;
  deviceCounts: RecordCounts;
  exportedAt: number;
  /** The punches on the device that the backup lacks, or holds without their latest correction. */
  lostPunchCount: number;
}
