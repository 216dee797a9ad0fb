import { UserFacingError } from '@/domain/UserFacingError';

import type { AppContext } from '../AppContext';
import { loadImageSource } from '../assets/loadImageSource';
import { forEachAsSubtask, type TaskOptions } from '../runInTimeSlices';

/** Android's printer drops a data URL above about 20 MB, and Base64 adds a third to the HTML. */
export const MAX_HTML_BYTE_COUNT = 14_000_000;

const MAX_IMAGE_WIDTH = 1400;
/** Below this width, the writing on an image of a slide is not legible. */
const MIN_IMAGE_WIDTH = 400;
/** An image's size is only roughly proportional to its area, so each retry aims lower. */
const SCALE_MARGIN = 0.9;

function assertHtmlSize(byteCount: number): void {
  if (byteCount < MAX_HTML_BYTE_COUNT) return;
  throw new UserFacingError(
    `byteCount must be below ${MAX_HTML_BYTE_COUNT}, received ${byteCount}`,
    {
      userMessage:
        'A note with this many pictures is too large for one PDF. Send it as Markdown, which keeps every picture.',
    },
  );
}

/** Scales the image down until its data URL fits `maxByteCount` or it reaches `MIN_IMAGE_WIDTH`. */
async function loadScaledSource(
  context: AppContext,
  assetId: string,
  maxByteCount: number,
  width = MAX_IMAGE_WIDTH,
): Promise<string | null> {
  const source = await loadImageSource(context, assetId, width);
  if (!source || source.length <= maxByteCount || width === MIN_IMAGE_WIDTH) return source;
  const scale = SCALE_MARGIN * Math.sqrt(maxByteCount / source.length);
  return loadScaledSource(context, assetId, maxByteCount, Math.max(MIN_IMAGE_WIDTH, width * scale));
}

/**
 * Returns data URLs that fit in the printer's limit beside `markupByteCount` bytes of other HTML.
 * `assetIds` has one item for each occurrence of an image. Throws if they cannot fit.
 */
export async function loadPdfImages(
  context: AppContext,
  assetIds: readonly string[],
  markupByteCount: number,
  task: TaskOptions,
): Promise<Map<string, string | null>> {
  const sources = new Map<string, string | null>();
  let remainingCount = assetIds.length;
  let byteCount = markupByteCount;
  assertHtmlSize(byteCount);
  // One at a time, because each decoded image needs about 20 MB.
  await forEachAsSubtask([...new Set(assetIds)], task, async (assetId) => {
    const maxByteCount = (MAX_HTML_BYTE_COUNT - 1 - byteCount) / remainingCount;
    const source = await loadScaledSource(context, assetId, maxByteCount);
    const occurrenceCount = assetIds.filter((id) => id === assetId).length;
    sources.set(assetId, source);
    remainingCount -= occurrenceCount;
    byteCount += occurrenceCount * (source?.length ?? 0);
    assertHtmlSize(byteCount);
  });
  return sources;
}
