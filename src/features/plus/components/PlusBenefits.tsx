import ListTreeIcon from 'lucide-react-native/icons/list-tree';
import PaletteIcon from 'lucide-react-native/icons/palette';
import PenToolIcon from 'lucide-react-native/icons/pen-tool';
import TargetIcon from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/layout';
import { IconTile } from '@/ui/IconTile';
import { Text } from '@/ui/Text';

const BENEFITS = [
  { icon: ListTreeIcon, tone: 'blue', label: 'Break a brief into weekly steps' },
  { icon: TargetIcon, tone: 'green', label: 'See what to revise next, and how' },
  { icon: PenToolIcon, tone: 'orange', label: 'Draw beside notes and on slides' },
  { icon: PaletteIcon, tone: 'purple', label: 'Subject templates, themes and paper' },
] as const;

export function PlusBenefits(): ReactElement {
  return (
    <View style={styles.list}>
      {BENEFITS.map(({ icon, tone, label }) => (
        <View key={label} style={styles.benefit}>
          <IconTile icon={icon} tone={tone} />
          <Text style={styles.label}>{label}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 10 },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  label: { flex: 1 },
});
