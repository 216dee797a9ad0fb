import { Image, type ImageProps } from '@shopify/react-native-skia';
import { type ReactNode, useEffect } from 'react';

import type { Tile } from './TileCache';

interface InkTilesProps extends Pick<ImageProps, 'blendMode'> {
  tiles: Tile[];
  onRender: () => void;
}

export function InkTiles({ tiles, blendMode, onRender }: InkTilesProps): ReactNode {
  useEffect(onRender, [onRender, tiles]);
  // Antialiased edges would leave a seam between tiles.
  return tiles.map(
    ({ key, image, rect }) =>
      image && (
        <Image
          key={key}
          image={image}
          rect={rect}
          fit="fill"
          antiAlias={false}
          blendMode={blendMode}
        />
      ),
  );
}
