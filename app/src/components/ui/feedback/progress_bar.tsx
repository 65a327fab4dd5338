import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BORDER, colors } from '@/theme/theme';

/** `done` runs from 0 to 1. */
export function ProgressBar({ label, done }: { label: string; done: number }): ReactNode {
  const percent = Math.round(Math.min(1, Math.max(0, done)) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 10, borderWidth: BORDER, borderColor: colors.ink, backgroundColor: colors.paper },
  fill: { flex: 1, backgroundColor: colors.trim },
});
