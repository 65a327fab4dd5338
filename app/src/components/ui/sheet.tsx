import { lazy, Suspense, type ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { colors } from '@/theme/theme';
import { Layer } from './layer';

// The animation libraries behind a sheet are large, so the first screen does not wait for them.
const SheetPanel = lazy(() => import('./sheet_panel'));

export interface SheetProps {
  title: string;
  onClose(): void;
  /** Buttons that stay in view while long content scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet as tall as its content, which scrolls when it is taller than the screen. */
export function Sheet({ open, ...panel }: SheetProps & { open: boolean }): ReactNode {
  if (!open) return null;
  return (
    <Layer label={panel.title} onClose={panel.onClose}>
      <Suspense
        fallback={<Pressable accessible={false} tabIndex={-1} onPress={panel.onClose} style={styles.scrim} />}
      >
        <SheetPanel {...panel} />
      </Suspense>
    </Layer>
  );
}

const styles = StyleSheet.create({ scrim: { flex: 1, backgroundColor: colors.scrim } });
