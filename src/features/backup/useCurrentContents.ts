import { countContents } from '@/database/backup/backupQueries';
import { NOTE_SUMMARY_TABLES } from '@/database/notes';
import { assets } from '@/database/schema/assets';
import { exams } from '@/database/schema/exams';
import { todos } from '@/database/schema/todos';
import type { BackupContents } from '@/domain/backup/backupFormat';
import { useDatabaseQuery } from '@/features/app-data';

export function useCurrentContents(): BackupContents | undefined {
  return useDatabaseQuery({
    key: ['backupContents'],
    tables: [...NOTE_SUMMARY_TABLES, assets, todos, exams],
    read: ({ database }) => countContents(database),
  });
}
