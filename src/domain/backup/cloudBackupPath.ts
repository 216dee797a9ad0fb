/** The only file that Android's cloud backup includes, relative to the document directory. */
export const CLOUD_BACKUP_PATH = 'cloud-backup/backup.zip';

/** A copy of a cloud backup that the first launch could not read. No refresh writes here. */
export const UNREADABLE_CLOUD_BACKUP_PATH = 'cloud-backup/Unreadable notes backup.zip';
