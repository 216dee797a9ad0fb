import BookOpenIcon from 'lucide-react-native/icons/book-open';
import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import FileTextIcon from 'lucide-react-native/icons/file-text';
import GraduationCapIcon from 'lucide-react-native/icons/graduation-cap';
import ImageIcon from 'lucide-react-native/icons/image';
import ListChecksIcon from 'lucide-react-native/icons/list-checks';
import PaperclipIcon from 'lucide-react-native/icons/paperclip';
import PenToolIcon from 'lucide-react-native/icons/pen-tool';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { BackupContents } from '@/domain/backup/backupFormat';
import { formatCount } from '@/domain/text/formatText';
import { SPACING } from '@/theme/layout';
import { Grid } from '@/ui/Grid';
import { IconTile } from '@/ui/IconTile';
import { Text } from '@/ui/Text';
import { useWindowLayout } from '@/ui/useWindowLayout';

const ITEMS = [
  { key: 'noteCount', noun: 'note', icon: FileTextIcon, tone: 'blue' },
  { key: 'moduleCount', noun: 'module', icon: BookOpenIcon, tone: 'orange' },
  { key: 'drawingCount', noun: 'drawing', icon: PenToolIcon, tone: 'pink' },
  { key: 'imageCount', noun: 'picture', icon: ImageIcon, tone: 'teal' },
  { key: 'pdfCount', noun: 'PDF', icon: PaperclipIcon, tone: 'slate' },
  { key: 'todoCount', noun: 'to-do', icon: CircleCheckIcon, tone: 'green' },
  { key: 'examCount', noun: 'exam', icon: GraduationCapIcon, tone: 'purple' },
  { key: 'planCount', noun: 'plan', icon: ListChecksIcon, tone: 'accent' },
] as const;

export function ContentsGrid({ contents }: { contents: Partial<BackupContents> }): ReactElement {
  const { isLargeText } = useWindowLayout();
  const items = ITEMS.flatMap((item) => {
    const count = contents[item.key];
    const isShown = count !== undefined && (count > 0 || item.key === 'noteCount');
    return isShown ? { ...item, count } : [];
  });
  return (
    <Grid columnCount={isLargeText ? 1 : 2} gap={SPACING.md}>
      {items.map(({ key, count, noun, icon, tone }) => (
        <View key={key} style={styles.item}>
          <IconTile icon={icon} tone={tone} size={32} />
          <Text variant="section" weight={500} style={styles.label}>
            {formatCount(count, noun)}
          </Text>
        </View>
      ))}
    </Grid>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { flex: 1 },
});
