import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';
import type { LocalPhoto } from '@/types/local_file';

export type PhotoSource = 'camera' | 'library';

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
