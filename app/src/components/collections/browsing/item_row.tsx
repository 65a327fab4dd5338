import { groupOf, numberOf } from '@vitrine/domain/collections/item_fields';
import { conditionText, MARK_LABELS, type Item } from '@vitrine/domain/collections/items';
import type { ReactNode } from 'react';
import { Column, Row } from '@/components/ui/layout/layout';
import { Tappable } from '@/components/ui/controls/tappable';
import { Text } from '@/components/ui/text';
import { space } from '@/theme/theme';
import { createStyles } from '@/theme/use_theme';
import { ItemPicture } from '../item_picture';
import { PriceBadge, selectableProps, SelectionMark, type ItemPress } from '../item_tile';
import { Note } from '@/components/ui/layout/piece_tile';

interface Props extends ItemPress {
  item: Item;
  /** In place of the price badge. */
  priceInput?: ReactNode;
  note?: ReactNode;
}

export function ItemRow({ item, selected, priceInput, note, ...press }: Props): ReactNode {
  const styles = useStyles();
  const facts = [
    groupOf(item.details),
    numberOf(item.details),
    item.details.variant,
    conditionText(item),
    item.year,
  ];
  return (
    <Row testID="item-row" style={styles.row}>
      <Tappable label={null} style={styles.target} {...selectableProps(selected)} {...press}>
        {selected !== undefined && <SelectionMark selected={selected} />}
        <ItemPicture item={item} edge={52} />
        <Column gap="none" grow>
          <Text size="small" weight="bold" numberOfLines={2}>
            {item.title}
          </Text>
          <Text size="caption" color="muted" numberOfLines={2}>
            {facts.filter(Boolean).join(' · ')}
          </Text>
          <Note>{note ?? (item.mark && MARK_LABELS[item.mark])}</Note>
        </Column>
        {item.quantity > 1 && (
          <Text size="small" weight="bold">
            ×{item.quantity}
          </Text>
        )}
        {!priceInput && (
          <Column>
            <PriceBadge item={item} />
          </Column>
        )}
      </Tappable>
      {priceInput}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  row: { paddingVertical: space.sm, borderBottomWidth: 1, borderColor: colors.rule },
  target: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
}));
