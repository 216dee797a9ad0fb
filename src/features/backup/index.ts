import type { RestorePoint } from '@/database/backup/backupState';
import type { FeatureDefinition } from '@/ui/navigation/FeatureDefinition';
import type { CloudRestoreProblem } from '@/use-cases/backup/cloudRestoreProblem';

import { BackupHost } from './BackupHost';
import { BackupScreen } from './BackupScreen';
import { CloudRestoreProblemScreen } from './CloudRestoreProblemScreen';
import { RestoreBackupScreen } from './RestoreBackupScreen';
import { RestorePointScreen } from './RestorePointScreen';

declare module '@/ui/navigation/routes' {
  interface RouteParams {
    Backup: undefined;
    CloudRestoreProblem: { problem: CloudRestoreProblem };
    RestoreBackup: undefined;
    RestorePoint: { restorePoint: RestorePoint };
  }
}

export const backupFeature: FeatureDefinition = {
  browsingScreens: { Backup: BackupScreen },
  // Each of these can replace the data, so no other screen may be usable beside it.
  rootScreens: {
    CloudRestoreProblem: CloudRestoreProblemScreen,
    RestoreBackup: RestoreBackupScreen,
    RestorePoint: RestorePointScreen,
  },
  hosts: [BackupHost],
};
