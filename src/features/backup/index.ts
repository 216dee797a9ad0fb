import type { FeatureDefinition } from '@/ui/navigation/FeatureDefinition';
import type { CloudRestoreProblem } from '@/use-cases/backup/cloudRestoreProblem';

import { BackupHost } from './BackupHost';
import { BackupScreen } from './BackupScreen';
import { CloudRestoreProblemScreen } from './CloudRestoreProblemScreen';
import { RestoreBackupScreen } from './RestoreBackupScreen';

declare module '@/ui/navigation/routes' {
  interface RouteParams {
    Backup: undefined;
    CloudRestoreProblem: { problem: CloudRestoreProblem };
    RestoreBackup: undefined;
  }
}

export const backupFeature: FeatureDefinition = {
  rootScreens: {
    Backup: BackupScreen,
    CloudRestoreProblem: CloudRestoreProblemScreen,
    RestoreBackup: RestoreBackupScreen,
  },
  hosts: [BackupHost],
};
