import type { RecordVideo } from '@/types/recording';

/** expo-camera cannot record on the web, so its preview's track goes to a MediaRecorder. */
export const recordVideo: RecordVideo = async ({ frame }, maxSeconds, stop) => {
  const preview = (frame as HTMLElement).querySelector('video')?.srcObject as MediaStream;
  const sound = (await navigator.mediaDevices.getUserMedia({ audio: true })).getTracks();
  try {
    if (stop.aborted) return undefined;
    const recorder = new MediaRecorder(new MediaStream([...preview.getVideoTracks(), ...sound]), {
      videoBitsPerSecond: 2_500_000,
    });
    const timer = setTimeout(() => recorder.stop(), maxSeconds * 1000);
    stop.addEventListener('abort', () => recorder.stop());
    recorder.start();
    const { data } = await new Promise<BlobEvent>((resolve) => (recorder.ondataavailable = resolve));
    clearTimeout(timer);
    return data.size > 0 ? { uri: URL.createObjectURL(data), name: 'video', mimeType: data.type } : undefined;
  } finally {
    for (const track of sound) track.stop();
  }
};
