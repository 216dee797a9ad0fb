import { bisectRight, cumsum } from 'd3-array';
import { strFromU8, strToU8, unzipSync } from 'fflate';

import type { ReaderCall, ReaderEvent, ReaderFile } from '@/domain/bridge/readerMessages';

declare const ReactNativeWebView: { postMessage(message: string): void };

/** A file in the app, or a `Uint8Array`. */
export interface ByteSource {
  length: number;
  slice(start: number, end: number): Uint8Array<ArrayBuffer> | Promise<Uint8Array<ArrayBuffer>>;
}

/** Receives the number of bytes that have just been processed. */
export type ByteCountListener = (byteCount: number) => void;

interface ChunkRead {
  offset: number;
  /** Receives the bytes. Its length is at most `MAX_CHUNK_BYTE_COUNT`. */
  target: Uint8Array;
  resolve: () => void;
}

/** Bounds the size of a message, and the time that the app takes to encode one. */
const MAX_CHUNK_BYTE_COUNT = 512 * 1024;

const replyListeners = new Map<number, (base64: string) => void>();
let callCount = 0;
let resourceArchive: Promise<Uint8Array> | undefined;

export function postEvent(event: ReaderEvent): void {
  ReactNativeWebView.postMessage(JSON.stringify(event));
}

export function receiveReply(callId: number, base64: string): void {
  replyListeners.get(callId)?.(base64);
  replyListeners.delete(callId);
}

/** Never rejects: if the call fails, the app ends this page. */
async function callApp(call: ReaderCall): Promise<Uint8Array> {
  const callId = callCount++;
  const reply = new Promise<string>((resolve) => replyListeners.set(callId, resolve));
  postEvent({ type: 'call', callId, call });
  return strToU8(atob(await reply), true);
}

/** Reads that arrive during a call share the next one, because opening a PDF makes one for each page. */
function createChunkReader(path: string): (offset: number, target: Uint8Array) => Promise<void> {
  const queue: ChunkRead[] = [];

  async function sendQueuedReads(): Promise<void> {
    while (queue.length > 0) {
      const endOffsets = cumsum(queue, ({ target }) => target.length);
      const reads = queue.slice(0, bisectRight(endOffsets, MAX_CHUNK_BYTE_COUNT));
      const ranges = reads.map(({ offset, target }) => ({ offset, byteCount: target.length }));
      let bytes = await callApp({ method: 'readRanges', path, ranges });
      for (const { target, resolve } of queue.splice(0, reads.length)) {
        target.set(bytes.subarray(0, target.length));
        bytes = bytes.subarray(target.length);
        resolve();
      }
    }
  }

  return (offset, target) =>
    new Promise((resolve) => {
      queue.push({ offset, target, resolve });
      if (queue.length === 1) void sendQueuedReads();
    });
}

export function openFile(
  { path, byteCount: length }: ReaderFile,
  onChunk?: ByteCountListener,
): ByteSource {
  const readChunk = createChunkReader(path);
  return {
    length,
    async slice(start, end) {
      const bytes = new Uint8Array(Math.min(end, length) - start);
      for (let index = 0; index < bytes.length; index += MAX_CHUNK_BYTE_COUNT) {
        const chunk = bytes.subarray(index, index + MAX_CHUNK_BYTE_COUNT);
        await readChunk(start + index, chunk);
        onChunk?.(chunk.length);
      }
      return bytes;
    },
  };
}

export async function writeOutput(bytes: Uint8Array, onChunk: ByteCountListener): Promise<void> {
  for (let offset = 0; offset < bytes.length; offset += MAX_CHUNK_BYTE_COUNT) {
    const chunk = bytes.subarray(offset, offset + MAX_CHUNK_BYTE_COUNT);
    await callApp({ method: 'appendOutput', base64: btoa(strFromU8(chunk, true)) });
    onChunk(chunk.length);
  }
}

export async function writeDataUrlOutput(dataUrl: string): Promise<void> {
  await callApp({ method: 'appendOutput', base64: dataUrl.slice(dataUrl.indexOf(',') + 1) });
}

/** Returns a CMap, font or image decoder of pdf.js. Few PDFs need one. */
export async function loadResource(fileName: string): Promise<Uint8Array> {
  resourceArchive ??= callApp({ method: 'readResources' });
  const files = unzipSync(await resourceArchive, { filter: ({ name }) => name === fileName });
  const bytes = files[fileName];
  if (!bytes) throw new Error(`The resource archive has no fileName ${fileName}`);
  return bytes;
}
