import type {
  DownloadFailure,
  DownloadRequest,
  DownloadResponse,
  DownloadResult,
  DownloadService,
} from '@/services/DownloadService';

/** A `stalled` server answers nothing, so the request lasts until its timeout. */
export type FakeResponse = Partial<DownloadResponse> | { failure: DownloadFailure } | 'stalled';

export class FakeDownloadService implements DownloadService {
  /** By URL. Any other URL answers 404. */
  readonly responses = new Map<string, FakeResponse>();
  readonly requests: DownloadRequest[] = [];

  async downloadText(request: DownloadRequest): Promise<DownloadResult> {
    this.requests.push(request);
    const response = this.responses.get(request.url) ?? { status: 404 };
    if (response === 'stalled') {
      await new Promise((resolve) => request.abortSignal.addEventListener('abort', resolve));
      return { failure: 'timeout' };
    }
    if ('failure' in response) return response;

    const { status = 200, location = null, entityTag = null, text = '' } = response;
    if (entityTag !== null && entityTag === request.entityTag)
      return { status: 304, location, entityTag, text: '' };
    if (new TextEncoder().encode(text).length > request.maxByteCount)
      return { failure: 'tooLarge' };
    return { status, location, entityTag, text: status === 200 ? text : '' };
  }
}
