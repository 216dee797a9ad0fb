import type { ReactElement } from 'react';

import { MIN_TOUCH_SIZE, SPACING } from '@/theme/layout';
import { ListRow } from '@/ui/ListRow';

interface OutlineRowProps {
  text: string;
  depth: number;
  onPress: () => void;
}

export function OutlineRow({ text, depth, onPress }: OutlineRowProps): ReactElement {
  return (
    <ListRow
      title={text}
      titleColor={depth > 0 ? 'secondaryText' : 'text'}
      titleLineCount={2}
      hasChevron={false}
      style={{ minHeight: MIN_TOUCH_SIZE, paddingLeft: (depth + 1) * SPACING.lg }}
      onPress={onPress}
    />
  );
}
