export interface LeaveGrant {
  /** A multiple of 0.5. */
  days: number;
  employeeId: string;
  /** The last date on which the grant is valid. */
  expiresOn: string;
  grantedOn: string;
  id: string;
}

/** A charge to one grant. A full day that draws on two grants is two records of 0.5. */
export interface LeaveTaken {
  date: string;
  days: 0.5 | 1;
  employeeId: string;
  grantId: string;
  id: string;
}
