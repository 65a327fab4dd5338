import { ErrorBody } from '@vitrine/domain/core/common';
import { fillPath, type Route, type RouteInput, type RouteOutput } from '@vitrine/domain/core/route';
import axios, { isAxiosError, isCancel, type AxiosProgressEvent } from 'axios';
import type { LocalFile } from '@/types/local_file';
import { movingDeadline } from '@/utils/moving_deadline';
import { RequestError, unreachable } from '@/utils/request_error';
import { takeEarlyReply } from './early_replies';
import { fileForm } from './form_file';
import { serverAddress } from './server_address';

const MINUTE = 60_000;
const LONG_WAIT_MS = 15 * MINUTE;
/** Their slow routes work through files. Other slow routes wait on a mail server or the card processor. */
const FILE_AREAS: Route['area'][] = ['media', 'imports', 'scans'];
/** For an upload that has stopped moving. One that moves may take any time. */
const STALL_MS = 2 * MINUTE;
/** Without a limit of ours, iOS gives up on a silent server after one minute. */
const NO_LIMIT_MS = 24 * 60 * MINUTE;

/** How long the server may take to answer, once it has the whole request. */
function patienceFor(route: Route): number {
  if (route.lengthy) return LONG_WAIT_MS;
  if (!route.slow && !route.produces) return MINUTE / 2;
  return FILE_AREAS.includes(route.area) ? LONG_WAIT_MS : 2 * MINUTE;
}

let session: { token: string; onEnded(): void } | null = null;

export function setHttpSession(next: typeof session): void {
  session = next;
}

export function authHeaders(): Record<string, string> {
  return session ? { Authorization: `Bearer ${session.token}` } : {};
}

export function absoluteUrl(url: string): string {
  return url.startsWith('/') ? serverAddress + url : url;
}

export interface CallOptions {
  signal?: AbortSignal;
  /** Send the same key with a retry, and the write happens once. */
  idempotencyKey?: string;
  file?: LocalFile;
  /** From 0 to 1. */
  onProgress?(sent: number): void;
}

function toRequestError(error: unknown): unknown {
  if (!isAxiosError(error)) return error;
  const body = ErrorBody.safeParse(error.response?.data);
  return error.response && body.success ? new RequestError(error.response.status, body.data) : unreachable();
}

/** Calls a route of `@vitrine/domain`. Rejects with a `RequestError`. */
export async function call<R extends Route>(
  route: R,
  input: RouteInput<R>,
  options: CallOptions = {},
): Promise<RouteOutput<R>> {
  const early = takeEarlyReply(route, input);
  if (early) return early;
  const { params, query, body } = input as {
    params?: Record<string, unknown>;
    query?: object;
    body?: unknown;
  };
  const { signal, idempotencyKey, file, onProgress } = options;
  const caller = session;
  const deadline = movingDeadline(file ? STALL_MS : patienceFor(route), signal);
  const onUploadProgress = ({ progress = 0 }: AxiosProgressEvent): void => {
    deadline.moveTo(progress < 1 ? STALL_MS : patienceFor(route));
    onProgress?.(progress);
  };
  try {
    const response = await axios.request<RouteOutput<R>>({
      baseURL: serverAddress,
      url: fillPath(route.path, params),
      method: route.method,
      params: query,
      paramsSerializer: { indexes: null },
      data: file ? await fileForm(file) : body,
      headers: {
        ...authHeaders(),
        // Left alone, axios calls a native form, and an empty body, URL-encoded.
        'Content-Type': file ? 'multipart/form-data' : 'application/json',
        ...(idempotencyKey && { 'Idempotency-Key': idempotencyKey }),
      },
      timeout: NO_LIMIT_MS,
      signal: deadline.signal,
      onUploadProgress: file && onUploadProgress,
    });
    return response.data;
  } catch (caught) {
    const error = isCancel(caught) && signal?.aborted ? caught : toRequestError(caught);
    if (error instanceof RequestError && error.body.code === 'unauthenticated' && caller === session)
      caller?.onEnded();
    throw error;
  } finally {
    deadline.end();
  }
}
