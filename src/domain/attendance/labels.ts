import type { DayFlag, PunchMethod, PunchType } from './types';

export const PUNCH_ACTION_LABELS: Record<PunchType, string> = {
  in: 'Clock In',
  out: 'Clock Out',
};

export const PUNCH_TYPE_LABELS: Record<PunchType, string> = {
  in: 'In',
  out: 'Out',
};

export const PUNCH_METHOD_LABELS: Record<PunchMethod, string> = {
  face: 'Face',
  manual: 'Manual',
  pin: 'PIN',
  qr: 'QR card',
};

export const DAY_FLAG_LABELS: Record<DayFlag, string> = {
  clock_change: 'Clock changed',
  long_span: 'Over 16 h',
  missing_in: 'No clock-in',
  missing_out: 'No clock-out',
  on_leave: 'Punched on leave',
  repeated_punch: 'Repeated punch',
};
