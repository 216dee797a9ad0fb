import type { fetch as expoFetch } from 'expo/fetch';

import type { DownloadRequest, DownloadResult, DownloadService } from '@/services/DownloadService';

type Fetch = typeof expoFetch;
type FetchResponse = Awaited<ReturnType<Fetch>>;

/** Counts the bytes as they arrive, because Android drops `Content-Length` when it decompresses. */
async function readResponse(
  response: FetchResponse,
  maxByteCount: number,
): Promise<DownloadResult> {
  const { status, headers } = response;
  const metadata = { status, location: headers.get('location'), entityTag: headers.get('etag') };
  if (status !== 200 || !response.body) return { ...metadata, text: '' };

  const reader = response.body.getReader();
  const decoder = new TextDecoder();
  let byteCount = 0;
  let text = '';
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    byteCount += chunk.value.byteLength;
    if (byteCount > maxByteCount) return { failure: 'tooLarge' };
    text += decoder.decode(chunk.value, { stream: true });
  }
  return { ...metadata, text: text + decoder.decode() };
}

async function downloadText(
  fetch: Fetch,
  { url, entityTag, maxByteCount, abortSignal }: DownloadRequest,
): Promise<DownloadResult> {
  if (abortSignal.aborted) return { failure: 'timeout' };
  const controller = new AbortController();
  abortSignal.addEventListener('abort', () => controller.abort());
  let response: FetchResponse | undefined;
  try {
    response = await fetch(url, {
      credentials: 'omit',
      redirect: 'manual',
      headers: entityTag === null ? {} : { 'If-None-Match': entityTag },
      signal: controller.signal,
    });
    return await readResponse(response, maxByteCount);
  } catch {
    if (controller.signal.aborted) return { failure: 'timeout' };
    return { failure: response ? 'truncated' : 'unreachable' };
  } finally {
    // Ends the transfer of an unread body. Cancelling its reader does not on iOS.
    controller.abort();
  }
}

export function createNativeDownloads(fetch: Fetch): DownloadService {
  return { downloadText: (request) => downloadText(fetch, request) };
}
