import { useEffect, useState } from 'react';

export type CameraAccess = 'asking' | 'granted' | 'denied';

async function askForCamera(): Promise<CameraAccess> {
  const { Camera } = await import('expo-camera');
  return (await Camera.requestCameraPermissionsAsync()).granted ? 'granted' : 'denied';
}

/** Asks on mounting, and again on each call of the returned function. */
export function useCameraAccess(): [CameraAccess, () => void] {
  const [access, setAccess] = useState<CameraAccess>('asking');
  useEffect(() => {
    if (access === 'asking') askForCamera().then(setAccess, () => setAccess('denied'));
  }, [access]);
  return [access, () => setAccess('asking')];
}
