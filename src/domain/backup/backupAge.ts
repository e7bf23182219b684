import { DAY_MS } from '@/domain/time/units';

const MAX_BACKUP_AGE_MS = 14 * DAY_MS;

export function isBackupDue(lastBackupAt: number | null, now: number): boolean {
  return lastBackupAt === null || now - lastBackupAt > MAX_BACKUP_AGE_MS;
}
