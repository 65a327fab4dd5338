import type { ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { DOUBLE_TAP } from '@/const/double_tap';

let pressed: { pageX: number; pageY: number; timestamp: number } | undefined;

/** A second tap on this spot, straight after, reaches nothing: neither this control nor whatever takes its place. */
export function absorbSecondTap(press: GestureResponderEvent | undefined): void {
  pressed = press?.nativeEvent;
}

// By the touches' own times, so that a tap which waited for a busy screen still counts as the second.
function isSecondTap({ nativeEvent: { pageX, pageY, timestamp } }: GestureResponderEvent): boolean {
  if (!pressed || timestamp - pressed.timestamp > DOUBLE_TAP.ms) return false;
  return Math.hypot(pageX - pressed.pageX, pageY - pressed.pageY) <= DOUBLE_TAP.reach;
}

export function DoubleTapGuard({ children }: { children: ReactNode }): ReactNode {
  return (
    <View onStartShouldSetResponderCapture={isSecondTap} style={styles.fill}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
