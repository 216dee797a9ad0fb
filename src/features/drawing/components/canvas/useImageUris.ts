import { assets } from '@/database/schema/assets';
import type { PlacedImage } from '@/domain/drawing/drawingElement';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { findAssetWithFile } from '@/use-cases/assets/loadImageSource';

/** Returns the URI of each image whose file exists, by asset id. */
export function useImageUris(images: readonly PlacedImage[]): Map<string, string> | undefined {
  const assetIds = images.map(({ assetId }) => assetId);
  return useDatabaseQuery({
    key: ['drawingImageUris', assetIds],
    tables: [assets],
    shouldKeepPreviousData: true,
    read: async (context) => {
      const uris = new Map<string, string>();
      for (const assetId of new Set(assetIds)) {
        const asset = await findAssetWithFile(context, assetId);
        if (asset) uris.set(assetId, context.services.fileStorage.getUri(asset.path));
      }
      return uris;
    },
  });
}
