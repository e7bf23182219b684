import type { Database } from '@/data/database';
import type { Clock } from '@/platform/clock';

import { listLockouts, saveLockout } from '@/data/lockoutRepository';
import { MINUTE_MS } from '@/domain/time/units';
import { createTaskQueue } from '@/utils/scheduling';

const MAX_FAILURE_COUNT = 5;
const LOCKOUT_MS = 5 * MINUTE_MS;

/** Each subject counts its own failures. */
export type LockoutSubject = 'admin' | 'recovery' | `employee:${string}`;

export type AttemptResult =
  | { remainingAttemptCount: number; status: 'rejected' }
  | { status: 'accepted' }
  | { status: 'locked' };

export interface LockoutTracker {
  clearFailures(subject: LockoutSubject): Promise<void>;
  getRemainingLockMs(subject: LockoutSubject): number;
  /** Calls `checkSecret` unless `subject` is locked, and counts a false result as a failure. */
  runAttempt(
    subject: LockoutSubject,
    checkSecret: () => Promise<boolean>,
  ): Promise<AttemptResult>;
}

interface LockoutState {
  failureCount: number;
  /** Monotonic time, so that a change to the wall clock has no effect. */
  unlockTime: number;
}

async function loadStates(clock: Clock, database: Database) {
  const states = new Map<string, LockoutState>();
  for (const row of await listLockouts(database)) {
    const remainingMs = (row.lockedUntil ?? 0) - clock.getTime();
    states.set(row.subject, {
      failureCount: row.failureCount,
      unlockTime: clock.getMonotonicTime() + Math.min(remainingMs, LOCKOUT_MS),
    });
  }
  return states;
}

/** Rate-limits PIN entry. Memory is authoritative; the database carries the state across restarts. */
export async function loadLockoutTracker(
  clock: Clock,
  database: Database,
): Promise<LockoutTracker> {
  const states = await loadStates(clock, database);
  const enqueueTask = createTaskQueue();

  async function setState(subject: string, failureCount: number, lockMs = 0) {
    const unlockTime = clock.getMonotonicTime() + lockMs;
    const lockedUntil = lockMs > 0 ? clock.getTime() + lockMs : null;
    states.set(subject, { failureCount, unlockTime });
    // A full disk must neither disable the rate limit nor reject a correct PIN.
    await saveLockout(database, { failureCount, lockedUntil, subject }).catch(
      () => undefined,
    );
  }

  async function clearFailures(subject: LockoutSubject) {
    if (states.has(subject)) {
      await setState(subject, 0);
      states.delete(subject);
    }
  }

  function getRemainingLockMs(subject: LockoutSubject) {
    const state = states.get(subject);
    return state ? Math.max(0, state.unlockTime - clock.getMonotonicTime()) : 0;
  }

  async function recordFailure(
    subject: LockoutSubject,
  ): Promise<AttemptResult> {
    const failureCount = (states.get(subject)?.failureCount ?? 0) + 1;
    if (failureCount >= MAX_FAILURE_COUNT) {
      await setState(subject, 0, LOCKOUT_MS);
      return { status: 'locked' };
    }
    await setState(subject, failureCount);
    return {
      remainingAttemptCount: MAX_FAILURE_COUNT - failureCount,
      status: 'rejected',
    };
  }

  return {
    clearFailures,
    getRemainingLockMs,
    runAttempt: (subject, checkSecret) =>
      enqueueTask(async () => {
        if (getRemainingLockMs(subject) > 0) {
          return { status: 'locked' };
        }
        if (!(await checkSecret())) {
          return recordFailure(subject);
        }
        await clearFailures(subject);
        return { status: 'accepted' };
      }),
  };
}
