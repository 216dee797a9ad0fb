import { base64 } from 'rfc4648';

import { BriefExtractionError } from '@/domain/brief-analysis/briefFile';
import {
  type ExtractorEvent,
  extractorRequestSchema,
} from '@/domain/brief-analysis/extractorMessages';

import { extractBriefText } from './extractBriefText';

declare const ReactNativeWebView: { postMessage(message: string): void };

const chunks: Uint8Array<ArrayBuffer>[] = [];

function postEvent(event: ExtractorEvent): void {
  ReactNativeWebView.postMessage(JSON.stringify(event));
}

async function extractReceivedFile(): Promise<void> {
  try {
    const bytes = new Uint8Array(await new Blob(chunks.splice(0)).arrayBuffer());
    const text = await extractBriefText(bytes, (progress) =>
      postEvent({ type: 'progress', ...progress }),
    );
    postEvent({ type: 'extracted', text });
  } catch (error) {
    const failure = error instanceof BriefExtractionError ? error.failure : 'terminated';
    postEvent({ type: 'failed', failure });
  }
}

window.addEventListener('message', ({ data, source }: MessageEvent<string>) => {
  // mammoth's setImmediate polyfill posts messages to this window.
  if (source === window) return;
  const { base64Chunk, isLastChunk } = extractorRequestSchema.parse(JSON.parse(data));
  chunks.push(new Uint8Array(base64.parse(base64Chunk)));
  if (isLastChunk) void extractReceivedFile();
});

postEvent({ type: 'ready' });
