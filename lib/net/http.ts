import { stopAll, type Clock, type Stop } from '@/lib/time/clock';

export type Fetch = (
  url: string,
  init: RequestInit,
) => Promise<Pick<Response, 'status' | 'headers' | 'body'>>;

export type HttpFailure = 'unreachable' | 'timeout' | 'cut-short' | 'too-large' | 'cancelled';

export class HttpError extends Error {
  constructor(
    readonly failure: HttpFailure,
    cause?: unknown,
  ) {
    super(`The request failed: ${failure}`, { cause });
  }
}

export interface HttpRequest {
  headers?: Record<string, string>;
  /** The limit on the whole exchange. */
  totalMs: number;
  /** The longest wait for the answer to start, or for more of it. */
  idleMs?: number;
  maxBytes: number;
  redirect?: 'follow' | 'error';
  signal?: AbortSignal;
  onProgress?(receivedBytes: number): void;
}

export interface HttpReply {
  status: number;
  headers: Pick<Headers, 'get'>;
  /** Empty unless the status is 200. */
  bytes: Uint8Array;
}

/** A GET that resolves with any status and rejects only with `HttpError`. */
export type HttpGet = (url: string, request: HttpRequest) => Promise<HttpReply>;

function join(chunks: readonly Uint8Array[], length: number): Uint8Array {
  const bytes = new Uint8Array(length);
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** The phone's fetch has no timeouts and can ignore an abort, so each deadline rejects here without waiting for it. */
export function createHttpGet(fetch: Fetch, clock: Clock): HttpGet {
  return (url, request) =>
    new Promise<HttpReply>((resolve, reject) => {
      const { totalMs, idleMs = totalMs, maxBytes, signal } = request;
      const connection = new AbortController();
      let answered = false;

      function fail(failure: HttpFailure, cause?: unknown): void {
        release();
        connection.abort();
        reject(new HttpError(failure, cause));
      }
      const timeOut = (): void => fail('timeout');
      const cancel = (): void => fail('cancelled');

      let stopIdleTimer: Stop = clock.after(idleMs, timeOut);
      const release = stopAll([
        () => stopIdleTimer(),
        clock.after(totalMs, timeOut),
        () => signal?.removeEventListener('abort', cancel),
      ]);

      async function exchange(): Promise<void> {
        const { status, headers, body } = await fetch(url, {
          headers: request.headers,
          redirect: request.redirect ?? 'follow',
          credentials: 'omit',
          signal: connection.signal,
        });
        answered = true;
        const reader = status === 200 ? body?.getReader() : undefined;
        if (reader && Number(headers.get('content-length')) > maxBytes) return fail('too-large');

        const chunks: Uint8Array[] = [];
        let length = 0;
        while (reader && !connection.signal.aborted) {
          stopIdleTimer();
          stopIdleTimer = clock.after(idleMs, timeOut);
          const { done, value } = await reader.read();
          if (done || connection.signal.aborted) break;
          length += value.length;
          if (length > maxBytes) return fail('too-large');
          chunks.push(value);
          request.onProgress?.(length);
        }
        release();
        resolve({ status, headers, bytes: join(chunks, length) });
        // An error page is never read, so it must not go on downloading.
        if (status >= 400) connection.abort();
      }

      if (signal?.aborted) return cancel();
      signal?.addEventListener('abort', cancel);
      exchange().catch((error: unknown) => fail(answered ? 'cut-short' : 'unreachable', error));
    });
}

/** Fetches a small JSON document. Any status but 200 is a failure. */
export async function getJson(
  get: HttpGet,
  url: string,
  request: Omit<HttpRequest, 'maxBytes'>,
): Promise<unknown> {
  const { status, bytes } = await get(url, { ...request, maxBytes: 1024 * 1024 });
  if (status !== 200) throw new Error(`The server answered ${status}.`);
  return JSON.parse(new TextDecoder().decode(bytes));
}
