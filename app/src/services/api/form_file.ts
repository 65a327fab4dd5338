import type { LocalFile } from '@/types/local_file';

/** React Native streams a form's file from its URI. */
export async function fileForm({ uri, name, mimeType }: LocalFile): Promise<FormData> {
  const form = new FormData();
  form.append('file', { uri, name, type: mimeType } as unknown as Blob);
  return form;
}
