import { Canvas, ClipOp, Group, Path, Skia, type SkPath } from '@shopify/react-native-skia';
import { type ReactElement, type ReactNode, useState } from 'react';
import { PixelRatio, StyleSheet } from 'react-native';
import { type SharedValue, useDerivedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { areRectsOverlapping } from '@/domain/drawing/geometry';
import { getInkBlendMode, getInkPaint, type Ink } from '@/domain/drawing/ink';
import { getTileRangeRect } from '@/domain/drawing/tiles';
import { useActiveAppearance } from '@/hooks/useActiveAppearance';
import { useTheme } from '@/ui/ThemeContext';

import { DragGroup } from './DragGroup';
import { ImageElement } from './ImageElement';
import { InkTiles } from './InkTiles';
import { PatternLayer } from './PatternLayer';
import { SelectedStrokes } from './SelectedStrokes';
import { StrokePainter } from './StrokePainter';
import { useImageUris } from './useImageUris';
import { useInkTiles } from './useInkTiles';
import { useTileRange } from './useTileRange';
import type { Workspace } from '../../hooks/Workspace';

interface PageCanvasProps {
  workspace: Workspace;
  /** The stroke that is being drawn. */
  preview: { ink: Ink; path: SharedValue<SkPath> };
  onTilesRender: () => void;
  /** Skia elements in screen points, drawn above the page. */
  children: ReactNode;
}

/** Skia's elements have their own React root and no app context, so everything reaches them as props. */
export function PageCanvas({
  workspace: { surface, editor, viewport, selection, drag },
  preview,
  onTilesRender,
  children,
}: PageCanvasProps): ReactElement {
  const { palette } = useTheme();
  const { colorScheme, renderBackground } = surface;
  const { backgroundPattern } = useActiveAppearance();
  const range = useTileRange(viewport);
  const [painter] = useState(() => new StrokePainter({ Skia, ClipOp }));
  const highlighterTiles = useInkTiles(painter, editor, 'highlighter', range, colorScheme);
  const penTiles = useInkTiles(painter, editor, 'pen', range, colorScheme);
  const images = useStore(editor.store, (state) => state.images);
  const imageUris = useImageUris(images);
  const visibleImages = images.filter(({ bounds }) =>
    areRectsOverlapping(bounds, getTileRangeRect(range)),
  );

  const { scale, visibleRect } = viewport;
  const pixelRatio = PixelRatio.get();
  const pageTransform = useDerivedValue(() => {
    // A whole-pixel offset keeps the tiles sharp.
    const getTranslation = (offset: number): number =>
      -Math.round(offset * scale.get() * pixelRatio) / pixelRatio;
    const { x, y } = visibleRect.get();
    return [
      { translateX: getTranslation(x) },
      { translateY: getTranslation(y) },
      { scale: scale.get() },
    ];
  });

  return (
    <Canvas style={styles.canvas}>
      <Group transform={pageTransform}>
        {renderBackground?.(range)}
        {!renderBackground && backgroundPattern !== 'plain' && (
          <PatternLayer pattern={backgroundPattern} range={range} palette={palette} />
        )}
        {visibleImages.map((image) => (
          <ImageElement
            key={image.id}
            element={image}
            uri={imageUris?.get(image.assetId)}
            selection={selection}
            drag={drag}
          />
        ))}
        <InkTiles
          tiles={highlighterTiles}
          blendMode={getInkBlendMode('highlighter', colorScheme)}
          onRender={onTilesRender}
        />
        <InkTiles tiles={penTiles} onRender={onTilesRender} />
        {selection && (
          <DragGroup key={selection.id} selectionId={selection.id} drag={drag}>
            <SelectedStrokes
              painter={painter}
              selection={selection}
              images={images}
              colorScheme={colorScheme}
            />
          </DragGroup>
        )}
        <Path
          path={preview.path}
          blendMode={getInkBlendMode(preview.ink.tool, colorScheme)}
          {...getInkPaint(preview.ink, colorScheme)}
        />
        {colorScheme === 'dark' &&
          preview.ink.tool === 'pen' &&
          visibleImages.map(({ id, bounds }) => (
            <Path
              key={id}
              clip={bounds}
              path={preview.path}
              {...getInkPaint(preview.ink, 'light')}
            />
          ))}
      </Group>
      {children}
    </Canvas>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1 },
});
