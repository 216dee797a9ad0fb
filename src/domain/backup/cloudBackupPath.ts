/** The only file that Android's cloud backup includes, relative to the document directory. */
export const CLOUD_BACKUP_PATH = 'cloud-backup/backup.zip';
