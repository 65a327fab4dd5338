import type { CameraView } from 'expo-camera';
import { useRef, useState, type ComponentRef, type RefObject } from 'react';
import type { View } from 'react-native';
import { raiseCameraDetail } from '@/services/camera_detail';
import type { LocalPhoto } from '@/types/local_file';
import { messageOf } from '@/utils/request_error';

interface PhotoCamera {
  camera: RefObject<CameraView | null>;
  /** For a view around the camera. */
  frame: RefObject<ComponentRef<typeof View> | null>;
  ready: boolean;
  problem: string | undefined;
  onCameraReady(): void;
  shoot(): Promise<void>;
}

export function usePhotoCamera(onPhoto: (photo: LocalPhoto) => void): PhotoCamera {
  const camera = useRef<CameraView>(null);
  const frame = useRef<ComponentRef<typeof View>>(null);
  const [ready, setReady] = useState(false);
  const [problem, setProblem] = useState<string>();
  const showProblem = (error: unknown): void => setProblem(messageOf(error));

  async function onCameraReady(): Promise<void> {
    await raiseCameraDetail(frame.current).catch(showProblem);
    setReady(true);
  }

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

  return { camera, frame, ready, problem, onCameraReady, shoot };
}
