import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useEffect, useState } from 'react';

import { useSettings } from '@/features/app-data';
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
import { restoreBackup } from '@/use-cases/backup/restoreBackup';
import { UNDO_RETENTION_DAYS } from '@/use-cases/backup/restoreFiles';
import type { StagedBackup } from '@/use-cases/backup/stageBackup';

import { ContentsGrid } from './ContentsGrid';
import { FailureBanner } from './FailureBanner';
import { RestoreProgressScreen } from './RestoreProgressScreen';
import { useCurrentContents } from './useCurrentContents';
import { useProgressAction } from './useProgressAction';

export function RestoreConfirmationScreen({ backup }: { backup: StagedBackup }): ReactElement {
  const { navigateTo } = useAppNavigation();
  const { isSetupComplete } = useSettings();
  const { formatDayMonthYear, formatTime } = useDateFormatter();
  const currentContents = useCurrentContents();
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
      <Section title="In the backup">
        <Card>
          <ContentsGrid contents={backup.contents} />
        </Card>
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
            message={`You can undo it in Settings for ${UNDO_RETENTION_DAYS} days, or until your next restore.`}
          />
        </Section>
      )}
    </ScrollScreen>
  );
}
