import type { ReactElement } from 'react';

import { RADIUS } from '@/theme/layout';

import { createThemedStyles } from './createThemedStyles';
import { Touchable, type TouchableProps } from './Touchable';

/** One choice of a radio group. The selected tile has an accent border and fill. */
export function RadioTile({
  isSelected,
  style,
  ...touchableProps
}: TouchableProps & { isSelected: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      style={[styles.tile, style, isSelected && styles.selected]}
      {...touchableProps}
    />
  );
}

const useStyles = createThemedStyles((palette) => ({
  tile: { borderWidth: 2, borderColor: 'transparent', borderRadius: RADIUS.button },
  selected: {
    borderWidth: 2,
    borderStyle: 'solid',
    borderColor: palette.tones.accent.color,
    backgroundColor: palette.tones.accent.tint,
  },
}));
