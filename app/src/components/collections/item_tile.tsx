import { conditionText, priceOf, type Item } from '@vitrine/domain/collections/items';
import { formatMoney } from '@vitrine/domain/core/money';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import type { TappableProps } from '@/components/ui/controls/tappable';
import { Text } from '@/components/ui/text';
import { PieceTile, type PieceTileProps } from '@/components/ui/layout/piece_tile';
import { useCurrency } from '@/hooks/use_server_info';
import { space } from '@/theme/theme';
import { createStyles } from '@/theme/use_theme';
import { ItemArt } from './item_art';
import { MarkBadge } from './mark_badge';

export function PriceBadge({ item }: { item: Item }): ReactNode {
  const currency = useCurrency();
  const cents = priceOf(item);
  if (item.quantity === 0) return <Badge label="Sold" />;
  if (cents === null) return null;
  const icon = item.listing ? (item.listing.type === 'auction' ? 'gavel' : 'cart') : undefined;
  return <Badge strong icon={icon} label={formatMoney(cents, currency)} />;
}

export interface ItemPress {
  onPress(): void;
  onLongPress?(): void;
  /** Given only while items are being selected. */
  selected?: boolean;
}

export function selectableProps(selected: boolean | undefined): Pick<TappableProps, 'role' | 'aria-checked'> {
  return selected === undefined ? {} : { role: 'checkbox', 'aria-checked': selected };
}

export function SelectionMark({ selected }: { selected: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.mark}>
      <Icon name={selected ? 'checkbox-marked' : 'checkbox-blank-outline'} />
    </View>
  );
}

interface Props extends ItemPress, Pick<PieceTileProps, 'shape' | 'note'> {
  item: Item;
}

export function ItemTile({ item, selected, ...tile }: Props): ReactNode {
  const styles = useStyles();
  return (
    <PieceTile
      testID="item-tile"
      title={item.title}
      caption={conditionText(item) ?? item.year?.toString()}
      mark={
        item.quantity > 1 && (
          <Text size="caption" weight="bold">
            ×{item.quantity}
          </Text>
        )
      }
      badges={
        <>
          <PriceBadge item={item} />
          <MarkBadge mark={item.mark} />
        </>
      }
      style={selected && styles.selected}
      {...selectableProps(selected)}
      {...tile}
    >
      <ItemArt item={item} />
      {selected !== undefined && (
        <View style={styles.corner}>
          <SelectionMark selected={selected} />
        </View>
      )}
    </PieceTile>
  );
}

const useStyles = createStyles((colors) => ({
  selected: {
    backgroundColor: colors.field,
    boxShadow: `0 0 0 2px ${colors.field}, 0 0 0 ${space.xs}px ${colors.trim}`,
  },
  corner: { position: 'absolute', right: space.xs, bottom: space.xs },
  mark: { backgroundColor: colors.background },
}));
