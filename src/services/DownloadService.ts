export interface DownloadRequest {
  url: string;
  /** Sent as `If-None-Match`. */
  entityTag: string | null;
  /** Applies to the decompressed body. */
  maxByteCount: number;
  /** Once it is aborted, the result is the `timeout` failure. */
  abortSignal: AbortSignal;
}

export interface DownloadResponse {
  status: number;
  /** The `Location` header, which may be relative. */
  location: string | null;
  entityTag: string | null;
  /** Empty unless `status` is 200. On Android a lost connection truncates it without a failure. */
  text: string;
}

export type DownloadFailure = 'unreachable' | 'timeout' | 'tooLarge' | 'truncated';

export type DownloadResult = DownloadResponse | { failure: DownloadFailure };

export interface DownloadService {
  /**
   * Sends one GET request without cookies, and follows no redirect. It never rejects, because a
   * native error can quote `url`.
   */
  downloadText(request: DownloadRequest): Promise<DownloadResult>;
}
