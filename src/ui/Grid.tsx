import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

interface GridProps {
  columnCount: number;
  gap: number;
  children: ReactElement[];
}

/** Equal-width cells. The cells of a row share its height. */
export function Grid({ columnCount, gap, children }: GridProps): ReactElement {
  // Rounding down keeps a full row from exceeding the container and wrapping.
  const widthPercentage = Math.floor(10_000 / columnCount) / 100;
  return (
    <View style={[styles.grid, { margin: -gap / 2 }]}>
      {children.map((child) => (
        <View key={child.key} style={{ width: `${widthPercentage}%`, padding: gap / 2 }}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
});
