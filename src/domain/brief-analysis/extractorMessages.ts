import * as z from 'zod/mini';

import { EXTRACTION_FAILURES } from './briefFile';

/** From the app to the extractor page. A file is sent in chunks to bound the size of a message. */
export const extractorRequestSchema = z.object({
  base64Chunk: z.string(),
  isLastChunk: z.boolean(),
});
export type ExtractorRequest = z.infer<typeof extractorRequestSchema>;

/** From the extractor page to the app. */
export const extractorEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('progress'), pageNumber: z.number(), pageCount: z.number() }),
  z.object({ type: z.literal('extracted'), text: z.string() }),
  z.object({ type: z.literal('failed'), failure: z.enum(EXTRACTION_FAILURES) }),
]);
export type ExtractorEvent = z.infer<typeof extractorEventSchema>;

/** A multiple of 4, so that each chunk decodes alone. */
const CHUNK_LENGTH = 1024 * 1024;

export function createExtractorRequests(base64: string): ExtractorRequest[] {
  const chunkCount = Math.max(1, Math.ceil(base64.length / CHUNK_LENGTH));
  return Array.from({ length: chunkCount }, (_, index) => ({
    base64Chunk: base64.slice(index * CHUNK_LENGTH, (index + 1) * CHUNK_LENGTH),
    isLastChunk: index === chunkCount - 1,
  }));
}
