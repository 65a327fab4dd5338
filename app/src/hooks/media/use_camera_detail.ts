import { useRef, type ComponentRef, type RefObject } from 'react';
import type { View } from 'react-native';
import { announceError } from '@/hooks/feedback';
import { raiseCameraDetail } from '@/services/media/camera_detail';

/** A ref for the view around a camera, and what to call once that camera runs. It never rejects. */
export function useCameraDetail(
  longEdge: number,
): [frame: RefObject<ComponentRef<typeof View> | null>, raiseDetail: () => Promise<void>] {
  const frame = useRef<ComponentRef<typeof View>>(null);
  return [frame, () => raiseCameraDetail(frame.current, longEdge).catch(announceError)];
}
