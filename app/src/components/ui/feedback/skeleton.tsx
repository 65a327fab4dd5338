import type { ReactNode } from 'react';
import { View } from 'react-native';
import { space } from '@/theme/theme';
import { createStyles } from '@/theme/use_theme';

const BLOCKS = { rows: 6, tiles: 6, page: 3 };

export type SkeletonShape = keyof typeof BLOCKS;

export function Skeleton({ shape = 'rows' }: { shape?: SkeletonShape }): ReactNode {
  const styles = useStyles();
  return (
    <View role="progressbar" aria-label="Loading" style={styles.blocks}>
      {Array.from({ length: BLOCKS[shape] }, (_, index) => (
        <View
          key={index}
          style={[styles.block, shape === 'page' && index > 0 ? styles.rows : styles[shape]]}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  blocks: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md, padding: space.lg, overflow: 'hidden' },
  block: { backgroundColor: colors.field, flexGrow: 1 },
  rows: { width: '100%', height: 52 },
  tiles: { width: 132, height: 200 },
  page: { width: '100%', height: 220 },
}));
