import CloudIcon from 'lucide-react-native/icons/cloud';
import CloudAlertIcon from 'lucide-react-native/icons/cloud-alert';
import type { ReactElement } from 'react';

import { CLOUD_BACKUP_STATUS } from '@/database/backup/backupState';
import { useDeviceState } from '@/hooks/useDeviceState';
import { useServices } from '@/services/ServicesContext';
import { Banner } from '@/ui/Banner';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { Section } from '@/ui/Section';
import { useDateFormatter } from '@/ui/TimeProvider';

import { describeCloudBackupProblem } from './backupText';

const PLATFORM_ROWS = {
  ios: {
    title: 'iCloud Backup',
    subtitle: 'Includes everything here, if it’s switched on for this device.',
  },
  android: {
    title: 'Google backup',
    subtitle: 'Includes everything except note history, if it’s switched on for this device.',
  },
};

export function CloudBackupSection({ onExport }: { onExport: () => void }): ReactElement {
  const { platform } = useServices().configuration;
  const { formatDateTime } = useDateFormatter();
  const status = useDeviceState(CLOUD_BACKUP_STATUS);
  const detail =
    status && 'updatedAtMs' in status ? formatDateTime(new Date(status.updatedAtMs)) : undefined;

  return (
    <Section title="Automatic backup" detail={detail}>
      {status?.state === 'partial' || status?.state === 'failed' ? (
        <Banner
          icon={CloudAlertIcon}
          tone="orange"
          action={{ label: 'Export everything', onPress: onExport }}
          {...describeCloudBackupProblem(status)}
        />
      ) : (
        <ListGroup>
          <ListRow icon={CloudIcon} tone="blue" {...PLATFORM_ROWS[platform]} />
        </ListGroup>
      )}
    </Section>
  );
}
