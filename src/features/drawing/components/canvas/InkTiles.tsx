import { Image } from '@shopify/react-native-skia';
import { type ReactNode, useEffect } from 'react';

import type { Tile } from './TileCache';

export function InkTiles({ tiles, onRender }: { tiles: Tile[]; onRender: () => void }): ReactNode {
  useEffect(onRender, [onRender, tiles]);
  // Antialiased edges would leave a seam between tiles.
  return tiles.map(
    ({ key, image, rect }) =>
      image && <Image key={key} image={image} rect={rect} fit="fill" antiAlias={false} />,
  );
}
