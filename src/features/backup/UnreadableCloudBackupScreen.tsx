import ArchiveRestoreIcon from 'lucide-react-native/icons/archive-restore';
import ShareIcon from 'lucide-react-native/icons/share';
import ShieldCheckIcon from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';

import { useAction } from '@/hooks/useAction';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { useAppNavigation } from '@/ui/navigation/AppNavigation';
import { ScreenHeader } from '@/ui/ScreenHeader';
import { ScrollScreen } from '@/ui/ScrollScreen';
import { Section } from '@/ui/Section';
import { TopBar } from '@/ui/TopBar';
import {
  restoreRecoveredCloudBackup,
  sendUnreadableCloudBackup,
  stageUnreadableCloudBackup,
} from '@/use-cases/backup/cloudRestoreProblem';

import { FailureBanner } from './components/FailureBanner';
import { RestoreConfirmationScreen } from './components/RestoreConfirmationScreen';
import { useStagedBackup } from './hooks/useStagedBackup';

export function UnreadableCloudBackupScreen(): ReactElement {
  const { goBack, navigateTo } = useAppNavigation();
  const retryAction = useStagedBackup(stageUnreadableCloudBackup);
  const sendAction = useAction(sendUnreadableCloudBackup);

  if (retryAction.backup) {
    return (
      <RestoreConfirmationScreen
        backup={retryAction.backup}
        restoreBackup={restoreRecoveredCloudBackup}
      />
    );
  }

  const errorMessage =
    retryAction.failureReason === 'damaged'
      ? 'The file looks incomplete or damaged.'
      : retryAction.errorMessage;
  const footer = (
    <>
      <Button label="Try again" isLoading={retryAction.isPending} onPress={retryAction.run} />
      <Button label="Not now" variant="plain" onPress={goBack} />
    </>
  );
  return (
    <ScrollScreen topBar={<TopBar />} hasFooterBorder footer={footer}>
      <ScreenHeader
        title="Google backup didn’t open"
        description="Your earlier notes haven’t been restored. The file may be damaged, or just need another try."
      />
      <FailureBanner title="It still can’t be restored" action={{ errorMessage }} />
      <Banner
        icon={ShieldCheckIcon}
        tone="green"
        title="The file is kept on this device"
        message="You can come back to it in Settings, under Back up and restore."
      />
      <Section title="If it won’t open">
        <ListGroup>
          <ListRow
            title="Export the file"
            subtitle="A computer may be able to repair it"
            icon={ShareIcon}
            tone="blue"
            onPress={sendAction.run}
          />
          <ListRow
            title="Restore another backup"
            subtitle="Export one on your old phone"
            icon={ArchiveRestoreIcon}
            tone="green"
            onPress={() => navigateTo('RestoreBackup')}
          />
        </ListGroup>
      </Section>
    </ScrollScreen>
  );
}
