import { PHOTO_SIZES } from '@vitrine/domain/core/media';
import { ImageManipulator, SaveFormat, type ImageManipulatorContext } from 'expo-image-manipulator';
import { Platform } from 'react-native';
import type { LocalPhoto } from '@/types/local_file';
import { pixelsOf, type CropBox } from '@/utils/crop_box';

export { choosePhotos, type PhotoSource } from './photo_picker';

const QUALITY = 0.88;
/** Half of a photo can be cropped away, and the rest still fills the largest stored size. */
const EDITING_EDGE = 2 * PHOTO_SIZES.large;

const JPEG = { format: SaveFormat.JPEG, name: 'photo.jpg', mimeType: 'image/jpeg' };
const WEBP = { format: SaveFormat.WEBP, name: 'photo.webp', mimeType: 'image/webp' };

interface Redrawing {
  /** The photo is decoded at no more than this, so that a very large one never fills a phone's memory. */
  longEdge?: number;
  opaque?: boolean;
  change?(
    context: ImageManipulatorContext,
    upright: { width: number; height: number },
  ): ImageManipulatorContext;
}

/** JPEG turns what is clear to black. Phones keep it clear, as WebP; not every browser can, so they lay it on white. */
async function redraw(
  source: string,
  { longEdge = EDITING_EDGE, opaque, change }: Redrawing,
): Promise<LocalPhoto> {
  const context = ImageManipulator.manipulate(source, { maxWidth: longEdge, maxHeight: longEdge });
  let image = await context.renderAsync();
  async function render(changed: ImageManipulatorContext): Promise<void> {
    const before = image;
    image = await changed.renderAsync();
    before.release();
  }
  const onWeb = Platform.OS === 'web';
  if (change) await render(change(context, image));
  if (!opaque && onWeb)
    await render(context.extent({ backgroundColor: 'white', width: image.width, height: image.height }));
  const { format, ...file } = opaque || onWeb ? JPEG : WEBP;
  const { uri, width, height } = await image.saveAsync({ format, compress: QUALITY });
  for (const held of [image, context]) held.release();
  return { uri, width, height, ...file };
}

/** A photo that this device cannot decode, such as a HEIC in most browsers, is left for the server. */
export async function shrinkPhoto(
  photo: LocalPhoto,
  longEdge: number = PHOTO_SIZES.large,
): Promise<LocalPhoto> {
  if (Math.max(photo.width, photo.height) <= longEdge) return photo;
  return redraw(photo.uri, { longEdge, opaque: /jpeg|hei[cf]/.test(photo.mimeType) });
}

/** A quarter turn clockwise. */
export function rotatePhoto(uri: string): Promise<LocalPhoto> {
  return redraw(uri, { change: (context) => context.rotate(90) });
}

export function cropPhoto(uri: string, box: CropBox): Promise<LocalPhoto> {
  return redraw(uri, { change: (context, size) => context.crop(pixelsOf(box, size)) });
}
