import type { LocalPhoto } from '@/types/local_file';

/** Some systems give these no type. */
export const UNTYPED_ENDINGS = ['.heic', '.heif', '.avif'];

export function isPicture({ type, name }: File): boolean {
  return type.startsWith('image/') || UNTYPED_ENDINGS.some((ending) => name.toLowerCase().endsWith(ending));
}

/** A picture that the browser cannot read measures 0, and is left for the server to read or refuse. */
export function toLocalPhoto(file: File): Promise<LocalPhoto> {
  const uri = URL.createObjectURL(file);
  return new Promise((resolve) => {
    const image = new Image();
    image.onload = image.onerror = () =>
      resolve({
        uri,
        name: file.name,
        mimeType: file.type,
        width: image.naturalWidth,
        height: image.naturalHeight,
      });
    image.src = uri;
  });
}
