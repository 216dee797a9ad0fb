import {
  createPicture,
  Picture as RecordedPicture,
} from '@shopify/react-native-skia';
import { type ReactElement, useMemo } from 'react';

import { isStroke, type PlacedImage } from '@/domain/drawing/drawingElement';
import type { ColorScheme } from '@/theme/colors';
import type { Selection } from '@/use-cases/note-sessions/DrawingEditor';

import type { StrokePainter } from './StrokePainter';

interface SelectedStrokesProps {
  painter: StrokePainter;
  selection: Selection;
  images: PlacedImage[];
  colorScheme: ColorScheme;
}

/** Selected strokes leave the tiles and are drawn as vectors, so that the UI thread can drag them. */
export function SelectedStrokes({
  painter,
  selection,
  images,
  colorScheme,
}: SelectedStrokesProps): ReactElement {
  const recording = useMemo(() => {
    const strokes = selection.elements.filter(isStroke);
    return createPicture(
      (canvas) => painter.drawStrokes(canvas, strokes, images, colorScheme),
      selection.bounds,
    );
  }, [painter, selection, images, colorScheme]);
  return <RecordedPicture picture={recording} />;
}
