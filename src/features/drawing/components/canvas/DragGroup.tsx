import { Group } from '@shopify/react-native-skia';
import type { ReactElement, ReactNode } from 'react';
import { useDerivedValue } from 'react-native-reanimated';

import { IDENTITY_TRANSFORM } from '@/domain/drawing/transforms';

import { getDragTransform, type SelectionDrag } from '../../hooks/selectionDrag';

interface DragGroupProps {
  drag: SelectionDrag;
  selectionId: number;
  children: ReactNode;
}

/** Follows the selection's drag. Key it by `selectionId`, so that no frame has a stale transform. */
export function DragGroup({ drag, selectionId, children }: DragGroupProps): ReactElement {
  const transform = useDerivedValue(() => {
    const { translateX, translateY, scale } =
      getDragTransform(drag.get(), selectionId) ?? IDENTITY_TRANSFORM;
    return [{ translateX }, { translateY }, { scale }];
  });
  return <Group transform={transform}>{children}</Group>;
}
