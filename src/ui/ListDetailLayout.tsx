import { createContext, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from './createThemedStyles';
import { useDetailPaneToasts } from './ToastClearance';

const MAX_LIST_WIDTH = 396;

/** True in a screen whose list is visible beside it, and which therefore needs no back button. */
export const IsBesideListContext = createContext(false);

interface ListDetailLayoutProps {
  visiblePane: 'list' | 'detail' | 'both';
  list: ReactNode;
  detail: ReactNode;
}

/** A hidden pane stays mounted, so it keeps its state. */
export function ListDetailLayout({
  visiblePane,
  list,
  detail,
}: ListDetailLayoutProps): ReactElement {
  const styles = useStyles();
  const handleDetailLayout = useDetailPaneToasts(visiblePane === 'both');
  const listStyle = { list: styles.fill, detail: styles.hidden, both: styles.column }[visiblePane];
  return (
    <View style={styles.container}>
      <View collapsable={false} style={listStyle}>
        {list}
      </View>
      <View
        collapsable={false}
        style={visiblePane === 'list' ? styles.hidden : styles.fill}
        onLayout={handleDetailLayout}
      >
        <IsBesideListContext value={visiblePane === 'both'}>{detail}</IsBesideListContext>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  container: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  column: {
    width: '48%',
    maxWidth: MAX_LIST_WIDTH,
    borderRightWidth: 1,
    borderColor: palette.border,
  },
  hidden: { display: 'none' },
}));
