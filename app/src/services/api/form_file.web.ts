import type { LocalFile } from '@/types/local_file';

export async function fileForm({ uri, name }: LocalFile): Promise<FormData> {
  const form = new FormData();
  form.append('file', await (await fetch(uri)).blob(), name);
  return form;
}
