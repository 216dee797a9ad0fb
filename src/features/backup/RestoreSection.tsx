import ArchiveRestoreIcon from 'lucide-react-native/icons/archive-restore';
import UndoIcon from 'lucide-react-native/icons/undo-2';
import { type ReactElement, useState } from 'react';

import { UNDO_POINT } from '@/database/backup/backupState';
import { getDeviceState } from '@/database/deviceState';
import { deviceState } from '@/database/schema/settings';
import { useDatabaseQuery } from '@/features/app-data';
import { ConfirmSheet } from '@/ui/ConfirmSheet';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { useAppNavigation } from '@/ui/navigation/AppNavigation';
import { Section } from '@/ui/Section';
import { useDateFormatter } from '@/ui/TimeProvider';
import { getUndoExpiry, UNDO_RETENTION_DAYS } from '@/use-cases/backup/restoreFiles';

import { summarizeContents } from './backupText';

export function RestoreSection({ onUndo }: { onUndo: () => void }): ReactElement {
  const { navigateTo } = useAppNavigation();
  const { formatDateTime, formatDayMonth } = useDateFormatter();
  const [isConfirming, setIsConfirming] = useState(false);
  const undoPoint = useDatabaseQuery({
    key: ['undoPoint'],
    tables: [deviceState],
    read: ({ database }) => getDeviceState(database, UNDO_POINT),
  });

  return (
    <Section title="Restore">
      <ListGroup>
        <ListRow
          title="Restore from a backup"
          icon={ArchiveRestoreIcon}
          tone="green"
          onPress={() => navigateTo('RestoreBackup')}
        />
        {undoPoint && (
          <ListRow
            title="Undo last restore"
            subtitle={`${summarizeContents(undoPoint.contents)}, kept until ${formatDayMonth(getUndoExpiry(undoPoint))}`}
            icon={UndoIcon}
            tone="orange"
            onPress={() => setIsConfirming(true)}
          />
        )}
      </ListGroup>
      {undoPoint && isConfirming && (
        <ConfirmSheet
          title="Undo the last restore?"
          message={`Everything goes back to how it was on ${formatDateTime(new Date(undoPoint.createdAtMs))}. What’s here now is kept for ${UNDO_RETENTION_DAYS} days, so you can switch back.`}
          confirmLabel="Undo restore"
          tone="accent"
          onConfirm={onUndo}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Section>
  );
}
