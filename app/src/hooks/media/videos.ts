import { MAX_VIDEO_SECONDS, mediaRoutes, videoLengthProblem } from '@vitrine/domain/core/media';
import { absoluteUrl, call, type CallOptions } from '@/services/api/http';
import { chooseVideo } from '@/services/media/video_source';
import type { LocalFile } from '@/types/local_file';
import type { LocalVideo } from '@/types/local_video';
import { explainDenied } from './permissions';

export { recordVideo } from '@/services/media/video_recorder';

/** Null if the person backed out or was told why it cannot be done. Rejects a video that is too long. */
export async function askForVideo(): Promise<LocalVideo | null> {
  const video = await chooseVideo();
  if (video === 'denied') {
    await explainDenied('photos');
    return null;
  }
  const tooLong = videoLengthProblem(video?.durationS ?? 0, MAX_VIDEO_SECONDS);
  if (tooLong) throw new Error(tooLong);
  return video;
}

/** Explains a denial, and resolves to whether sound can be recorded. */
export async function askForMicrophone(): Promise<boolean> {
  const { Camera } = await import('expo-camera');
  const { granted } = await Camera.requestMicrophonePermissionsAsync();
  if (!granted) await explainDenied('microphone');
  return granted;
}

export async function uploadVideo(file: LocalFile, options: Omit<CallOptions, 'file'>): Promise<string> {
  return (await call(mediaRoutes.upload, {}, { ...options, file })).url;
}

export function videoSource(url: string): { uri: string } {
  return { uri: absoluteUrl(url) };
}
