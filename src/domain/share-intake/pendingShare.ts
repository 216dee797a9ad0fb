import * as z from 'zod/mini';

import { collapseWhitespace } from '../text/normalizeText';

const sharedItemSchema = z.union([
  z.object({ kind: z.enum(['text', 'url']), text: z.string() }),
  z.object({
    kind: z.enum(['image', 'pdf', 'markdown']),
    path: z.string(),
    fileName: z.string(),
    byteCount: z.number(),
  }),
]);

export const pendingShareSchema = z.object({
  id: z.string(),
  /** Epoch milliseconds. It decides the module and the week. */
  receivedAt: z.number(),
  items: z.array(sharedItemSchema),
});

export type SharedItem = z.infer<typeof sharedItemSchema>;
/** A share from another app that is not in a note yet. */
export type PendingShare = z.infer<typeof pendingShareSchema>;

const FILE_KINDS = [
  {
    kind: 'image',
    mimePrefixes: ['image/'],
    extensions: ['jpg', 'jpeg', 'png', 'heic', 'heif', 'gif', 'webp'],
  },
  { kind: 'pdf', mimePrefixes: ['application/pdf'], extensions: ['pdf'] },
  {
    kind: 'markdown',
    mimePrefixes: ['text/markdown', 'text/x-markdown', 'text/plain'],
    extensions: ['md', 'markdown', 'txt'],
  },
] as const;

type SharedFileKind = (typeof FILE_KINDS)[number]['kind'];

/** Returns `undefined` for an unsupported file. Apps often omit the extension or the MIME type. */
export function getSharedFileKind(
  fileName: string,
  mimeType: string | null,
): SharedFileKind | undefined {
  const lowerCaseName = fileName.toLowerCase();
  const match =
    FILE_KINDS.find(({ extensions }) =>
      extensions.some((extension) => lowerCaseName.endsWith(`.${extension}`)),
    ) ??
    FILE_KINDS.find(({ mimePrefixes }) =>
      mimePrefixes.some((prefix) => mimeType?.startsWith(prefix)),
    );
  return match?.kind;
}

const MAX_PREVIEW_LENGTH = 200;

export function formatSharePreview({ items }: PendingShare): string {
  return items
    .map((item) =>
      'text' in item ? collapseWhitespace(item.text.slice(0, MAX_PREVIEW_LENGTH)) : item.fileName,
    )
    .join(', ');
}
