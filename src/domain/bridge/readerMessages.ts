// The document reader page runs one request at a time, and ends it with a result or `failed`.
import * as z from 'zod/mini';

import { EXTRACTION_FAILURES } from '../brief-analysis/briefFile';
import type { Stroke } from '../drawing/drawingElement';
import type { PageImageSpec } from '../pdf/pageImages';
import type { PageLayout } from '../pdf/pdfLayout';
import type { TextRange } from '../search/searchText';

/** A file in `FileStorage`, which the page reads by byte ranges. */
export interface ReaderFile {
  path: string;
  byteCount: number;
}

export interface PdfPart {
  file: ReaderFile;
  /** A JSON array of the strokes to draw on `file`. */
  inkFile?: ReaderFile;
}

export type ReaderRequest =
  | { type: 'extractBrief'; file: ReaderFile }
  | { type: 'measurePages'; file: ReaderFile }
  | { type: 'readPageTexts'; file: ReaderFile; startIndex: number; endIndex: number }
  | { type: 'locateText'; file: ReaderFile; page: PageLayout; ranges: TextRange[] }
  /** Outputs a JPEG, with `strokes` drawn over the page. */
  | { type: 'renderPage'; file: ReaderFile; spec: PageImageSpec; strokes?: Stroke[] }
  /** Outputs one PDF: `file` with its ink, then the pages of each appended part. */
  | ({ type: 'writePdf'; appendedParts: PdfPart[] } & PdfPart);

/** From the app to the page. */
export type ReaderMessage = ReaderRequest | { type: 'reply'; callId: number; base64: string };

const readerCallSchema = z.discriminatedUnion('method', [
  z.object({
    method: z.literal('readRanges'),
    path: z.string(),
    /** The reply holds their bytes, concatenated. */
    ranges: z.array(z.object({ offset: z.number(), byteCount: z.number() })),
  }),
  z.object({ method: z.literal('readResources') }),
  z.object({ method: z.literal('appendOutput'), base64: z.string() }),
]);
/** What the page asks of the app during a request. */
export type ReaderCall = z.infer<typeof readerCallSchema>;

const sizeSchema = z.object({ width: z.number(), height: z.number() });
const rectSchema = z.extend(sizeSchema, { x: z.number(), y: z.number() });

export const readerEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('call'), callId: z.number(), call: readerCallSchema }),
  z.object({ type: z.literal('progress'), pageNumber: z.number(), pageCount: z.number() }),
  z.object({ type: z.literal('writeProgress'), fraction: z.number() }),
  z.object({ type: z.literal('failed'), failure: z.enum(EXTRACTION_FAILURES) }),
  z.object({ type: z.literal('extracted'), text: z.string() }),
  z.object({ type: z.literal('measured'), pageSizes: z.array(sizeSchema) }),
  z.object({ type: z.literal('pageTexts'), texts: z.array(z.string()) }),
  z.object({ type: z.literal('located'), rectsByRange: z.array(z.array(rectSchema)) }),
  z.object({ type: z.literal('written') }),
]);
/** From the page to the app. */
export type ReaderEvent = z.infer<typeof readerEventSchema>;
export type ReaderResult = Exclude<
  ReaderEvent,
  { type: 'ready' | 'call' | 'progress' | 'writeProgress' | 'failed' }
>;

export function listRequestFiles(request: ReaderRequest): ReaderFile[] {
  if (request.type !== 'writePdf') return [request.file];
  return [request, ...request.appendedParts].flatMap(({ file, inkFile }) =>
    inkFile ? [file, inkFile] : [file],
  );
}
