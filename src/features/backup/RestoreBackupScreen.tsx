import ArchiveRestoreIcon from 'lucide-react-native/icons/archive-restore';
import FileTextIcon from 'lucide-react-native/icons/file-text';
import FileXIcon from 'lucide-react-native/icons/file-x';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactElement } from 'react';

import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { ScrollScreen } from '@/ui/ScrollScreen';
import { TopBar } from '@/ui/TopBar';
import { pickBackup } from '@/use-cases/backup/pickBackup';
import { restoreBackup } from '@/use-cases/backup/restoreBackup';

import { RestoreConfirmationScreen } from './components/RestoreConfirmationScreen';
import { RestorePointsSection } from './components/RestorePointsSection';
import { RestoreProgressScreen } from './components/RestoreProgressScreen';
import { useStagedBackup } from './hooks/useStagedBackup';

export function RestoreBackupScreen(): ReactElement {
  const stageAction = useStagedBackup(pickBackup);
  const { backup, run, isPending, fraction, errorMessage, failureReason } = stageAction;

  if (backup) return <RestoreConfirmationScreen backup={backup} restoreBackup={restoreBackup} />;
  if (isPending && fraction > 0)
    return <RestoreProgressScreen title="Checking your backup…" action={stageAction} />;

  const isDiskFull = failureReason === 'diskFull';
  const buttonLabel =
    errorMessage === null || isDiskFull ? 'Choose a backup file' : 'Choose another file';
  return (
    <ScrollScreen
      topBar={<TopBar />}
      footer={<Button label={buttonLabel} isLoading={isPending} onPress={run} />}
    >
      {errorMessage === null ? (
        <EmptyState
          icons={[FileTextIcon, ArchiveRestoreIcon, ImageIcon]}
          title="Restore your notes"
          message="Export a backup from Settings on your old device, then choose that file here. You’ll see what’s in it before anything changes."
        />
      ) : (
        <EmptyState
          errorIcon={FileXIcon}
          title={isDiskFull ? 'No room to restore it' : 'Can’t restore that file'}
          message={`${errorMessage} Nothing on this device has changed.`}
        />
      )}
      {isDiskFull && <RestorePointsSection action="delete" />}
    </ScrollScreen>
  );
}
