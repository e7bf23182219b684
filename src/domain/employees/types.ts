export interface Employee {
  active: boolean;
  code: string;
  createdAt: number;
  /** Set on a deleted employee, whose row stays so that reports keep their history. */
  deletedAt: number | null;
  /** Null when no face is enrolled. */
  faceEnrolledAt: number | null;
  id: string;
  name: string;
  pinHash: string | null;
  pinSalt: string | null;
  qrToken: string | null;
}
