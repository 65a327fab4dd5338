import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { unreachable } from '@/utils/request_error';
import { absoluteUrl, authHeaders } from '@/services/api/http';

/** The native side tells of a refusal only in its message. */
function explain(error: Error): never {
  throw /HTTP \d{3}/.test(error.message)
    ? new Error('That file could not be made. Try again.')
    : unreachable();
}

/** Streams a file from the server to the cache, and offers it in the share sheet, which can save it. */
export async function saveDownload(path: string, name: string, mimeType: string): Promise<void> {
  const file = new File(Paths.cache, name);
  // A task waits a minute on a silent server. On Android, `downloadFileAsync` waits ten seconds.
  await File.createDownloadTask(absoluteUrl(path), file, {
    headers: authHeaders(),
    sessionType: 'foreground',
  })
    .downloadAsync()
    .catch(explain);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}
