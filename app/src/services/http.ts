import { ErrorBody } from '@vitrine/domain/common';
import { fillPath, type Route, type RouteInput, type RouteOutput } from '@vitrine/domain/route';
import axios, { isAxiosError, isCancel } from 'axios';
import type { LocalFile } from '@/types/local_file';
import { RequestError, unreachable } from '@/utils/request_error';
import { fileForm } from './form_file';
import { serverAddress } from './server_address';

const TIMEOUT_MS = 30_000;
const UPLOAD_TIMEOUT_MS = 10 * 60_000;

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
  if (!isAxiosError(error) || isCancel(error)) return error;
  const body = ErrorBody.safeParse(error.response?.data);
  return error.response && body.success ? new RequestError(error.response.status, body.data) : unreachable();
}

/** Calls a route of `@vitrine/domain`. Rejects with a `RequestError`. */
export async function call<R extends Route>(
  route: R,
  input: RouteInput<R>,
  options: CallOptions = {},
): Promise<RouteOutput<R>> {
  const { params, query, body } = input as {
    params?: Record<string, unknown>;
    query?: object;
    body?: unknown;
  };
  const { signal, idempotencyKey, file, onProgress } = options;
  const caller = session;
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
      timeout: file || route.lengthy ? UPLOAD_TIMEOUT_MS : TIMEOUT_MS,
      signal,
      onUploadProgress: onProgress && (({ progress }) => onProgress(progress ?? 0)),
    });
    return response.data;
  } catch (caught) {
    const error = toRequestError(caught);
    if (error instanceof RequestError && error.body.code === 'unauthenticated' && caller === session)
      caller?.onEnded();
    throw error;
  }
}
