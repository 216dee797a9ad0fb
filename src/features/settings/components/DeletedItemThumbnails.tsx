import type { ReactElement } from 'react';
import { Path, Svg } from 'react-native-svg';

import { Thumbnail } from '@/components/images/Thumbnail';
import { deletedSelectionQuery } from '@/database/deletedSelections';
import { getCombinedBounds, isStroke, sortByPaintOrder } from '@/domain/drawing/drawingElement';
import { getInkPaint } from '@/domain/drawing/ink';
import { getStrokePathData } from '@/domain/drawing/strokeOutline';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useTheme } from '@/ui/ThemeContext';
import { assetWithFileQuery } from '@/use-cases/assets/loadImageSource';

const THUMBNAIL_WIDTH = 56;
const THUMBNAIL_HEIGHT = 42;
/** Each stroke is a native view, and more are not legible at this size. */
const MAX_STROKE_COUNT = 100;

export function ImageThumbnail({ assetId }: { assetId: string }): ReactElement | null {
  const asset = useDatabaseQuery(assetWithFileQuery, assetId);
  return asset ? <Thumbnail path={asset.path} width={THUMBNAIL_WIDTH} /> : null;
}

/** Shows the selection's first image, or its strokes if it has no image. */
export function SelectionThumbnail({ deletionId }: { deletionId: string }): ReactElement | null {
  const { colorScheme } = useTheme();
  const selection = useDatabaseQuery(deletedSelectionQuery, deletionId);
  if (!selection) return null;
  const [assetId] = selection.assetIds;
  if (assetId) return <ImageThumbnail assetId={assetId} />;

  const strokes = sortByPaintOrder(selection.elements.filter(isStroke).slice(0, MAX_STROKE_COUNT));
  const { x, y, width, height } = getCombinedBounds(strokes);
  return (
    <Svg width={THUMBNAIL_WIDTH} height={THUMBNAIL_HEIGHT} viewBox={`${x} ${y} ${width} ${height}`}>
      {strokes.map((stroke) => {
        const { color, opacity } = getInkPaint(stroke.ink, colorScheme);
        return (
          <Path key={stroke.id} d={getStrokePathData(stroke)} fill={color} fillOpacity={opacity} />
        );
      })}
    </Svg>
  );
}
