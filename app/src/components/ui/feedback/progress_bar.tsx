import type { ReactNode } from 'react';
import { View } from 'react-native';
import { BORDER } from '@/theme/theme';
import { createStyles } from '@/theme/use_theme';

/** `done` runs from 0 to 1. */
export function ProgressBar({ label, done }: { label: string; done: number }): ReactNode {
  const styles = useStyles();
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

const useStyles = createStyles((colors) => ({
  track: { height: 10, borderWidth: BORDER, borderColor: colors.line, backgroundColor: colors.background },
  fill: { flex: 1, backgroundColor: colors.trim },
}));
