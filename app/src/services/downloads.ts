import { File, Paths } from 'expo-file-system';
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
