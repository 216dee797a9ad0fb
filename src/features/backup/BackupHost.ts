import CloudAlertIcon from 'lucide-react-native/icons/cloud-alert';
import { useEffect } from 'react';

import { useAppContext } from '@/hooks/AppContextProvider';
import { useAction } from '@/hooks/useAction';
import { useAppNavigation } from '@/ui/navigation/AppNavigation';
import { showToast } from '@/ui/showToast';
import { useForegroundEffect } from '@/ui/useForegroundEffect';
import { CloudBackupScheduler } from '@/use-cases/backup/CloudBackupScheduler';
import { getLaunchCloudRestoreProblem } from '@/use-cases/backup/cloudRestoreProblem';
import { cleanUpRestoreFiles } from '@/use-cases/backup/restoreFiles';
import { takeCloudBackupWarning } from '@/use-cases/backup/takeCloudBackupWarning';

import { describeCloudBackupProblem } from './components/backupText';

export function BackupHost(): null {
  const context = useAppContext();
  const { navigateTo } = useAppNavigation();

  useEffect(() => {
    const scheduler = new CloudBackupScheduler(context);
    scheduler.start();
    return () => scheduler.stop();
  }, [context]);

  useForegroundEffect(useAction(cleanUpRestoreFiles).run);

  const { run: checkCloudRestore } = useAction(getLaunchCloudRestoreProblem, {
    onSuccess: (problem) => {
      if (problem) navigateTo('CloudRestoreProblem', { problem });
    },
  });
  useEffect(() => checkCloudRestore(), [checkCloudRestore]);

  const warningCheck = useAction(takeCloudBackupWarning, {
    onSuccess: (status) => {
      if (!status) return;
      showToast({
        message: describeCloudBackupProblem(status).title,
        icon: CloudAlertIcon,
        actions: [{ label: 'Export', onPress: () => navigateTo('Backup') }],
      });
    },
  });
  useForegroundEffect(warningCheck.run);

  return null;
}
