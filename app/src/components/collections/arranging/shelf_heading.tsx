import { CATEGORY_LABELS } from '@vitrine/domain/core/categories';
import type { ShelfId } from '@vitrine/domain/collections/shelves';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout/layout';
import { Text } from '@/components/ui/text';
import { KIND_ICONS } from '@/const/kind_icons';
import { BORDER, colors, space } from '@/theme/theme';

export const shelfName = (id: ShelfId): string => (id === 'pinned' ? 'Pinned' : CATEGORY_LABELS[id]);

export function ShelfHeading({ id, children }: { id: ShelfId; children?: ReactNode }): ReactNode {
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

const styles = StyleSheet.create({
  heading: { paddingBottom: space.xs, borderBottomWidth: BORDER, borderColor: colors.ink },
  name: { flex: 1, minWidth: 0 },
});
