import type { DeviceMode } from '@/domain/settings/types';

export const PUNCH_TYPES = ['in', 'out'] as const;
export type PunchType = (typeof PUNCH_TYPES)[number];

export const PUNCH_METHODS = ['face', 'manual', 'pin', 'qr'] as const;
export type PunchMethod = (typeof PUNCH_METHODS)[number];

export const CLOCK_CHANGES = ['backwards', 'jump'] as const;
export type ClockChange = (typeof CLOCK_CHANGES)[number];

/** The fields of a punch that the calculation reads. */
export interface PunchEvent {
  clockChange?: ClockChange | null;
  rawTime: number;
  type: PunchType;
  utcOffsetMin: number;
}

export interface Punch extends PunchEvent {
  /** The change of the device clock that was detected at `rawTime`. */
  clockChange: ClockChange | null;
  deviceMode: DeviceMode;
  /** The reason of the latest correction. */
  editedReason: string | null;
  employeeId: string;
  id: number;
  matchScore: number | null;
  method: PunchMethod;
  voidedAt: number | null;
}

export const CORRECTION_ACTIONS = ['add', 'edit', 'void'] as const;

/** An append-only record. The old fields are null for `add`, and the new fields for `void`. */
export interface PunchCorrection {
  action: (typeof CORRECTION_ACTIONS)[number];
  correctedAt: number;
  id: number;
  newRawTime: number | null;
  newType: PunchType | null;
  newUtcOffsetMin: number | null;
  oldRawTime: number | null;
  oldType: PunchType | null;
  oldUtcOffsetMin: number | null;
  punchId: number;
  reason: string;
}

/** An append-only record. The latest one of a work day applies. */
export interface BreakOverride {
  /** Null restores the break that the pay rules give. */
  breakMin: number | null;
  correctedAt: number;
  date: string;
  employeeId: string;
  id: number;
  oldBreakMin: number;
  reason: string;
}

/** Marks a flagged work day as reviewed, for as long as its punches match `punchSignature`. */
export interface DayCheck {
  checkedAt: number;
  date: string;
  employeeId: string;
  punchSignature: string;
}

/** An in and its out. One of them is null while the other is unpaired. */
export interface Session<Event extends PunchEvent = Punch> {
  /** The last instant at which a session without an out is still running. */
  expiryTime: number;
  inPunch: Event | null;
  outPunch: Event | null;
}

export type DayFlag =
  | 'clock_change'
  | 'long_span'
  | 'missing_in'
  | 'missing_out'
  | 'on_leave'
  | 'repeated_punch';

/**
 * The counted span of a work day. Its instants come from the complete sessions
 * or, when there is none, from the unpaired punches.
 */
export interface WorkSpan {
  breakMin: number;
  firstIn: number | null;
  /** The UTC offset of `firstIn` and `roundedIn`. */
  inOffsetMin: number;
  lastOut: number | null;
  /** The UTC offset of `lastOut` and `roundedOut`. */
  outOffsetMin: number;
  roundedIn: number | null;
  roundedOut: number | null;
  workedMin: number;
}

export interface WorkDay<Event extends PunchEvent = Punch> extends WorkSpan {
  /** The last instant of a check that was made while a session was running. */
  checkExpiryTime: number | null;
  date: string;
  flags: DayFlag[];
  isChecked: boolean;
  /** The in of the session that is still running, if any. */
  openPunch: Event | null;
  /** Every punch of the day in time order, repeated punches included. */
  punches: Event[];
  sessions: Session<Event>[];
  state: 'complete' | 'missing_in' | 'missing_out' | 'working';
}
