import type { DayFlag } from '@/domain/attendance/types';
import type { PunchLogEntry } from '@/services/attendance/loadPunchLogPage';

import { getPunchDate } from '@/domain/attendance/punchLog';
import { groupItems } from '@/utils/collections';

interface RowContent {
  entry: PunchLogEntry;
  /** Set on the row that stands for the punch that `entry` lacks. */
  missingFlag?: DayFlag;
}

export type LogRow =
  | { date: string; key: string; type: 'heading' }
  | ({
      isFirst: boolean;
      isLast: boolean;
      key: string;
      type: 'entry';
    } & RowContent);

/** The log runs from latest to earliest, so a missing out is above its in. */
function listRowContents(entry: PunchLogEntry): RowContent[] {
  if (entry.flags.includes('missing_out')) {
    return [{ entry, missingFlag: 'missing_out' }, { entry }];
  }
  if (entry.flags.includes('missing_in')) {
    return [{ entry }, { entry, missingFlag: 'missing_in' }];
  }
  return [{ entry }];
}

/** Returns a heading for each date of `entries`, followed by that date's rows. */
export function listLogRows(
  entries: PunchLogEntry[],
  isGroupedByWorkDay: boolean,
): LogRow[] {
  const entriesByDate = groupItems(entries, ({ punch, workDate }) =>
    isGroupedByWorkDay ? workDate : getPunchDate(punch),
  );
  return [...entriesByDate].flatMap(([date, dateEntries]): LogRow[] => [
    { date, key: date, type: 'heading' },
    ...dateEntries.flatMap(listRowContents).map((content, index, contents) => ({
      ...content,
      isFirst: index === 0,
      isLast: index === contents.length - 1,
      key: `${content.missingFlag ?? 'punch'}:${content.entry.punch.id}`,
      type: 'entry' as const,
    })),
  ]);
}
