import { Children, Fragment, isValidElement, type ReactElement, type ReactNode, use } from 'react';
import { View } from 'react-native';

import { SPACING } from '@/theme/layout';

import { Card } from './Card';
import { createThemedStyles } from './createThemedStyles';
import { SurfaceContext } from './SurfaceContext';

export function ListSeparator(): ReactElement {
  return <View style={useStyles().separator} />;
}

/** Rows with separators. They form a card on the background, and fill the width of a card. */
export function ListGroup({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children)
    .filter(isValidElement)
    .map((row, index) => (
      <Fragment key={row.key}>
        {index > 0 && <ListSeparator />}
        {row}
      </Fragment>
    ));

  if (use(SurfaceContext) === 'surface') return <View style={styles.fullWidth}>{rows}</View>;
  return <Card isPadded={false}>{rows}</Card>;
}

const useStyles = createThemedStyles((palette) => ({
  separator: { height: 1, marginHorizontal: SPACING.lg, backgroundColor: palette.border },
  fullWidth: { marginHorizontal: -SPACING.md },
}));
