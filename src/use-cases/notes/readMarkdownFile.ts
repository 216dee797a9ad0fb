import { isDocumentEmpty } from '@/domain/document/documentContent';
import { MAX_TEXT_BYTE_COUNT } from '@/domain/document/inputLimits';
import { parseMarkdown } from '@/domain/document/markdown/parseMarkdown';
import type { DocumentNode } from '@/domain/document/noteDocument';
import { UserFacingError } from '@/domain/UserFacingError';
import type { PickedFile } from '@/services/FilePicker';

import type { AppContext } from '../AppContext';

/** What binary data, UTF-16 or Windows-1252 contains after it is decoded as UTF-8. */
const UNDECODABLE_CHARACTERS = ['\0', '\uFFFD'];

/** Returns the blocks of a Markdown or plain text file. */
export async function readMarkdownFile(
  { services }: AppContext,
  { path, fileName, byteCount }: Omit<PickedFile, 'mimeType'>,
): Promise<DocumentNode[]> {
  if (byteCount > MAX_TEXT_BYTE_COUNT) {
    throw new UserFacingError(
      `byteCount must be at most ${MAX_TEXT_BYTE_COUNT}, received ${byteCount}`,
      {
        userMessage: `“${fileName}” is over 500 KB, so it wasn’t added. Add it in smaller parts.`,
      },
    );
  }
  const text = await services.fileStorage.readText(path);
  if (UNDECODABLE_CHARACTERS.some((character) => text.includes(character))) {
    throw new UserFacingError('file is not UTF-8 text', {
      userMessage: `“${fileName}” isn’t UTF-8 text, so it wasn’t added. Save it as UTF-8 and try again.`,
    });
  }
  const body = parseMarkdown(text);
  if (isDocumentEmpty(body)) {
    throw new UserFacingError('file has no content', { userMessage: `“${fileName}” is empty.` });
  }
  return body.content;
}
