import ImageOffIcon from 'lucide-react-native/icons/image-off';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { hasOmissions } from '@/domain/backup/omissions';
import { RETENTION_DAY_COUNT } from '@/domain/deleted-items/retention';
import { preventDetailBreaks } from '@/domain/text/formatText';
import { useSettings } from '@/hooks/CoreDataProvider';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { ScreenHeader } from '@/ui/ScreenHeader';
import { ScrollScreen } from '@/ui/ScrollScreen';
import { Section } from '@/ui/Section';
import { useDateFormatter } from '@/ui/TimeProvider';
import { TopBar } from '@/ui/TopBar';
import type { AppContext } from '@/use-cases/AppContext';
import { currentContentsQuery } from '@/use-cases/backup/assetFiles';
import type { RestoreOptions } from '@/use-cases/backup/restoreBackup';
import type { StagedBackup } from '@/use-cases/backup/stageBackup';

import { summarizeOmissions } from './backupText';
import { ContentsGrid } from './ContentsGrid';
import { FailureBanner } from './FailureBanner';
import { RestorePointsSection } from './RestorePointsSection';
import { RestoreProgressScreen } from './RestoreProgressScreen';
import { useRestoreAction } from '../hooks/useRestoreAction';

interface RestoreConfirmationScreenProps {
  backup: StagedBackup;
  restoreBackup: (context: AppContext, backup: StagedBackup, task: RestoreOptions) => Promise<void>;
}

export function RestoreConfirmationScreen({
  backup,
  restoreBackup,
}: RestoreConfirmationScreenProps): ReactElement {
  const { isSetupComplete } = useSettings();
  const { formatDayMonthYear, formatTime } = useDateFormatter();
  const currentContents = useDatabaseQuery(currentContentsQuery);
  const restoreAction = useRestoreAction(
    (context, task) => restoreBackup(context, backup, task),
    'Backup restored',
  );

  if (restoreAction.isPending) {
    return <RestoreProgressScreen title="Restoring your notes…" action={restoreAction} />;
  }

  const dateText = preventDetailBreaks(formatDayMonthYear(backup.createdAt));
  const timeText = preventDetailBreaks(formatTime(backup.createdAt));
  const buttonLabel = isSetupComplete ? 'Replace with this backup' : 'Restore this backup';
  return (
    <ScrollScreen
      topBar={<TopBar />}
      hasFooterBorder
      footer={<Button label={buttonLabel} onPress={restoreAction.run} />}
    >
      <ScreenHeader
        title="Restore this backup?"
        description={`Made on ${dateText} at ${timeText}.`}
      />
      <FailureBanner title="The backup wasn’t restored" action={restoreAction} />
      {restoreAction.failureReason === 'diskFull' && <RestorePointsSection action="delete" />}
      <Section title="In the backup">
        <Card>
          <ContentsGrid contents={backup.contents} />
        </Card>
        {hasOmissions(backup.omissions) && (
          <Banner
            icon={ImageOffIcon}
            tone="orange"
            title={`Missing or damaged: ${summarizeOmissions(backup.omissions)}`}
            message="The rest can be restored. If this device has the same picture or PDF, that copy is used."
          />
        )}
      </Section>
      {isSetupComplete && currentContents && (
        <Section title="On this device now">
          <Card>
            <ContentsGrid contents={currentContents} />
          </Card>
          <Banner
            icon={TriangleAlertIcon}
            tone="orange"
            title="The backup replaces all of this"
            message={`It’s kept for ${RETENTION_DAY_COUNT} days, so you can go back to it in Settings.`}
          />
        </Section>
      )}
    </ScrollScreen>
  );
}
