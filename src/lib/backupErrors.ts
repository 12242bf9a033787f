import { STORAGE_KEY_NAMES } from '../constants/labels';
import { InvalidBackupError } from '../storage/backupFormat';
import { NewerVersionError, ValueTooLargeError } from '../storage/errors';

/** Names the cause of an error from `readBackupFile` and the next step. */
export function describeBackupError(error: unknown): string {
  if (error instanceof NewerVersionError) {
    return 'This backup was made by a newer version of Shiftworth. Update the app, then try again.';
  }
  if (error instanceof ValueTooLargeError) {
    return 'This file is too large to be a Shiftworth backup. Pick another file.';
  }
  if (!(error instanceof InvalidBackupError)) {
    return 'This file couldn’t be read. Check that it’s a Shiftworth backup and that it’s downloaded to this phone.';
  }
  switch (error.defect) {
    case 'empty':
      return 'This file is empty. Copy it to this phone again, or pick another backup.';
    case 'foreign':
      return 'This file isn’t a Shiftworth backup, or another program changed it. Pick the original file, whose name starts with “shiftworth-backup”.';
    case 'malformed':
      return 'This backup is cut short or damaged. Copy it to this phone again, or pick another backup.';
    default:
      return `Some ${STORAGE_KEY_NAMES[error.defect]} in this backup are damaged. Pick another backup.`;
  }
}
