import ShareIcon from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { SPACING } from '@/theme/layout';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { TaskProgress } from '@/ui/TaskProgress';
import { currentContentsQuery } from '@/use-cases/backup/assetFiles';

import { ContentsGrid } from './ContentsGrid';
import type { ProgressAction } from '../hooks/useProgressAction';

export function ExportCard({ action }: { action: ProgressAction }): ReactElement {
  const contents = useDatabaseQuery(currentContentsQuery);
  return (
    <Card style={styles.card}>
      {contents && <ContentsGrid contents={contents} />}
      {action.isPending ? (
        <View style={styles.progress}>
          <TaskProgress
            label={action.isCancelling ? 'Cancelling…' : 'Making your backup…'}
            fraction={action.fraction}
            onCancel={action.cancel}
          />
        </View>
      ) : (
        <Button label="Export backup" icon={ShareIcon} onPress={action.run} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
  // The row has its own padding, and takes the height of the button that it replaces.
  progress: { minHeight: 52 + 2 * SPACING.lg, margin: -SPACING.lg, justifyContent: 'center' },
});
