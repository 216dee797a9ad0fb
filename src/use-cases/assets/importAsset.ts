import { strFromU8 } from 'fflate';

import { insertAsset } from '@/database/assets';
import { isDiskFullError } from '@/domain/isDiskFullError';
import type { Asset } from '@/domain/notes/asset';
import { UserFacingError } from '@/domain/UserFacingError';
import type { PickedFile } from '@/services/FilePicker';

import type { AppContext } from '../AppContext';

const MAX_ASSET_BYTE_COUNT = 50 * 1024 * 1024;

/** PDF readers accept the signature anywhere in the first kilobyte. */
const PDF_HEADER_BYTE_COUNT = 1024;
const PDF_SIGNATURE = '%PDF-';

type SourceFile = Pick<PickedFile, 'path' | 'fileName' | 'byteCount'>;

export function assertAssetSize({ fileName, byteCount }: Omit<SourceFile, 'path'>): void {
  if (byteCount <= MAX_ASSET_BYTE_COUNT) return;
  throw new UserFacingError(
    `byteCount must be at most ${MAX_ASSET_BYTE_COUNT}, received ${byteCount}`,
    {
      userMessage: `“${fileName}” is over 50 MB, so it wasn’t added. Try a smaller copy.`,
    },
  );
}

/** Moves the file at `source.path` into the asset directory, then inserts its row. */
async function storeAsset(
  { database, services }: AppContext,
  source: Omit<Asset, 'id' | 'createdAt'>,
  extension: string,
): Promise<Asset> {
  const id = services.idGenerator.createId();
  const asset = {
    ...source,
    id,
    path: `assets/${id}.${extension}`,
    createdAt: services.clock.getCurrentTime(),
  };
  await services.fileStorage.moveFile(source.path, asset.path);
  try {
    await insertAsset(database, asset);
  } catch (error) {
    await services.fileStorage.deleteFile(asset.path);
    throw error;
  }
  return asset;
}

/** Stores a reduced copy of the image, without its location metadata. */
export async function importImage(context: AppContext, file: SourceFile): Promise<Asset> {
  assertAssetSize(file);
  const { fileName } = file;
  const { extension, ...image } = await context.services.imageProcessor
    .normalizeImage(file.path)
    .catch((error: unknown) => {
      // A shared image is discarded when it is undecodable, and retried after any other error.
      if (isDiskFullError(error)) throw error;
      throw new UserFacingError('file could not be decoded as an image', {
        userMessage: `“${fileName}” couldn’t be read as a picture, so it wasn’t added.`,
        cause: error,
      });
    });
  return storeAsset(context, { ...image, kind: 'image', fileName }, extension);
}

/** Moves the temporary file at `file.path` into storage. */
export async function importPdf(context: AppContext, file: SourceFile): Promise<Asset> {
  assertAssetSize(file);
  const { path, fileName, byteCount } = file;
  const header = await context.services.fileStorage.readBytes(path, {
    offset: 0,
    byteCount: Math.min(byteCount, PDF_HEADER_BYTE_COUNT),
  });
  if (!strFromU8(header, true).includes(PDF_SIGNATURE)) {
    throw new UserFacingError(`file has no ${PDF_SIGNATURE} signature`, {
      userMessage: `“${fileName}” isn’t a PDF, so it wasn’t added.`,
    });
  }
  return storeAsset(
    context,
    { kind: 'pdf', path, fileName, byteCount, width: null, height: null },
    'pdf',
  );
}
