import { PHOTO_SIZES } from '@vitrine/domain/core/media';
import { ImageManipulator, SaveFormat, type ImageManipulatorContext } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';
import type { LocalPhoto } from '@/types/local_file';
import { pixelsOf, type CropBox } from '@/utils/crop_box';

export type PhotoSource = 'camera' | 'library';

const JPEG_QUALITY = 0.88;

function toLocalPhoto(asset: ImagePicker.ImagePickerAsset): LocalPhoto {
  return {
    uri: asset.uri,
    name: asset.fileName ?? 'photo.jpg',
    mimeType: asset.mimeType ?? 'image/jpeg',
    width: asset.width,
    height: asset.height,
  };
}

/** Resolves to no photos when the person backs out. The system's library picker asks for no permission. */
export async function choosePhotos(source: PhotoSource, limit: number): Promise<LocalPhoto[] | 'denied'> {
  if (
    source === 'camera' &&
    Platform.OS !== 'web' &&
    !(await ImagePicker.requestCameraPermissionsAsync()).granted
  )
    return 'denied';
  const launch = source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
  try {
    const { assets } = await launch({
      mediaTypes: 'images',
      allowsMultipleSelection: limit > 1,
      selectionLimit: limit,
      orderedSelection: true,
    });
    return (assets ?? []).map(toLocalPhoto);
  } catch (error) {
    if (/permission/i.test((error as { code?: string }).code ?? '')) return 'denied';
    throw error;
  }
}

type Redraw = (
  context: ImageManipulatorContext,
  upright: { width: number; height: number },
) => ImageManipulatorContext;

async function redraw(source: string, change: Redraw): Promise<LocalPhoto> {
  const context = ImageManipulator.manipulate(source);
  // The picker's sizes can be those of the sideways original.
  const upright = await context.renderAsync();
  const image = await change(context, upright).renderAsync();
  const { uri, width, height } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  for (const held of [image, upright, context]) held.release();
  return { uri, width, height, name: 'photo.jpg', mimeType: 'image/jpeg' };
}

/** A photo that this device cannot decode, such as a HEIC in most browsers, is left for the server. */
export async function shrinkPhoto(
  photo: LocalPhoto,
  longEdge: number = PHOTO_SIZES.large,
): Promise<LocalPhoto> {
  if (Math.max(photo.width, photo.height) <= longEdge) return photo;
  return redraw(photo.uri, (context, { width, height }) =>
    context.resize(width >= height ? { width: longEdge } : { height: longEdge }),
  );
}

/** A quarter turn clockwise. */
export function rotatePhoto(uri: string): Promise<LocalPhoto> {
  return redraw(uri, (context) => context.rotate(90));
}

export function cropPhoto(uri: string, box: CropBox): Promise<LocalPhoto> {
  return redraw(uri, (context, size) => context.crop(pixelsOf(box, size)));
}
