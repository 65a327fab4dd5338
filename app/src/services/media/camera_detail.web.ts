/** expo-camera asks a browser for no size and gets 640 × 480, at which a card cannot be read. */
export async function raiseCameraDetail(viewfinder: unknown, longEdge: number): Promise<void> {
  const video = (viewfinder as HTMLElement | null)?.querySelector('video');
  const track = (video?.srcObject as MediaStream | null)?.getVideoTracks()[0];
  if (!video || !track) return;
  await track.applyConstraints({ width: longEdge, height: longEdge * 0.75 });
  // A photo is taken from the frame on screen, which is still a small one at first.
  const { width = 0, height = 0 } = track.getSettings();
  if (video.videoWidth * video.videoHeight < width * height)
    await new Promise((resolve) => video.addEventListener('resize', resolve, { once: true }));
}
