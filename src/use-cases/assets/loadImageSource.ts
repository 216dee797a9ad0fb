import { findAsset } from '@/database/assets';
import { defineQuery } from '@/database/defineQuery';
import { assets } from '@/database/schema/assets';
import type { Asset } from '@/domain/notes/asset';
import { UserFacingError } from '@/domain/UserFacingError';

import type { AppContext } from '../AppContext';

/** The widest note column at twice the point size. */
const DEFAULT_MAX_WIDTH = 1440;

/** Returns null if the row or the file is missing, as after a cloud restore that omitted the file. */
export async function findAssetWithFile(
  { database, services }: AppContext,
  assetId: string,
): Promise<Asset | null> {
  const asset = await findAsset(database, assetId);
  return asset && (await services.fileStorage.getFileSize(asset.path)) !== null ? asset : null;
}

export async function getAssetWithFile(context: AppContext, assetId: string): Promise<Asset> {
  const asset = await findAssetWithFile(context, assetId);
  if (!asset) {
    throw new UserFacingError(`assetId ${assetId} has no file`, {
      userMessage: 'This file isn’t on this device. Restore a backup that has it, or add it again.',
    });
  }
  return asset;
}

/** Returns a `data:` URL at most `maxWidth` pixels wide, or null if the image is missing or damaged. */
export async function loadImageSource(
  context: AppContext,
  assetId: string,
  maxWidth = DEFAULT_MAX_WIDTH,
): Promise<string | null> {
  const asset = await findAssetWithFile(context, assetId);
  if (!asset?.width || !asset.height) return null;
  const maxDimension = Math.round(maxWidth * Math.max(1, asset.height / asset.width));
  try {
    return await context.services.imageProcessor.createDataUrl(asset.path, maxDimension);
  } catch (error) {
    context.services.diagnostics.reportError(error);
    return null;
  }
}

export const assetWithFileQuery = defineQuery([assets], findAssetWithFile);

export const imageUrisQuery = defineQuery(
  [assets],
  async (context: AppContext, assetIds: string[]) => {
    const uris = new Map<string, string>();
    for (const assetId of new Set(assetIds)) {
      const asset = await findAssetWithFile(context, assetId);
      if (asset) uris.set(assetId, context.services.fileStorage.getUri(asset.path));
    }
    return uris;
  },
);
