import { ErrorBody } from '@vitrine/domain/common';
import { RequestError, unreachable } from '@/utils/request_error';
import { absoluteUrl, authHeaders } from './http';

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

/** Prints from a hidden frame, once its pictures have loaded. */
export async function printPage(html: string): Promise<void> {
  const frame = document.createElement('iframe');
  frame.setAttribute('sandbox', 'allow-same-origin allow-modals');
  frame.style.cssText = 'position:fixed;width:0;height:0;border:0;visibility:hidden';
  frame.srcdoc = html;
  await new Promise((onload) => document.body.append(Object.assign(frame, { onload })));
  frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
  frame.contentWindow?.print();
}
