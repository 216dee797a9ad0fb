import UndoIcon from 'lucide-react-native/icons/undo-2';
import { type ReactElement, useState } from 'react';

import { RETENTION_DAY_COUNT } from '@/domain/deleted-items/retention';
import { formatByteCount } from '@/domain/text/fileText';
import { joinDetails } from '@/domain/text/formatText';
import { useAction } from '@/hooks/useAction';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { Footnote } from '@/ui/Footnote';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { Section } from '@/ui/Section';
import { useDateFormatter } from '@/ui/TimeProvider';
import {
  deleteRestorePoint,
  type ListedRestorePoint,
  restorePointsQuery,
} from '@/use-cases/backup/restorePoints';

import { summarizeContents } from './backupText';
import { RestorePointSheet } from './RestorePointSheet';

interface RestorePointsSectionProps {
  /** Without it, the section offers to delete restore points to free space. */
  onRevert?: (restorePoint: ListedRestorePoint) => void;
}

export function RestorePointsSection({ onRevert }: RestorePointsSectionProps): ReactElement | null {
  const { formatDateTime, formatDayMonth } = useDateFormatter();
  const [selectedPoint, setSelectedPoint] = useState<ListedRestorePoint | null>(null);
  const deleteAction = useAction(deleteRestorePoint);
  const restorePoints = useDatabaseQuery(restorePointsQuery);
  if (!restorePoints?.length) return null;

  function describeRestorePoint({ contents, expiresAt, byteCount }: ListedRestorePoint): string {
    const sizeText = byteCount !== undefined && formatByteCount(byteCount);
    const details = joinDetails([`Kept until ${formatDayMonth(expiresAt)}`, sizeText]);
    return `${summarizeContents(contents)}\n${details}`;
  }

  return (
    <Section title="Earlier data" detail={restorePoints.length > 1 ? 'Newest first' : undefined}>
      <ListGroup>
        {restorePoints.map((restorePoint) => (
          <ListRow
            key={restorePoint.directoryPath}
            title={formatDateTime(new Date(restorePoint.createdAtMs))}
            subtitle={describeRestorePoint(restorePoint)}
            icon={UndoIcon}
            tone="orange"
            onPress={() => setSelectedPoint(restorePoint)}
          />
        ))}
      </ListGroup>
      <Footnote>
        {onRevert
          ? `Each restore keeps what it replaced for ${RETENTION_DAY_COUNT} days, so you can go back.`
          : 'This is kept from earlier restores. To make room, tap any that you no longer need.'}
      </Footnote>
      {selectedPoint && (
        <RestorePointSheet
          restorePoint={selectedPoint}
          onRevert={onRevert && (() => onRevert(selectedPoint))}
          onDelete={() => deleteAction.run(selectedPoint)}
          onClose={() => setSelectedPoint(null)}
        />
      )}
    </Section>
  );
}
