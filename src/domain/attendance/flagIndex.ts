import type { DayFlag, PunchEvent, WorkDay } from './types';

import { getOpenSpanStart, hasUncheckedFlag, LONG_SPAN_MS } from './dayFlags';

/** An unchecked flag. It holds while `activeAfter < now <= activeUntil`; null is unbounded. */
export interface FlagIndexEntry {
  activeAfter: number | null;
  activeUntil: number | null;
  date: string;
  flag: DayFlag;
}

/** Keeps `entry` inactive until `checkExpiryTime`, if there is one. */
function deferEntry(
  entry: FlagIndexEntry,
  checkExpiryTime: number | null,
): FlagIndexEntry {
  return checkExpiryTime === null
    ? entry
    : { ...entry, activeAfter: checkExpiryTime };
}

/** A session without an out has no flag at first, then a long span, and finally a missing out. */
function listDayEntries(day: WorkDay<PunchEvent>): FlagIndexEntry[] {
  const { date, flags } = day;
  const unclosedSessions = day.sessions.filter(({ outPunch }) => !outPunch);
  const entries: FlagIndexEntry[] = flags.map((flag) => ({
    activeAfter: flag === 'missing_out' ? unclosedSessions[0].expiryTime : null,
    activeUntil: null,
    date,
    flag,
  }));
  const lastSession = unclosedSessions.at(-1);
  if (lastSession?.inPunch && !flags.includes('long_span')) {
    entries.push({
      activeAfter: getOpenSpanStart(day, lastSession.inPunch) + LONG_SPAN_MS,
      activeUntil: lastSession.expiryTime,
      date,
      flag: 'long_span',
    });
  }
  return entries.map((entry) => deferEntry(entry, day.checkExpiryTime));
}

/** Returns the unchecked flags that `days`, computed without `now`, have from their last punch on. */
export function listFlagIndexEntries(
  days: WorkDay<PunchEvent>[],
): FlagIndexEntry[] {
  return days.filter(hasUncheckedFlag).flatMap(listDayEntries);
}
