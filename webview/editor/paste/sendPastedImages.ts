import { UserFacingError } from '@/domain/UserFacingError';

import type { AppChannel } from '../bridge/AppChannel';

const MAX_IMAGE_BYTE_COUNT = 50 * 1024 * 1024;

function readBase64(file: File): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).split(',')[1] ?? '');
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(file);
  });
}

export async function sendPastedImages(channel: AppChannel, files: File[]): Promise<void> {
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
