import { MINUTE_MS } from '@dastak/domain/durations';
import { DomainError, type ErrorCode, type ErrorDetails } from '@dastak/domain/errors';

/** Counts from the last progress event, since 10 MB on a slow link takes longer than any total. */
const IDLE_TIMEOUT_MS = MINUTE_MS;
const MAX_REFUSAL_BYTE_COUNT = 1024;

export interface TransferOptions {
  /** Receives the transferred fraction of the request's body, or else of the response's. */
  onProgress: (fraction: number) => void;
  signal: AbortSignal;
}

interface TransferRequest extends TransferOptions {
  url: string;
  headers: Record<string, string>;
  /** With a body the request is a POST, otherwise a GET. */
  body?: Uint8Array<ArrayBuffer>;
}

/** A function's refusal is short ASCII JSON. Any other body comes from a crash or a proxy. */
function parseRefusal(body: Uint8Array): DomainError {
  try {
    const text = String.fromCharCode(...body.subarray(0, MAX_REFUSAL_BYTE_COUNT));
    const { code, details } = JSON.parse(text) as { code?: ErrorCode; details?: ErrorDetails };
    return new DomainError(code ?? 'unknown', details);
  } catch {
    return new DomainError('unknown');
  }
}

/**
 * Resolves with the response's bytes. Rejects with the server's `DomainError`, or with `timeout`
 * when the connection fails, stalls or is aborted. Uses XMLHttpRequest because React Native's
 * `fetch` reports no progress and implements `cache: 'no-store'` only as a query parameter.
 */
export function sendTransferRequest({
  url,
  headers,
  body,
  onProgress,
  signal,
}: TransferRequest): Promise<Uint8Array<ArrayBuffer>> {
  if (signal.aborted) return Promise.reject(new DomainError('timeout'));
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    const abortRequest = (): void => request.abort();
    let idleTimer = setTimeout(abortRequest, IDLE_TIMEOUT_MS);

    (body ? request.upload : request).onprogress = ({ loaded, total }) => {
      clearTimeout(idleTimer);
      idleTimer = setTimeout(abortRequest, IDLE_TIMEOUT_MS);
      if (total > 0) onProgress(loaded / total);
    };
    request.onload = () => {
      const bytes = new Uint8Array(request.response as ArrayBuffer);
      if (request.status === 200) resolve(bytes);
      else reject(parseRefusal(bytes));
    };
    request.onerror =
      request.onabort =
      request.ontimeout =
        () => reject(new DomainError('timeout'));
    request.onloadend = () => {
      clearTimeout(idleTimer);
      signal.removeEventListener('abort', abortRequest);
    };
    signal.addEventListener('abort', abortRequest);

    request.open(body ? 'POST' : 'GET', url);
    request.responseType = 'arraybuffer';
    // React Native's HTTP clients have a disk cache on both platforms.
    for (const [name, value] of Object.entries({ ...headers, 'cache-control': 'no-store' }))
      request.setRequestHeader(name, value);
    request.send(body);
  });
}
