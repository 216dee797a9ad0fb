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

async function fetchText(
  fetch: Fetch,
  { url, entityTag, maxByteCount, abortSignal }: DownloadRequest,
): Promise<DownloadResult> {
  let response: FetchResponse | undefined;
  try {
    response = await fetch(url, {
      credentials: 'omit',
      redirect: 'manual',
      headers: {
        // expo/fetch has no `cache` option, and on iOS it uses the system's HTTP cache.
        'Cache-Control': 'max-age=0',
        ...(entityTag !== null && { 'If-None-Match': entityTag }),
      },
      signal: abortSignal,
    });
    return await readResponse(response, maxByteCount);
  } catch {
    return { failure: response ? 'truncated' : 'unreachable' };
  }
}

function waitForTimeout(abortSignal: AbortSignal): Promise<DownloadResult> {
  return new Promise((resolve) => {
    abortSignal.addEventListener('abort', () => resolve({ failure: 'timeout' }));
  });
}

async function downloadText(fetch: Fetch, request: DownloadRequest): Promise<DownloadResult> {
  if (request.abortSignal.aborted) return { failure: 'timeout' };
  const controller = new AbortController();
  // On iOS, if the connection fails before the first read, that read never settles, even on abort.
  const result = await Promise.race([
    fetchText(fetch, { ...request, abortSignal: controller.signal }),
    waitForTimeout(request.abortSignal),
  ]);
  // Ends the transfer of an unread body. Cancelling its reader does not on iOS.
  controller.abort();
  return result;
}

export function createNativeDownloads(fetch: Fetch): DownloadService {
  return { downloadText: (request) => downloadText(fetch, request) };
}
