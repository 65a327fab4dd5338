import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '@/theme/theme';

interface Props extends ViewProps {
  gap?: keyof typeof space | 'none';
  /** Takes the room that its siblings leave. */
  grow?: boolean;
  /** The page's margin, all round. */
  padded?: boolean;
}

export function Column({ gap = 'md', grow, padded, style, ...rest }: Props): ReactNode {
  return (
    <View
      style={[gap !== 'none' && { gap: space[gap] }, grow && styles.grow, padded && styles.padded, style]}
      {...rest}
    />
  );
}

export function Row({
  gap = 'sm',
  wrap,
  spread,
  style,
  ...rest
}: Props & { wrap?: boolean; spread?: boolean }): ReactNode {
  return (
    <Column gap={gap} style={[styles.row, wrap && styles.wrap, spread && styles.spread, style]} {...rest} />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  grow: { flex: 1, minWidth: 0 },
  padded: { padding: space.lg },
});
