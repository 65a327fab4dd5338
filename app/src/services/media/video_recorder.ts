import type { RecordVideo } from '@/types/recording';

export const recordVideo: RecordVideo = async ({ camera }, maxSeconds, stop) => {
  stop.addEventListener('abort', () => camera.stopRecording());
  const video = await camera.recordAsync({ maxDuration: maxSeconds, codec: 'avc1' });
  return video && { uri: video.uri, name: 'video.mp4', mimeType: 'video/mp4' };
};
