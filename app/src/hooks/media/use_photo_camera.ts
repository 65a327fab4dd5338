import type { CameraView } from 'expo-camera';
import { useRef, useState, type RefObject } from 'react';
import type { LocalPhoto } from '@/types/local_file';
import { messageOf } from '@/utils/request_error';

interface PhotoCamera {
  camera: RefObject<CameraView | null>;
  ready: boolean;
  problem: string | undefined;
  onCameraReady(): void;
  shoot(): Promise<void>;
}

export function usePhotoCamera(onPhoto: (photo: LocalPhoto) => void): PhotoCamera {
  const camera = useRef<CameraView>(null);
  const [ready, setReady] = useState(false);
  const [problem, setProblem] = useState<string>();
  const showProblem = (error: unknown): void => setProblem(messageOf(error));

  async function shoot(): Promise<void> {
    setReady(false);
    setProblem(undefined);
    const shot = await camera.current
      ?.takePictureAsync({ quality: 0.9, imageType: 'jpg' })
      .catch(showProblem);
    setReady(true);
    if (shot)
      onPhoto({
        uri: shot.uri,
        width: shot.width,
        height: shot.height,
        name: 'photo.jpg',
        mimeType: 'image/jpeg',
      });
  }

  return { camera, ready, problem, onCameraReady: () => setReady(true), shoot };
}
