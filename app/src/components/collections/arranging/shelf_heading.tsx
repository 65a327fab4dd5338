import { CATEGORY_LABELS } from '@vitrine/domain/core/categories';
import type { ShelfId } from '@vitrine/domain/collections/shelves';
import type { ReactNode } from 'react';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout/layout';
import { Text } from '@/components/ui/text';
import { KIND_ICONS } from '@/const/kind_icons';
import { BORDER, space } from '@/theme/theme';
import { createStyles } from '@/theme/use_theme';

export const shelfName = (id: ShelfId): string => (id === 'pinned' ? 'Pinned' : CATEGORY_LABELS[id]);

export function ShelfHeading({ id, children }: { id: ShelfId; children?: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <Row style={styles.heading}>
      <Icon name={id === 'pinned' ? 'pin' : KIND_ICONS[id]} size={20} />
      <Text role="heading" aria-level={2} weight="bold" style={styles.name}>
        {shelfName(id)}
      </Text>
      {children}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  heading: { paddingBottom: space.xs, borderBottomWidth: BORDER, borderColor: colors.line },
  name: { flex: 1, minWidth: 0 },
}));
