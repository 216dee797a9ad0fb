import ArchiveRestoreIcon from 'lucide-react-native/icons/archive-restore';
import CloudAlertIcon from 'lucide-react-native/icons/cloud-alert';
import type { ReactElement } from 'react';

import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { useAppNavigation } from '@/ui/navigation/AppNavigation';
import { Section } from '@/ui/Section';
import { cloudRestoreProblemQuery } from '@/use-cases/backup/cloudRestoreProblem';

import { summarizeOmissions } from './backupText';

export function RestoreSection(): ReactElement {
  const { navigateTo } = useAppNavigation();
  const problem = useDatabaseQuery(cloudRestoreProblemQuery);

  return (
    <Section title="Restore">
      <ListGroup>
        <ListRow
          title="Restore from a backup"
          icon={ArchiveRestoreIcon}
          tone="green"
          onPress={() => navigateTo('RestoreBackup')}
        />
        {problem && (
          <ListRow
            title="Your earlier Google backup"
            subtitle={
              problem.kind === 'partial'
                ? `It left out ${summarizeOmissions(problem.omissions)}`
                : 'It couldn’t be read, and is kept here'
            }
            icon={CloudAlertIcon}
            tone="orange"
            onPress={() => navigateTo('CloudRestoreProblem', { problem })}
          />
        )}
      </ListGroup>
    </Section>
  );
}
