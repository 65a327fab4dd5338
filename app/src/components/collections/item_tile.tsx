import { groupOf, numberLabel } from '@vitrine/domain/collections/item_fields';
import { conditionText, type Item } from '@vitrine/domain/collections/items';
import { formatMoney } from '@vitrine/domain/core/money';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import type { TappableProps } from '@/components/ui/controls/tappable';
import { Text } from '@/components/ui/text';
import { Tile } from '@/components/ui/layout/tile';
import { useCurrency } from '@/hooks/use_server_info';
import { space } from '@/theme/theme';
import { createStyles } from '@/theme/use_theme';
import { ItemPicture } from './item_picture';

export function PriceBadge({ item }: { item: Item }): ReactNode {
  const currency = useCurrency();
  const cents = item.listing?.priceCents ?? item.askingPriceCents;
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

/** What tells one item without a photo from the next, as after an import. */
function placard({ details }: Item): ReactNode {
  const [number, group] = [numberLabel(details), groupOf(details)];
  if (!number && !group) return null;
  return (
    <View style={{ alignSelf: 'stretch', paddingHorizontal: space.xs }}>
      {number ? (
        <Text size="small" weight="bold" color="onCard" centered numberOfLines={1}>
          {number}
        </Text>
      ) : null}
      {group ? (
        <Text size="caption" color="onCard" centered numberOfLines={1}>
          {group}
        </Text>
      ) : null}
    </View>
  );
}

export function ItemTile({ item, selected, ...press }: ItemPress & { item: Item }): ReactNode {
  const styles = useStyles();
  return (
    <Tile
      testID="item-tile"
      category={item.category}
      title={item.title}
      caption={[conditionText(item), item.year].filter(Boolean).join(' · ')}
      mark={
        item.quantity > 1 && (
          <Text size="caption" weight="bold">
            ×{item.quantity}
          </Text>
        )
      }
      badges={<PriceBadge item={item} />}
      style={selected && styles.selected}
      {...selectableProps(selected)}
      {...press}
    >
      <ItemPicture item={item}>{placard(item)}</ItemPicture>
      {selected !== undefined && (
        <View style={styles.corner}>
          <SelectionMark selected={selected} />
        </View>
      )}
    </Tile>
  );
}

const useStyles = createStyles((colors) => ({
  selected: { boxShadow: `0 0 0 ${space.xs}px ${colors.trim}` },
  corner: { position: 'absolute', right: space.xs, bottom: space.xs },
  mark: { backgroundColor: colors.background },
}));
