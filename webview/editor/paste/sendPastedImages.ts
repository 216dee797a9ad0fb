import { UserFacingError } from '@/domain/UserFacingError';

import type { PastedImage } from './normalizeImages';
import type { AppChannel } from '../bridge/AppChannel';

const MAX_IMAGE_BYTE_COUNT = 50 * 1024 * 1024;
const MAX_EMBEDDED_IMAGE_COUNT = 30;
/** "data:image/png;base64,…", or the "blob:…" that iOS gives each image of a paste. */
const READABLE_SOURCE_PATTERN = /^(?:data:image\/(?!svg)|blob:)/i;

function readBase64(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).split(',')[1] ?? '');
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

export async function sendImageFiles(channel: AppChannel, files: File[]): Promise<void> {
  if (files.some(({ size }) => size > MAX_IMAGE_BYTE_COUNT)) {
    throw new UserFacingError(`file size exceeds ${MAX_IMAGE_BYTE_COUNT} bytes`, {
      userMessage: 'That picture is over 50 MB, so nothing was added.',
    });
  }
  const { editorInstanceId } = channel;
  for (const file of files) {
    const base64 = await readBase64(file);
    // Another note can open while the file is read.
    if (channel.editorInstanceId !== editorInstanceId) return;
    channel.send({ type: 'imagePasted', mimeType: file.type, base64 });
  }
}

/** Returns null if `source` is damaged, too large, or a file that only the source app can read. */
async function readImage(source: string): Promise<{ mimeType: string; base64: string } | null> {
  if (!READABLE_SOURCE_PATTERN.test(source)) return null;
  const blob = await fetch(source).then(
    (response) => response.blob(),
    () => null,
  );
  if (!blob || blob.size > MAX_IMAGE_BYTE_COUNT) return null;
  return { mimeType: blob.type, base64: await readBase64(blob) };
}

/** Sends every image that can be read, then rejects if any remains as its placeholder. */
export async function sendEmbeddedImages(
  channel: AppChannel,
  images: PastedImage[],
): Promise<void> {
  const { editorInstanceId } = channel;
  let sentCount = 0;
  for (const { source, placeholder } of images.slice(0, MAX_EMBEDDED_IMAGE_COUNT)) {
    const image = await readImage(source);
    if (channel.editorInstanceId !== editorInstanceId) return;
    if (!image) continue;
    channel.send({ type: 'imagePasted', ...image, placeholder });
    sentCount += 1;
  }
  if (sentCount === images.length) return;

  const reason =
    images.length > MAX_EMBEDDED_IMAGE_COUNT
      ? `One paste adds up to ${MAX_EMBEDDED_IMAGE_COUNT} pictures.`
      : 'Not every picture could be pasted.';
  throw new UserFacingError(`sentCount is ${sentCount} of ${images.length} pasted images`, {
    userMessage: `${reason} Copy each missing one on its own.`,
  });
}
