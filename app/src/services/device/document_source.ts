import { getDocumentAsync } from 'expo-document-picker';
import type { LocalFile } from '@/types/local_file';

/** Offers every file: phones disagree on what type a CSV has, and the server goes by content. */
export async function chooseDocument(): Promise<(LocalFile & { bytes: number }) | undefined> {
  const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
  return (
    asset && {
      uri: asset.uri,
      name: asset.name,
      mimeType: asset.mimeType ?? 'application/octet-stream',
      bytes: asset.size ?? 0,
    }
  );
}
