import type { SqlExecutor } from '@/data/database';
import type { PunchFields } from '@/domain/attendance/correctionSchemas';
import type { PunchTime } from '@/domain/attendance/punchTime';
import type { Punch } from '@/domain/attendance/types';
import type { Clock } from '@/platform/clock';

import { listPunches } from '@/data/punchRepository';
import { MAX_SESSION_MS } from '@/domain/attendance/pairPunches';
import {
  isInTimeZone,
  listOccurrences,
  resolveAtOffset,
} from '@/domain/attendance/punchTime';
import { parseDate } from '@/domain/time/dates';
import { getLocalMinute } from '@/domain/time/localTime';
import { DAY_MS } from '@/domain/time/units';
import { UserError } from '@/utils/errors';

export type PunchDraft = Omit<PunchFields, 'reason'>;

/** The date picker has no lower limit, and an instant outside `ALL_DATES` makes a backup unimportable. */
const MIN_PUNCH_YEAR = 1970;

/** Resolves the employee's punch that is nearest to `draft`, if it is near enough to pair with it. */
async function findNearestPunch(
  executor: SqlExecutor,
  draft: PunchDraft,
): Promise<Punch | undefined> {
  const getDistanceMs = ({ rawTime, utcOffsetMin }: Punch) =>
    Math.abs(resolveAtOffset(draft, utcOffsetMin).rawTime - rawTime);
  // The offset of `draft` is not known yet, and no offset reaches a day.
  const searchRadiusMs = MAX_SESSION_MS + DAY_MS;
  const approximateTime = resolveAtOffset(draft, 0).rawTime;
  const punches = await listPunches(executor, [draft.employeeId], {
    endTime: approximateTime + searchRadiusMs,
    startTime: approximateTime - searchRadiusMs,
  });
  return punches
    .filter((punch) => getDistanceMs(punch) <= MAX_SESSION_MS)
    .sort((left, right) => getDistanceMs(left) - getDistanceMs(right))
    .at(0);
}

function isSameMinute(left: PunchTime, right: PunchTime): boolean {
  return getLocalMinute(left.rawTime, 0) === getLocalMinute(right.rawTime, 0);
}

/**
 * Resolves the instant that `draft` means, and every instant it could mean.
 *
 * The time is read in the device's zone, unless `editedPunch` (for a new punch,
 * the nearest one) was recorded in another zone: then that offset applies. An
 * unchanged time keeps the instant of `editedPunch`, seconds included.
 */
export async function resolvePunchTime(
  executor: SqlExecutor,
  clock: Clock,
  draft: PunchDraft,
  editedPunch?: Punch,
): Promise<{ occurrences: PunchTime[]; time: PunchTime }> {
  const timeZone = clock.getTimeZone();
  const reference = editedPunch ?? (await findNearestPunch(executor, draft));
  const occurrences =
    reference && !isInTimeZone(reference, timeZone)
      ? [resolveAtOffset(draft, reference.utcOffsetMin)]
      : listOccurrences(draft, timeZone);
  if (occurrences.length === 0) {
    throw new UserError(
      `There was no ${draft.clockTime} on this date, because the clocks went forward.`,
    );
  }
  const time =
    occurrences.find(
      ({ utcOffsetMin }) => utcOffsetMin === draft.preferredOffsetMin,
    ) ?? occurrences[0];
  if (editedPunch && isSameMinute(editedPunch, time)) {
    return { occurrences, time: { ...time, rawTime: editedPunch.rawTime } };
  }
  if (time.rawTime > clock.getTime()) {
    throw new UserError('A punch can’t be in the future.');
  }
  if (parseDate(draft.date).year < MIN_PUNCH_YEAR) {
    throw new UserError(
      `A punch can’t be before ${MIN_PUNCH_YEAR}. Check the year.`,
    );
  }
  return { occurrences, time };
}
