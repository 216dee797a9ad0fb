import { least } from 'd3-array';
import { strFromU8 } from 'fflate';
import { createStore } from 'zustand/vanilla';

import {
  listRequestFiles,
  type ReaderCall,
  readerEventSchema,
  type ReaderMessage,
  type ReaderRequest,
  type ReaderResult,
} from '@/domain/bridge/readerMessages';
import type { ExtractionFailure, ExtractionProgress } from '@/domain/brief-analysis/briefFile';
import type { FileStorage } from '@/services/FileStorage';

/** The longest that the page may be silent during a request. */
const RESPONSE_TIMEOUT_MS = 60_000;
/** An unused page is unmounted after this time, which frees its process. */
const IDLE_TIMEOUT_MS = 120_000;

/** A damaged file can produce an invalid event, such as a page size that is not finite. */
const INVALID_EVENT = { type: 'failed', failure: 'damaged' } as const;

const PRIORITY_RANKS = { high: 0, normal: 1, idle: 2 };

/** The mounted page, as its host provides it. */
export interface ReaderPage {
  postMessage: (message: string) => void;
  /** Returns the archive of pdf.js's resources as base64. */
  readResources: () => Promise<string>;
}

export interface RequestOptions {
  priority?: keyof typeof PRIORITY_RANKS;
  /** Rejects a request that is waiting, or an export that is running. */
  signal?: AbortSignal;
  /** An unused path for the file that the request outputs. */
  outputPath?: string;
  /** Receives the page that `extractBrief` is reading. */
  onProgress?: (progress: ExtractionProgress) => void;
  /** Receives the completed fraction of `writePdf`. */
  onWriteProgress?: (fraction: number) => void;
}

interface Job extends RequestOptions {
  request: ReaderRequest;
  resolve: (result: ReaderResult) => void;
  reject: (error: unknown) => void;
}

type ResultOfType<Type> = Extract<ReaderResult, { type: Type }>;

function isResultOfType<Type>(result: ReaderResult, type: Type): result is ResultOfType<Type> {
  return result.type === type;
}

/** Queues requests for the document reader page, and serves it the files that they name. */
export class DocumentReader {
  /** The host mounts a new page for each `pageKey`, and none while it is null. */
  readonly store = createStore<{ pageKey: number | null }>(() => ({ pageKey: null }));
  private readonly waitingJobs = new Set<Job>();
  private readonly readablePaths = new Set<string>();
  private activeJob: Job | undefined;
  private page: ReaderPage | null = null;
  private mountCount = 0;
  private timeoutId: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly fileStorage: FileStorage,
    private readonly createError: (failure: ExtractionFailure) => Error,
  ) {}

  async runRequest<Type extends ReaderResult['type']>(
    request: ReaderRequest,
    resultType: Type,
    options: RequestOptions = {},
  ): Promise<ResultOfType<Type>> {
    const result = await new Promise<ReaderResult>((resolve, reject) => {
      const job = { ...options, request, resolve, reject };
      this.waitingJobs.add(job);
      options.signal?.addEventListener('abort', () => this.cancelJob(job));
      if (options.signal?.aborted) this.cancelJob(job);
      else if (!this.activeJob) this.startNextJob();
    });
    if (isResultOfType(result, resultType)) return result;
    throw new Error(`result.type must be ${resultType}, received ${result.type}`);
  }

  receiveMessage(message: string, page: ReaderPage): void {
    const event = readerEventSchema.safeParse(JSON.parse(message)).data ?? INVALID_EVENT;
    if (this.activeJob) this.restartTimeout(RESPONSE_TIMEOUT_MS);
    switch (event.type) {
      case 'ready':
        this.page = page;
        if (this.activeJob) this.postMessage(this.activeJob.request);
        return;
      case 'call':
        return void this.answerCall(event.callId, event.call, page);
      case 'progress':
        return this.activeJob?.onProgress?.(event);
      case 'writeProgress':
        return this.activeJob?.onWriteProgress?.(event.fraction);
      case 'failed':
        this.activeJob?.reject(this.createError(event.failure));
        return this.startNextJob();
      default:
        this.activeJob?.resolve(event);
        return this.startNextJob();
    }
  }

  /** Fails the running request. The waiting ones run in a new page. */
  handleProcessTermination(): void {
    this.endPage(this.createError('terminated'));
  }

  /** Rejects every request. Call it when the host unmounts. */
  cancelAllRequests(): void {
    for (const job of [...this.waitingJobs]) this.cancelJob(job);
    this.handleProcessTermination();
  }

  private startNextJob(): void {
    const job = least(this.waitingJobs, ({ priority = 'normal' }) => PRIORITY_RANKS[priority]);
    const isMounted = this.store.getState().pageKey !== null;
    this.activeJob = job;
    if (!job) {
      if (isMounted) this.restartTimeout(IDLE_TIMEOUT_MS);
      return;
    }
    this.waitingJobs.delete(job);
    for (const { path } of listRequestFiles(job.request)) this.readablePaths.add(path);
    this.restartTimeout(RESPONSE_TIMEOUT_MS);
    // A page that is not ready yet gets the request when it announces itself.
    this.postMessage(job.request);
    if (!isMounted) this.store.setState({ pageKey: ++this.mountCount });
  }

  private cancelJob(job: Job): void {
    const error = new Error(`The ${job.request.type} request was cancelled`);
    if (this.waitingJobs.delete(job)) job.reject(error);
    // Any other request ends sooner than a new page would load.
    else if (job === this.activeJob && job.request.type === 'writePdf') this.endPage(error);
  }

  private endPage(error: unknown): void {
    clearTimeout(this.timeoutId);
    this.page = null;
    this.readablePaths.clear();
    this.store.setState({ pageKey: null });
    this.activeJob?.reject(error);
    this.startNextJob();
  }

  private async answerCall(callId: number, call: ReaderCall, page: ReaderPage): Promise<void> {
    const callingPage = this.page;
    try {
      const base64 = await this.runCall(call, page);
      if (this.page === callingPage) this.postMessage({ type: 'reply', callId, base64 });
    } catch (error) {
      if (this.page === callingPage) this.endPage(error);
    }
  }

  private async runCall(call: ReaderCall, page: ReaderPage): Promise<string> {
    switch (call.method) {
      case 'readResources':
        return page.readResources();
      case 'readRanges': {
        if (!this.readablePaths.has(call.path)) throw new Error('No request names call.path');
        const chunks = await Promise.all(
          call.ranges.map((range) => this.fileStorage.readBytes(call.path, range)),
        );
        return btoa(chunks.map((chunk) => strFromU8(chunk, true)).join(''));
      }
      case 'appendOutput':
        if (!this.activeJob?.outputPath) throw new Error('The request has no outputPath');
        await this.fileStorage.appendBase64(this.activeJob.outputPath, call.base64);
        return '';
    }
  }

  private postMessage(message: ReaderMessage): void {
    this.page?.postMessage(JSON.stringify(message));
  }

  private restartTimeout(timeoutMs: number): void {
    clearTimeout(this.timeoutId);
    this.timeoutId = setTimeout(() => this.endPage(this.createError('timedOut')), timeoutMs);
  }
}
