import type { PunchTime } from '@/domain/attendance/punchTime';
import type { Punch, PunchEvent, WorkDay } from '@/domain/attendance/types';
import type { AppServices } from '@/services/appServices';
import type { PunchDraft } from './resolvePunchTime';

import { listBreakOverrides } from '@/data/breakOverrideRepository';
import { listLeaveTaken } from '@/data/leaveTakenRepository';
import { listPayRules } from '@/data/payRulesRepository';
import { computeWorkDays } from '@/domain/attendance/computeWorkDays';
import { isInTimeZone } from '@/domain/attendance/punchTime';
import { addDays } from '@/domain/time/dates';
import { loadEmployeeWorkDays } from '@/services/attendance/loadWorkDays';

import { resolvePunchTime } from './resolvePunchTime';

/** The dates on each side of a punch whose work days are paired again with it. */
const CONTEXT_DAY_COUNT = 7;

export interface PunchPreview {
  /** The work day that the punch would belong to. */
  day: WorkDay<PunchEvent>;
  isInDeviceZone: boolean;
  /** Two when the time is in the hour that a DST change repeats. */
  occurrences: PunchTime[];
  time: PunchTime;
}

/** Resolves the result of storing `draft`, as a new punch or in place of `editedPunch`. It writes nothing. */
export async function previewPunch(
  { clock, database }: Pick<AppServices, 'clock' | 'database'>,
  draft: PunchDraft,
  editedPunch?: Punch,
): Promise<PunchPreview> {
  const { date, employeeId, type } = draft;
  const { occurrences, time } = await resolvePunchTime(
    database,
    clock,
    draft,
    editedPunch,
  );
  const now = clock.getTime();
  const range = {
    endDate: addDays(date, CONTEXT_DAY_COUNT),
    startDate: addDays(date, -CONTEXT_DAY_COUNT),
  };
  const storedDays = await loadEmployeeWorkDays(database, employeeId, range);
  const otherPunches = storedDays
    .flatMap(({ punches }) => punches)
    .filter(({ id }) => id !== editedPunch?.id);
  const newPunch: PunchEvent = { ...time, type };
  const [day] = computeWorkDays(
    [...otherPunches, newPunch],
    await listPayRules(database),
    {
      breakOverrides: await listBreakOverrides(database, [employeeId], range),
      leaveTaken: await listLeaveTaken(database, [employeeId], range),
      now,
    },
  ).filter(({ punches }) => punches.includes(newPunch));
  const isInDeviceZone = isInTimeZone(time, clock.getTimeZone());
  return { day, isInDeviceZone, occurrences, time };
}
