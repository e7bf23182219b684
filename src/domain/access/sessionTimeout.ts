import { MINUTE_MS } from '@/domain/time/units';

const IDLE_TIMEOUT_MS = 2 * MINUTE_MS;

/** The app receives no touches from a share sheet, so it cannot detect user activity there. */
const SYSTEM_DIALOG_TIMEOUT_MS = 5 * MINUTE_MS;

/** Longer than any backup, but finite in case a mutation never settles. */
const MUTATION_TIMEOUT_MS = 30 * MINUTE_MS;

interface SessionActivity {
  isMutationRunning: boolean;
  isSystemDialogOpen: boolean;
}

/** Returns how long the admin session lasts without user input. */
export function getSessionTimeoutMs({
  isMutationRunning,
  isSystemDialogOpen,
}: SessionActivity): number {
  // The dialog has priority, because the mutation that opened it is still pending.
  if (isSystemDialogOpen) {
    return SYSTEM_DIALOG_TIMEOUT_MS;
  }
  return isMutationRunning ? MUTATION_TIMEOUT_MS : IDLE_TIMEOUT_MS;
}
