import type { Punch, WorkDay } from '@/domain/attendance/types';
import type { WorkSummary } from './types';

/** Returns the summary of the work day in which `outPunch` ends a session, or null when it is unpaired. */
export function findWorkSummary(
  workDays: WorkDay[],
  outPunch: Punch,
): WorkSummary | null {
  for (const { firstIn, punches, sessions, workedMin } of workDays) {
    const inPunch = sessions.find(
      (session) => session.outPunch?.id === outPunch.id,
    )?.inPunch;
    if (inPunch) {
      const outIndex = punches.findIndex(({ id }) => id === outPunch.id);
      return {
        firstInPunch:
          punches.find(({ rawTime }) => rawTime === firstIn) ?? inPunch,
        isRepeatedOut: punches[outIndex - 1].type === 'out',
        workedMin,
      };
    }
  }
  return null;
}
