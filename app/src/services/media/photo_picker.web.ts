import type { LocalPhoto } from '@/types/local_file';
import { toLocalPhoto, UNTYPED_ENDINGS } from './browser_files';

/** Expo's picker fails a whole selection over one file with no type, as a HEIC often is. */
export async function choosePhotos(source: 'camera' | 'library', limit: number): Promise<LocalPhoto[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: source === 'camera' ? 'image/*' : ['image/*', ...UNTYPED_ENDINGS].join(),
    multiple: limit > 1,
    hidden: true,
  });
  if (source === 'camera') input.setAttribute('capture', 'environment');
  document.body.append(input);
  await new Promise((resolve) => {
    input.onchange = input.oncancel = resolve;
    input.click();
  });
  input.remove();
  return Promise.all(Array.from(input.files ?? [], toLocalPhoto));
}
