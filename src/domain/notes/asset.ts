import type { DocumentNode } from '../document/noteDocument';

export interface Asset {
  id: string;
  kind: 'image' | 'pdf';
  /** Relative to the document directory. */
  path: string;
  fileName: string;
  byteCount: number;
  /** In pixels. Null for a PDF. */
  width: number | null;
  height: number | null;
  createdAt: Date;
}

export function getAspectRatio({ width, height }: Asset): number {
  return width && height ? width / height : 1;
}

/** Returns the block that shows `asset` in a note. */
export function createAssetNode(asset: Asset): DocumentNode {
  const { id: assetId, width, height, fileName, byteCount } = asset;
  return asset.kind === 'image'
    ? { type: 'image', attrs: { assetId, width, height } }
    : { type: 'attachment', attrs: { assetId, fileName, byteCount } };
}
