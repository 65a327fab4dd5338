import { useRef } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';

/** Where a drag began on the page, and how far it has come. */
export interface Drag {
  x: number;
  y: number;
  dx: number;
  dy: number;
}

interface Handlers {
  /** Whether the movement so far makes it a drag. Until then it may still be a press on what is inside. */
  claims(drag: Drag): boolean;
  onStart(drag: Drag): void;
  onMove(drag: Drag): void;
  /** Without a drag, the system took the touch away. */
  onEnd(drag?: Drag): void;
}

/** The props of a view that can be dragged across, by finger or mouse. */
export function useDrag({ claims, onStart, onMove, onEnd }: Handlers): ViewProps {
  const start = useRef({ x: 0, y: 0 });
  const dragOf = ({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): Drag => ({
    ...start.current,
    dx: pageX - start.current.x,
    dy: pageY - start.current.y,
  });
  return {
    onStartShouldSetResponderCapture({ nativeEvent }) {
      start.current = { x: nativeEvent.pageX, y: nativeEvent.pageY };
      return false;
    },
    onMoveShouldSetResponderCapture: (event) =>
      event.nativeEvent.touches.length === 1 && claims(dragOf(event)),
    onResponderGrant: (event) => onStart(dragOf(event)),
    onResponderMove: (event) => onMove(dragOf(event)),
    onResponderRelease: (event) => onEnd(dragOf(event)),
    onResponderTerminationRequest: () => false,
    onResponderTerminate: () => onEnd(),
  };
}
