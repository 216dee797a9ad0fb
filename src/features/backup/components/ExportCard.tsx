import ShareIcon from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { SPACING } from '@/theme/layout';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { ProgressBar } from '@/ui/ProgressBar';
import { Text } from '@/ui/Text';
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
          <Text variant="section">Making your backup…</Text>
          <ProgressBar accessibilityLabel="Backup progress" fraction={action.fraction} />
        </View>
      ) : (
        <Button label="Export backup" icon={ShareIcon} onPress={action.run} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
  progress: { minHeight: 52, justifyContent: 'center', gap: SPACING.sm },
});
