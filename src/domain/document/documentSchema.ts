import * as z from 'zod/mini';

import { type DocumentNode, MARK_TYPES, NODE_TYPES, type NoteDocument } from './noteDocument';

const attributesSchema = z.optional(
  z.record(z.string(), z.union([z.string(), z.number(), z.boolean(), z.null()])),
);

const documentNodeSchema: z.ZodMiniType<DocumentNode> = z.object({
  type: z.enum(NODE_TYPES),
  attrs: attributesSchema,
  content: z.optional(z.array(z.lazy(() => documentNodeSchema))),
  marks: z.optional(z.array(z.object({ type: z.enum(MARK_TYPES), attrs: attributesSchema }))),
  text: z.optional(z.string()),
});

export const noteDocumentSchema: z.ZodMiniType<NoteDocument> = z.object({
  type: z.literal('doc'),
  content: z.array(documentNodeSchema),
});
