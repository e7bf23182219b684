/** An expected failure whose `message` is written for the app's users. */
export class UserError extends Error {
  override name = 'UserError';
}

/** Matches the disk-full error messages of SQLite, Android and iOS. */
const STORAGE_FULL_PATTERN =
  /disk is full|ENOSPC|no space left|enough space|out of space/i;

/** Returns a sentence that tells the user the cause of `error`. */
export function describeError(error: unknown): string {
  if (error instanceof UserError) {
    return error.message;
  }
  const message = error instanceof Error ? error.message : String(error);
  return STORAGE_FULL_PATTERN.test(message)
    ? 'This device’s storage is full. Free some space and try again.'
    : `Something went wrong: ${message}`;
}
