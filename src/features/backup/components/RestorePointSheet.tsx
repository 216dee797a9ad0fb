import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { RETENTION_DAY_COUNT } from '@/domain/deleted-items/retention';
import { preventDetailBreaks } from '@/domain/text/formatText';
import { SPACING } from '@/theme/layout';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { ConfirmSheet } from '@/ui/ConfirmSheet';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { useDateFormatter } from '@/ui/TimeProvider';
import type { ListedRestorePoint } from '@/use-cases/backup/restorePoints';

import { summarizeContents } from './backupText';
import { ContentsGrid } from './ContentsGrid';

interface RestorePointSheetProps {
  restorePoint: ListedRestorePoint;
  /** Without it, the sheet only asks to confirm the deletion. */
  onRevert?: () => void;
  onDelete: () => void;
  onClose: () => void;
}

export function RestorePointSheet({
  restorePoint: { contents, createdAtMs },
  onRevert,
  onDelete,
  onClose,
}: RestorePointSheetProps): ReactElement {
  const { formatDateTime } = useDateFormatter();
  const createdAtText = preventDetailBreaks(formatDateTime(new Date(createdAtMs)));
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  function confirmRevert(): void {
    onClose();
    onRevert?.();
  }

  if (isConfirmingDeletion || !onRevert) {
    return (
      <ConfirmSheet
        title="Delete this earlier data?"
        message={`You won’t be able to go back to the ${summarizeContents(contents)} that were here on ${createdAtText}. What’s in the app now doesn’t change.`}
        confirmLabel="Delete for good"
        onConfirm={onDelete}
        onClose={onClose}
      />
    );
  }

  return (
    <Sheet
      title="Go back to this data?"
      primaryAction={{ label: 'Go back to this', onPress: confirmRevert }}
      onClose={onClose}
    >
      <Text color="secondaryText" style={styles.message}>
        {`Everything goes back to how it was on ${createdAtText}, just before a restore. What’s here now is kept for ${RETENTION_DAY_COUNT} days too.`}
      </Text>
      <Card>
        <ContentsGrid contents={contents} />
      </Card>
      <Button
        label="Delete it now"
        variant="plain"
        tone="danger"
        onPress={() => setIsConfirmingDeletion(true)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: SPACING.xs },
});
