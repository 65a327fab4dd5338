import { File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { unreachable } from '@/utils/request_error';
import { absoluteUrl, authHeaders } from './http';

/** Streams a file from the server to the cache, and offers it in the share sheet, which can save it. */
export async function saveDownload(path: string, name: string, mimeType: string): Promise<void> {
  const file = await File.downloadFileAsync(absoluteUrl(path), new File(Paths.cache, name), {
    headers: authHeaders(),
    idempotent: true,
  }).catch(() => Promise.reject(unreachable()));
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}

export async function printPage(html: string): Promise<void> {
  await printAsync({ html: html.replace('<head>', `<head><base href="${absoluteUrl('/')}">`) }).catch(
    (error: { code?: string }) => {
      // iOS rejects when the person closes the dialog.
      if (!/incomplete|cancel/i.test(error.code ?? '')) throw error;
    },
  );
}
