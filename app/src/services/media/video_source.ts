import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';
import type { LocalVideo } from '@/types/local_video';

/** Resolves to null when the person backs out. An iPhone compresses what it hands over. */
export async function chooseVideo(): Promise<LocalVideo | 'denied' | null> {
  if (Platform.OS === 'ios' && !(await ImagePicker.requestMediaLibraryPermissionsAsync()).granted)
    return 'denied';
  const { assets } = await ImagePicker.launchImageLibraryAsync({
    mediaTypes: 'videos',
    videoExportPreset: ImagePicker.VideoExportPreset.H264_1280x720,
  });
  const asset = assets?.[0];
  if (!asset) return null;
  // The web's picker gives seconds, and a phone's milliseconds.
  const durationS = (asset.duration ?? 0) / (Platform.OS === 'web' ? 1 : 1000);
  return {
    uri: asset.uri,
    name: asset.fileName ?? 'video.mp4',
    mimeType: asset.mimeType ?? 'video/mp4',
    durationS: Number.isFinite(durationS) ? durationS : 0,
  };
}
