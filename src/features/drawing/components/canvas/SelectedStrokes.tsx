import { createPicture, Picture as RecordedPicture } from '@shopify/react-native-skia';
import { type ReactElement, useEffect, useMemo, useState } from 'react';

import { isStroke, type PlacedImage } from '@/domain/drawing/drawingElement';
import type { ColorScheme } from '@/theme/colors';
import type { Selection } from '@/use-cases/note-sessions/DrawingEditor';
import { runInTimeSlices } from '@/use-cases/runInTimeSlices';

import type { StrokePainter } from './StrokePainter';

interface SelectedStrokesProps {
  painter: StrokePainter;
  selection: Selection;
  images: PlacedImage[];
  colorScheme: ColorScheme;
}

/**
 * Selected strokes leave the tiles and are drawn as vectors, so that the UI thread can drag them.
 * Mount it again for each selection.
 */
export function SelectedStrokes({
  painter,
  selection,
  images,
  colorScheme,
}: SelectedStrokesProps): ReactElement {
  const strokes = useMemo(() => selection.elements.filter(isStroke), [selection]);
  // Duplicated strokes have no cached paths yet.
  const [hasPaths, setHasPaths] = useState(() => painter.hasPaths(strokes));
  useEffect(() => {
    void runInTimeSlices(painter.computePaths(strokes)).then(() => setHasPaths(true));
  }, [painter, strokes]);

  const recording = useMemo(
    () =>
      createPicture(
        (canvas) => painter.drawStrokes(canvas, hasPaths ? strokes : [], images, colorScheme),
        selection.bounds,
      ),
    [painter, hasPaths, strokes, images, colorScheme, selection],
  );
  return <RecordedPicture picture={recording} />;
}
