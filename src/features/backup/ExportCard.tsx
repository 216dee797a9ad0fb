import ShareIcon from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/theme/layout';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { ProgressBar } from '@/ui/ProgressBar';

import { ContentsGrid } from './ContentsGrid';
import { useCurrentContents } from './useCurrentContents';
import type { ProgressAction } from './useProgressAction';

export function ExportCard({ action }: { action: ProgressAction }): ReactElement {
  const contents = useCurrentContents();
  return (
    <Card style={styles.card}>
      {contents && <ContentsGrid contents={contents} />}
      {action.isPending && (
        <ProgressBar accessibilityLabel="Backup progress" fraction={action.fraction} />
      )}
      <Button
        label={action.isPending ? 'Making your backup…' : 'Export backup'}
        icon={ShareIcon}
        isLoading={action.isPending}
        onPress={action.run}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
});
