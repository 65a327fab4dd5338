import { MARK_LABELS, type Mark } from '@vitrine/domain/collections/items';
import type { ReactNode } from 'react';
import { Text } from '@/components/ui/text';
import { space } from '@/theme/theme';
import { createStyles } from '@/theme/use_theme';

export function MarkBadge({ mark }: { mark: Mark | undefined }): ReactNode {
  const styles = useStyles();
  if (!mark) return null;
  const wanted = mark === 'wanted';
  return (
    <Text size="caption" weight="bold" color={wanted ? 'onGold' : 'success'} style={wanted && styles.wanted}>
      {MARK_LABELS[mark]}
    </Text>
  );
}

const useStyles = createStyles((colors) => ({
  wanted: { paddingHorizontal: space.xs, paddingVertical: 1, backgroundColor: colors.gold },
}));
