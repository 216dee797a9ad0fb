import { NOTE_SUMMARY_TABLES } from '@/database/notes';
import { assets, noteAssets } from '@/database/schema/assets';
import { exams } from '@/database/schema/exams';
import { plans } from '@/database/schema/plans';
import { todos } from '@/database/schema/todos';
import type { BackupContents } from '@/domain/backup/backupFormat';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { countCurrentContents } from '@/use-cases/backup/assetFiles';

export function useCurrentContents(): BackupContents | undefined {
  return useDatabaseQuery({
    key: ['backupContents'],
    tables: [...NOTE_SUMMARY_TABLES, assets, noteAssets, todos, exams, plans],
    read: countCurrentContents,
  });
}
