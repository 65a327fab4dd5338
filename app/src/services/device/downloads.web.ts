import { ErrorBody } from '@vitrine/domain/core/common';
import { RequestError, unreachable } from '@/utils/request_error';
import { absoluteUrl, authHeaders } from '@/services/api/http';

const KEEP_MS = 60_000;

const asUnreachable = (): Promise<never> => Promise.reject(unreachable());

/** A plain link would carry no session. Browsers keep a large blob on disk. */
export async function saveDownload(path: string, name: string, _mimeType: string): Promise<void> {
  const response = await fetch(absoluteUrl(path), { headers: authHeaders() }).catch(asUnreachable);
  if (!response.ok)
    throw new RequestError(response.status, await response.json().then(ErrorBody.parse).catch(asUnreachable));
  const href = URL.createObjectURL(await response.blob().catch(asUnreachable));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), KEEP_MS);
}
