import { str as computeCrc32 } from 'crc-32';
import { deflateSync, inflateSync, strFromU8, strToU8 } from 'fflate';
import { base64url } from 'rfc4648';

import { createLinkError } from './linkErrors';

const MAX_FRAGMENT_LENGTH = 8 * 1024;
const MAX_INFLATED_BYTE_COUNT = 256 * 1024;

const FORMAT_VERSION = 1;
const CHECKSUM_LENGTH = 8;

/** "1.q1bKzU8p.0a1b2c3d", or its start. Punctuation that a message adds after it is ignored. */
const FRAGMENT_PATTERN = /^([1-9]\d*)\.([\w-]*)(?:$|\.([\da-f]{0,8}))/;
/** A space or line break from a mail app that wrapped the link: "\n" or "%20". */
const WHITESPACE_PATTERN = /\s|%(?:20|0A|0D)/gi;

function computeChecksum(data: string): string {
  // crc-32 returns a signed integer.
  return (computeCrc32(data) >>> 0).toString(16).padStart(CHECKSUM_LENGTH, '0');
}

/**
 * Returns null if `text` exceeds either limit. The checksum is last because messaging apps omit a
 * trailing "-" or "_" from the links that they detect.
 */
export function encodeFragment(text: string): string | null {
  const bytes = strToU8(text);
  if (bytes.length > MAX_INFLATED_BYTE_COUNT) return null;
  const deflatedBytes = deflateSync(bytes, { level: 9 });
  const data = base64url.stringify(deflatedBytes, { pad: false });
  const fragment = `${FORMAT_VERSION}.${data}.${computeChecksum(data)}`;
  return fragment.length <= MAX_FRAGMENT_LENGTH ? fragment : null;
}

function inflateData(data: string): Uint8Array {
  try {
    // fflate discards the output that does not fit in `out`, which bounds the memory used.
    const out = new Uint8Array(MAX_INFLATED_BYTE_COUNT + 1);
    return inflateSync(base64url.parse(data, { loose: true }), { out });
  } catch (error) {
    throw createLinkError('damaged', error);
  }
}

/** Returns the text given to `encodeFragment`, or throws a `UserFacingError` that names the fault. */
export function decodeFragment(fragment: string): string {
  if (!fragment) throw createLinkError('empty');
  const [match, version, data = '', checksum = ''] =
    FRAGMENT_PATTERN.exec(fragment.replace(WHITESPACE_PATTERN, '')) ?? [];
  if (!match) throw createLinkError('damaged');
  if (Number(version) > FORMAT_VERSION) throw createLinkError('newerVersion');
  if (match.length > MAX_FRAGMENT_LENGTH) throw createLinkError('oversized');
  if (checksum.length < CHECKSUM_LENGTH) throw createLinkError('truncated');
  if (checksum !== computeChecksum(data)) throw createLinkError('damaged');

  const bytes = inflateData(data);
  if (bytes.length > MAX_INFLATED_BYTE_COUNT) throw createLinkError('oversized');
  return strFromU8(bytes);
}
