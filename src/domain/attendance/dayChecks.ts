import type { PunchEvent, WorkDay } from './types';

/** Ends the signature of a check that was made while a session was running. */
const RUNNING_SUFFIX = ' running';

/** Returns a string that changes whenever a punch is added to `punches`, edited or voided. */
function getPunchSignature(punches: PunchEvent[]): string {
  return punches.map(({ rawTime, type }) => `${type}@${rawTime}`).join(' ');
}

/** Returns the `punchSignature` that marks `day` as checked in its present state. */
export function getCheckSignature(day: WorkDay<PunchEvent>): string {
  return getPunchSignature(day.punches) + (day.openPunch ? RUNNING_SUFFIX : '');
}

/** A check of a running session expires with it, so that it cannot hide a missing out. */
export function getCheckState(
  { punches, sessions }: Pick<WorkDay<PunchEvent>, 'punches' | 'sessions'>,
  checkSignature: string | undefined,
  now: number,
): Pick<WorkDay, 'checkExpiryTime' | 'isChecked'> {
  if (checkSignature === undefined) {
    return { checkExpiryTime: null, isChecked: false };
  }
  const signature = getPunchSignature(punches);
  if (checkSignature === signature + RUNNING_SUFFIX) {
    const { expiryTime } = sessions[sessions.length - 1];
    return { checkExpiryTime: expiryTime, isChecked: now <= expiryTime };
  }
  return { checkExpiryTime: null, isChecked: checkSignature === signature };
}
