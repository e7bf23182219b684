import type { WorkSpan } from './types';

import { formatClockTime } from '@/domain/time/format';

/** Returns `22:00–06:00`, each instant at the UTC offset of its end of `span`. */
export function formatSpan(
  span: WorkSpan,
  inTime: number,
  outTime: number,
): string {
  return `${formatClockTime(inTime, span.inOffsetMin)}–${formatClockTime(outTime, span.outOffsetMin)}`;
}
