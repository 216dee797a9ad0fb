import { sum } from 'd3-array';
import { Deflate, deflateSync, inflateSync, strToU8 } from 'fflate';

import type { Computation } from '../computation';

/** The fastest level: compression runs on the JavaScript thread. */
const COMPRESSION_LEVEL = 1;
/** The most that is compressed without a yield. */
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
    const endOffset = offset + MAX_STEP_BYTE_COUNT;
    stream.push(bytes.subarray(offset, endOffset), endOffset >= bytes.length);
    yield;
  }
  return concatenateBytes(chunks);
}
