import type { FeatureDefinition } from '@/ui/navigation/FeatureDefinition';

import { BackupHost } from './BackupHost';
import { BackupScreen } from './BackupScreen';
import { RestoreBackupScreen } from './RestoreBackupScreen';

declare module '@/ui/navigation/routes' {
  interface RouteParams {
    Backup: undefined;
    RestoreBackup: undefined;
  }
}

export const backupFeature: FeatureDefinition = {
  rootScreens: { Backup: BackupScreen, RestoreBackup: RestoreBackupScreen },
  Host: BackupHost,
};
