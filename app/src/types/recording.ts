import type { CameraView } from 'expo-camera';
import type { LocalFile } from './local_file';

export interface RecordingSource {
  camera: CameraView;
  /** The view around it. On the web, the picture is taken from the video element inside. */
  frame: unknown;
}

/** Resolves once `stop` is aborted, or at `maxSeconds`. */
export type RecordVideo = (
  source: RecordingSource,
  maxSeconds: number,
  stop: AbortSignal,
) => Promise<LocalFile | undefined>;
