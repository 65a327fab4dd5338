import type { Point } from '@vitrine/domain/collections/quads';
import { useRef, type ReactNode } from 'react';
import { Platform, View, type GestureResponderEvent, type ViewProps } from 'react-native';
import { BORDER, TOUCH_TARGET } from '@/theme/theme';
import { createStyles } from '@/theme/use_theme';

const NUDGE = 4;
const NUDGES: Record<string, Point> = {
  Left: [-NUDGE, 0],
  Right: [NUDGE, 0],
  Up: [0, -NUDGE],
  Down: [0, NUDGE],
};

interface Props {
  label: string;
  /** In the page's own pixels on screen. */
  at: Point;
  onGrab(): void;
  onMove(to: Point): void;
}

/** Moves by dragging, by the arrow keys, or by a screen reader's actions. */
export function CornerHandle({ label, at: [x, y], onGrab, onMove }: Props): ReactNode {
  const styles = useStyles();
  const grip = useRef<Point>([0, 0]);
  function grab({ nativeEvent }: GestureResponderEvent): void {
    grip.current = [x - nativeEvent.pageX, y - nativeEvent.pageY];
    onGrab();
  }
  function nudge(direction: string): void {
    const by = NUDGES[direction];
    if (!by) return;
    onGrab();
    onMove([x + by[0], y + by[1]]);
  }
  const keyboard = {
    onKeyDown: ({ key }: { key: string }) => nudge(key.replace('Arrow', '')),
    style: [styles.target, { left: x, top: y, touchAction: 'none', userSelect: 'none' }],
  } as unknown as ViewProps;
  return (
    <View
      accessible
      role="button"
      tabIndex={0}
      aria-label={label}
      accessibilityActions={Object.keys(NUDGES).map((name) => ({
        name,
        label: `Move ${name.toLowerCase()}`,
      }))}
      onAccessibilityAction={({ nativeEvent }) => nudge(nativeEvent.actionName)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={grab}
      onResponderMove={({ nativeEvent }) =>
        onMove([nativeEvent.pageX + grip.current[0], nativeEvent.pageY + grip.current[1]])
      }
      style={[styles.target, { left: x, top: y }]}
      {...(Platform.OS === 'web' && keyboard)}
    >
      <View style={styles.ring} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  target: {
    position: 'absolute',
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    margin: -TOUCH_TARGET / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: {
    width: 24,
    height: 24,
    borderRadius: 12,
    borderWidth: BORDER + 1,
    borderColor: colors.onCard,
    backgroundColor: colors.scrim,
  },
}));
