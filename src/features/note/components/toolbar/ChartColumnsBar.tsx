import RotateCcwIcon from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { ChartType } from '@/domain/chart/chartType';
import { type ColumnRole, listColumnRoles } from '@/domain/chart/columnRole';
import { SPACING } from '@/theme/layout';
import { Button } from '@/ui/Button';
import { IconButton } from '@/ui/IconButton';
import { screenStyles } from '@/ui/Screen';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { SwitchRow } from '@/ui/SwitchRow';
import { Text } from '@/ui/Text';
import { useWindowLayout } from '@/ui/useWindowLayout';

import { usePane, usePaneState } from '../../hooks/PaneContext';

/** Part of a fifth row is in view, which shows that the list scrolls. */
const MAX_LIST_HEIGHT = 236;

const ROLE_LABELS: Record<ColumnRole, string> = {
  label: 'Label',
  value: 'Value',
  group: 'Group',
  ignored: 'Off',
};

const ROLE_LABELS_BY_TYPE: Partial<Record<ChartType, Record<ColumnRole, string>>> = {
  scatter: { ...ROLE_LABELS, label: 'X axis', value: 'Y axis' },
  histogram: { ...ROLE_LABELS, label: 'Range' },
};

export function ChartColumnsBar(): ReactElement | null {
  const { store, sendCommand } = usePane();
  const { isNarrow, isLargeText } = useWindowLayout();
  const isStacked = isNarrow || isLargeText;
  const table = usePaneState(({ selection }) => selection.table);
  if (!table?.chartType || !table.columnState) return null;

  const { columns, hasChosenRoles, totalNames, includesTotals } = table.columnState;
  const labels = ROLE_LABELS_BY_TYPE[table.chartType] ?? ROLE_LABELS;
  const options = listColumnRoles(table.chartType).map((value) => ({
    value,
    label: labels[value],
  }));

  return (
    <View style={[screenStyles.column, styles.bar]}>
      <View style={styles.header}>
        <Text role="heading" variant="section" style={styles.title}>
          Columns
        </Text>
        {hasChosenRoles && (
          <IconButton
            variant="plain"
            icon={RotateCcwIcon}
            accessibilityLabel="Reset columns"
            onPress={() => sendCommand({ type: 'resetColumnRoles' })}
          />
        )}
        <Button variant="plain" label="Done" onPress={() => store.setState({ mode: 'edit' })} />
      </View>
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.list}
        contentContainerStyle={styles.listContent}
      >
        {totalNames.length > 0 && (
          <View style={styles.totalsRow}>
            <SwitchRow
              title={`Include “${[...new Set(totalNames)].join('”, “')}”`}
              isOn={includesTotals}
              onChange={(isOn) => sendCommand({ type: 'setTotalsIncluded', includesTotals: isOn })}
            />
          </View>
        )}
        {columns.map(({ heading, role }, columnIndex) => (
          <View key={columnIndex} style={isStacked ? styles.stackedRow : styles.row}>
            <Text variant="detail" weight={500} style={!isStacked && styles.title}>
              {heading}
            </Text>
            <SegmentedControl
              isCompact={!isStacked}
              accessibilityLabel={heading}
              options={options}
              selectedValue={role}
              onSelect={(selectedRole) =>
                sendCommand({ type: 'setColumnRole', columnIndex, role: selectedRole })
              }
            />
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexShrink: 1 },
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  list: { flexGrow: 0, maxHeight: MAX_LIST_HEIGHT },
  listContent: { gap: SPACING.sm, paddingBottom: SPACING.sm },
  totalsRow: { marginHorizontal: -SPACING.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  stackedRow: { gap: SPACING.xs },
});
