import { BriefExtractionError, MAX_BRIEF_FILE_BYTES } from '@/domain/brief-analysis/briefFile';

import type { AppContext } from '../AppContext';

export interface BriefFile {
  fileName: string;
  base64: string;
}

/** Resolves to null if the student cancels. The temporary copy is not kept. */
export async function pickBriefFile({ services }: AppContext): Promise<BriefFile | null> {
  const { filePicker, fileStorage } = services;
  const file = await filePicker.pickDocument(['pdf', 'word']);
  if (!file) return null;
  try {
    if (file.byteCount > MAX_BRIEF_FILE_BYTES) throw new BriefExtractionError('fileTooLarge');
    return { fileName: file.fileName, base64: await fileStorage.readBase64(file.path) };
  } finally {
    await fileStorage.deleteFile(file.path);
  }
}
