import type { ViewQuery } from '@vitrine/domain/collections/collections';
import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/controls/icon_button';
import { Row } from '@/components/ui/layout/layout';
import { useNavigate } from '@/hooks/use_navigate';
import { BORDER, space } from '@/theme/theme';
import { createStyles } from '@/theme/use_theme';
import { useItemPage } from '../item/use_item_page';

interface Props {
  id: string;
  view: ViewQuery;
  onShow(id: string): void;
  onClose(): void;
}

export default function ItemPanel({ id, view, onShow, onClose }: Props): ReactNode {
  const styles = useStyles();
  const navigation = useNavigate();
  const { top, bottom } = useSafeAreaInsets();
  const { item, actions, body } = useItemPage(id, view, onShow);
  return (
    <View
      role="complementary"
      aria-label={item?.title ?? 'Item'}
      style={[styles.panel, { paddingTop: top, paddingBottom: bottom }]}
    >
      <Row gap="none" style={styles.header}>
        <IconButton icon="close" label="Close the item" onPress={onClose} style={styles.close} />
        <IconButton
          icon="arrow-expand"
          label="Open on its own"
          onPress={() => navigation.push('Item', { id, ...view })}
        />
        <Fragment key={id}>{actions}</Fragment>
      </Row>
      {body}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  panel: { flex: 1 },
  header: { minHeight: 54, paddingHorizontal: space.xs, borderBottomWidth: BORDER, borderColor: colors.line },
  close: { marginRight: 'auto' },
}));
