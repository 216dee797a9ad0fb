import { assets } from '@/database/schema/assets';
import type { Asset } from '@/domain/notes/asset';
import { findAssetWithFile } from '@/use-cases/assets/loadImageSource';

import { useDatabaseQuery } from './useDatabaseQuery';

/** Returns `undefined` while loading, and null if the asset or its file is missing. */
export function useAssetWithFile(assetId: string): Asset | null | undefined {
  return useDatabaseQuery({
    key: ['assetWithFile', assetId],
    tables: [assets],
    read: (context) => findAssetWithFile(context, assetId),
  });
}
