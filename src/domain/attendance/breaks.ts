import type { BreakRule, WindowBreakRule } from './payRules';

import { parseClockTime } from '@/domain/time/localTime';
import { DAY_MIN } from '@/domain/time/units';

/** Minutes since the epoch, from `start` up to but excluding `end`. */
export interface MinuteInterval {
  end: number;
  start: number;
}

interface RoundedSpan extends MinuteInterval {
  endOffsetMin: number;
  startOffsetMin: number;
}

function intersectIntervals(
  left: MinuteInterval,
  right: MinuteInterval,
): MinuteInterval {
  const start = Math.max(left.start, right.start);
  return { end: Math.max(start, Math.min(left.end, right.end)), start };
}

/** Returns the minutes of `interval` that the disjoint `gaps` cover. */
function sumGapMin(interval: MinuteInterval, gaps: MinuteInterval[]): number {
  let gapMin = 0;
  for (const gap of gaps) {
    const overlap = intersectIntervals(interval, gap);
    gapMin += overlap.end - overlap.start;
  }
  return gapMin;
}

/** A `windowEnd` before `windowStart` is on the next date. */
export function getWindowLengthMin({
  windowEnd,
  windowStart,
}: Omit<WindowBreakRule, 'type'>): number {
  return (
    (parseClockTime(windowEnd) - parseClockTime(windowStart) + DAY_MIN) %
    DAY_MIN
  );
}

/** Returns the break window of every date that `span` touches, clipped to `span`. */
function listWindows(
  span: RoundedSpan,
  rule: WindowBreakRule,
): MinuteInterval[] {
  const startMinuteOfDay = parseClockTime(rule.windowStart);
  const lengthMin = getWindowLengthMin(rule);
  const localSpanStart = span.start + span.startOffsetMin;
  const localSpanEnd = span.end + span.endOffsetMin;
  // The previous date's window can cross midnight into the span.
  const previousEpochDay = Math.floor(localSpanStart / DAY_MIN) - 1;

  const windows: MinuteInterval[] = [];
  for (
    let localStart = previousEpochDay * DAY_MIN + startMinuteOfDay;
    localStart < localSpanEnd;
    localStart += DAY_MIN
  ) {
    // When the UTC offset changes within the span, the nearer punch's offset applies.
    const isNearerStart =
      localStart - localSpanStart < localSpanEnd - localStart;
    const start =
      localStart - (isNearerStart ? span.startOffsetMin : span.endOffsetMin);
    windows.push(intersectIntervals(span, { end: start + lengthMin, start }));
  }
  return windows;
}

/** Returns the unpaid minutes of `span`. No minute counts both as a gap and as the rule's break. */
export function computeBreakMin(
  span: RoundedSpan,
  gaps: MinuteInterval[],
  rule: BreakRule | null,
): number {
  const gapMin = sumGapMin(span, gaps);
  if (rule === null) {
    return gapMin;
  }
  if (rule.type === 'threshold') {
    const isRuleApplied = span.end - span.start >= rule.thresholdMin;
    return isRuleApplied ? Math.max(gapMin, rule.breakMin) : gapMin;
  }
  let breakMin = gapMin;
  for (const interval of listWindows(span, rule)) {
    breakMin += interval.end - interval.start - sumGapMin(interval, gaps);
  }
  return breakMin;
}
