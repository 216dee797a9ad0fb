import type { ReactElement } from 'react';

import type { RestorePoint } from '@/database/backup/backupState';
import { preventDetailBreaks } from '@/domain/text/formatText';
import { useAction } from '@/hooks/useAction';
import { ConfirmSheet } from '@/ui/ConfirmSheet';
import { useDateFormatter } from '@/ui/TimeProvider';
import { deleteRestorePoint } from '@/use-cases/backup/restorePoints';

import { summarizeContents } from './backupText';

interface DeleteRestorePointSheetProps {
  restorePoint: RestorePoint;
  onConfirm?: () => void;
  onClose: () => void;
}

export function DeleteRestorePointSheet({
  restorePoint,
  onConfirm,
  onClose,
}: DeleteRestorePointSheetProps): ReactElement {
  const { formatDateTime } = useDateFormatter();
  const createdAtText = preventDetailBreaks(formatDateTime(new Date(restorePoint.createdAtMs)));
  const deleteAction = useAction(deleteRestorePoint);

  function confirmDeletion(): void {
    deleteAction.run(restorePoint);
    onConfirm?.();
  }

  return (
    <ConfirmSheet
      title="Delete this earlier data?"
      message={`You won’t be able to go back to the ${summarizeContents(restorePoint.contents)} that were here on ${createdAtText}. What’s in the app now doesn’t change.`}
      confirmLabel="Delete for good"
      onConfirm={confirmDeletion}
      onClose={onClose}
    />
  );
}
