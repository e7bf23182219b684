import { UserError } from '@/utils/errors';

const MESSAGES = {
  damaged: 'This backup is damaged. Copy it again, or use another backup.',
  invalidRecords: 'This backup contains invalid records.',
  iterationCount:
    'This backup asks for a number of key rounds that Clockface doesn’t allow (1 to 5,000,000). It may be damaged.',
  newerVersion:
    'This backup was made by a newer version of Clockface. Update the app, then try again.',
  notBackup:
    'This isn’t a Clockface backup. Choose a file whose name ends in .clockface.',
  tooLarge: 'This file is larger than the 1 GB limit for a backup.',
  truncated:
    'This backup is incomplete: the end of the file is missing. Copy it again.',
  unreadableKey:
    'This device can’t read the key that protects face data. Reset the face key in Settings, then import again.',
  wrongPassphrase: 'Wrong passphrase. Check it and try again.',
};

/** A reason to refuse a backup. The device's data is unchanged after any of them. */
export class BackupError extends UserError {
  constructor(reason: keyof typeof MESSAGES, detail?: string) {
    super(detail ? `${MESSAGES[reason]} (${detail})` : MESSAGES[reason]);
  }
}
