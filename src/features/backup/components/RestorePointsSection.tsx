import UndoIcon from 'lucide-react-native/icons/undo-2';
import { type ReactElement, useState } from 'react';

import type { RestorePoint } from '@/database/backup/backupState';
import { RETENTION_DAY_COUNT } from '@/domain/deleted-items/retention';
import { formatByteCount } from '@/domain/text/fileText';
import { joinDetails, preventDetailBreaks } from '@/domain/text/formatText';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { Footnote } from '@/ui/Footnote';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { useAppNavigation } from '@/ui/navigation/AppNavigation';
import { Section } from '@/ui/Section';
import { useDateFormatter } from '@/ui/TimeProvider';
import { type ListedRestorePoint, restorePointsQuery } from '@/use-cases/backup/restorePoints';

import { summarizeContents } from './backupText';
import { DeleteRestorePointSheet } from './DeleteRestorePointSheet';

interface RestorePointsSectionProps {
  /** What pressing a restore point offers. */
  action: 'revert' | 'delete';
}

export function RestorePointsSection({ action }: RestorePointsSectionProps): ReactElement | null {
  const { formatDateTime, formatDayMonth } = useDateFormatter();
  const [selectedPoint, setSelectedPoint] = useState<RestorePoint | null>(null);
  const { navigateTo } = useAppNavigation();
  const restorePoints = useDatabaseQuery(restorePointsQuery);
  if (!restorePoints?.length) return null;

  function describeRestorePoint({ contents, expiresAt, byteCount }: ListedRestorePoint): string {
    const sizeText = byteCount !== undefined && preventDetailBreaks(formatByteCount(byteCount));
    const details = joinDetails([
      `Kept until ${preventDetailBreaks(formatDayMonth(expiresAt))}`,
      sizeText,
    ]);
    return `${summarizeContents(contents)}\n${details}`;
  }

  function openRestorePoint({ directoryPath, createdAtMs, contents }: ListedRestorePoint): void {
    // A route parameter cannot hold the `Date` of `expiresAt`.
    const restorePoint = { directoryPath, createdAtMs, contents };
    if (action === 'revert') navigateTo('RestorePoint', { restorePoint });
    else setSelectedPoint(restorePoint);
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
            onPress={() => openRestorePoint(restorePoint)}
          />
        ))}
      </ListGroup>
      <Footnote>
        {action === 'revert'
          ? `Each restore keeps what it replaced for ${RETENTION_DAY_COUNT} days, so you can go back.`
          : 'This is kept from earlier restores. To make room, tap any that you no longer need.'}
      </Footnote>
      {selectedPoint && (
        <DeleteRestorePointSheet
          restorePoint={selectedPoint}
          onClose={() => setSelectedPoint(null)}
        />
      )}
    </Section>
  );
}
