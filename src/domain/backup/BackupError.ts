import { formatByteCount } from '../text/fileText';
import { UserFacingError } from '../UserFacingError';

const USER_MESSAGES = {
  notBackup: 'This file isn’t a backup from this app. Choose the file that “Export backup” made.',
  damaged: 'This backup is incomplete or damaged. Download or export it again.',
  newerFormat: 'This backup was made by a newer version of the app. Update the app to restore it.',
  diskFull: 'There isn’t enough free space on this device. Free some up and try again.',
  interrupted: 'The device’s storage stopped responding part-way. Try again.',
};

type BackupFailureReason = keyof typeof USER_MESSAGES;

export class BackupError extends UserFacingError {
  constructor(
    readonly reason: BackupFailureReason,
    message: string,
    options: { cause?: unknown; userMessage?: string } = {},
  ) {
    super(message, { userMessage: USER_MESSAGES[reason], ...options });
    this.name = 'BackupError';
  }
}

export function assertFreeSpace(requiredByteCount: number, freeByteCount: number): void {
  if (requiredByteCount <= freeByteCount) return;
  throw new BackupError(
    'diskFull',
    `freeByteCount must be at least ${requiredByteCount}, received ${freeByteCount}`,
    {
      userMessage: `There isn’t enough free space on this device. Free up at least ${formatByteCount(requiredByteCount - freeByteCount)} and try again.`,
    },
  );
}
