import { sum } from 'd3-array';
import { Deflate, deflateSync, Inflate, inflateSync, strFromU8, strToU8 } from 'fflate';

import type { Computation } from '../computation';

/** The fastest level: compression runs on the JavaScript thread. */
const COMPRESSION_LEVEL = 1;
/** The most that is compressed or decompressed in one step. */
export const MAX_STEP_BYTE_COUNT = 16 * 1024;

/**
 * Returns DEFLATE data. A save must not wait for a timer, which Android suspends in the background,
 * so a long body gets uncompressed blocks here and `recompressVersion` shrinks it later.
 */
export function encodeVersion(bodyJson: string): Uint8Array {
  const bytes = strToU8(bodyJson);
  return deflateSync(bytes, { level: bytes.length > MAX_STEP_BYTE_COUNT ? 0 : COMPRESSION_LEVEL });
}

function concatenateBytes(chunks: readonly Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(sum(chunks, ({ length }) => length));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

export function* recompressVersion(encodedBody: Uint8Array): Computation<Uint8Array> {
  const bytes = inflateSync(encodedBody);
  const chunks: Uint8Array[] = [];
  const stream = new Deflate({ level: COMPRESSION_LEVEL }, (chunk) => chunks.push(chunk));
  for (let offset = 0; offset < bytes.length; offset += MAX_STEP_BYTE_COUNT) {
    stream.push(bytes.subarray(offset, offset + MAX_STEP_BYTE_COUNT));
    // The stream would otherwise buffer its first 96 KB and compress them in one step.
    stream.flush();
    yield;
  }
  stream.push(new Uint8Array(), true);
  return concatenateBytes(chunks);
}

/**
 * Returns the JSON of a version. `readChunk` resolves to `MAX_STEP_BYTE_COUNT` bytes of its DEFLATE
 * data from `offset`, or to fewer at the end.
 */
export async function decodeVersion(
  readChunk: (offset: number) => Promise<Uint8Array>,
): Promise<string> {
  const chunks: Uint8Array[] = [];
  const stream = new Inflate((chunk) => chunks.push(chunk));
  let isFinal = false;
  for (let offset = 0; !isFinal; offset += MAX_STEP_BYTE_COUNT) {
    const encodedChunk = await readChunk(offset);
    isFinal = encodedChunk.length < MAX_STEP_BYTE_COUNT;
    stream.push(encodedChunk, isFinal);
  }
  return strFromU8(concatenateBytes(chunks));
}
