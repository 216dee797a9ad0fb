import type { PlacedImage } from '@/domain/drawing/drawingElement';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { imageUrisQuery } from '@/use-cases/assets/loadImageSource';

/** Returns the URI of each image whose file exists, by asset id. */
export function useImageUris(images: readonly PlacedImage[]): Map<string, string> | undefined {
  const assetIds = images.map(({ assetId }) => assetId);
  return useDatabaseQuery(imageUrisQuery, assetIds, { shouldKeepPreviousData: true });
}
