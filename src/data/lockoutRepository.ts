import type { SqlExecutor } from './database';

import { replaceRow } from './sql';

interface LockoutRow {
  failureCount: number;
  /** Wall-clock time. */
  lockedUntil: number | null;
  subject: string;
}

export function listLockouts(executor: SqlExecutor): Promise<LockoutRow[]> {
  return executor.execute<LockoutRow>('SELECT * FROM lockouts');
}

export function saveLockout(
  executor: SqlExecutor,
  lockout: LockoutRow,
): Promise<void> {
  return replaceRow(executor, 'lockouts', lockout);
}
