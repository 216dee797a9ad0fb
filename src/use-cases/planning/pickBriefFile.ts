import type { ReaderFile } from '@/domain/bridge/readerMessages';
import { BriefExtractionError, MAX_BRIEF_FILE_BYTES } from '@/domain/brief-analysis/briefFile';

import type { AppContext } from '../AppContext';

/** A temporary copy of the picked file. */
export interface BriefFile extends ReaderFile {
  fileName: string;
}

/** Resolves to null if the student cancels. */
export async function pickBriefFile({ services }: AppContext): Promise<BriefFile | null> {
  const file = await services.filePicker.pickDocument(['pdf', 'word']);
  if (!file || file.byteCount <= MAX_BRIEF_FILE_BYTES) return file;
  await services.fileStorage.deleteFile(file.path);
  throw new BriefExtractionError('fileTooLarge');
}
