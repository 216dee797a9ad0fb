import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import ImageOffIcon from 'lucide-react-native/icons/image-off';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useEffect, useState } from 'react';

import { hasOmissions } from '@/domain/backup/omissions';
import { RETENTION_DAY_COUNT } from '@/domain/deleted-items/retention';
import { useSettings } from '@/hooks/CoreDataProvider';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import type { ProgressListener } from '@/services/ArchiveService';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { useAppNavigation } from '@/ui/navigation/AppNavigation';
import { ScreenHeader } from '@/ui/ScreenHeader';
import { ScrollScreen } from '@/ui/ScrollScreen';
import { Section } from '@/ui/Section';
import { showToast } from '@/ui/showToast';
import { useDateFormatter } from '@/ui/TimeProvider';
import { TopBar } from '@/ui/TopBar';
import type { AppContext } from '@/use-cases/AppContext';
import { currentContentsQuery } from '@/use-cases/backup/assetFiles';
import type { StagedBackup } from '@/use-cases/backup/stageBackup';

import { summarizeOmissions } from './backupText';
import { ContentsGrid } from './ContentsGrid';
import { FailureBanner } from './FailureBanner';
import { RestorePointsSection } from './RestorePointsSection';
import { RestoreProgressScreen } from './RestoreProgressScreen';
import { useProgressAction } from '../hooks/useProgressAction';

interface RestoreConfirmationScreenProps {
  backup: StagedBackup;
  restoreBackup: (
    context: AppContext,
    backup: StagedBackup,
    onProgress: ProgressListener,
  ) => Promise<void>;
}

export function RestoreConfirmationScreen({
  backup,
  restoreBackup,
}: RestoreConfirmationScreenProps): ReactElement {
  const { navigateTo } = useAppNavigation();
  const { isSetupComplete } = useSettings();
  const { formatDayMonthYear, formatTime } = useDateFormatter();
  const currentContents = useDatabaseQuery(currentContentsQuery);
  const [isRestored, setIsRestored] = useState(false);
  const restoreAction = useProgressAction(
    (context, onProgress) => restoreBackup(context, backup, onProgress),
    () => {
      showToast({ message: 'Backup restored', icon: CircleCheckIcon, hapticKind: 'success' });
      setIsRestored(true);
    },
  );

  // The progress screen blocks navigation, so this waits until it has unmounted.
  const isFinished = isRestored && !restoreAction.isPending && isSetupComplete;
  useEffect(() => {
    if (isFinished) navigateTo('ThisWeek');
  }, [isFinished, navigateTo]);

  if (restoreAction.isPending) {
    return (
      <RestoreProgressScreen title="Restoring your notes…" fraction={restoreAction.fraction} />
    );
  }

  const buttonLabel = isSetupComplete ? 'Replace with this backup' : 'Restore this backup';
  return (
    <ScrollScreen
      topBar={<TopBar />}
      hasFooterBorder
      footer={<Button label={buttonLabel} onPress={restoreAction.run} />}
    >
      <ScreenHeader
        title="Restore this backup?"
        description={`Made on ${formatDayMonthYear(backup.createdAt)} at ${formatTime(backup.createdAt)}.`}
      />
      <FailureBanner title="The backup wasn’t restored" action={restoreAction} />
      {restoreAction.failureReason === 'diskFull' && <RestorePointsSection />}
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
