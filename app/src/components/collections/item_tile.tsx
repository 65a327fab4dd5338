import { conditionText, type Item } from '@vitrine/domain/items';
import { formatMoney } from '@vitrine/domain/money';
import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/badge';
import { Text } from '@/components/ui/text';
import { Tile } from '@/components/ui/tile';
import { useCurrency } from '@/hooks/use_server_info';
import { ItemPicture } from './item_picture';

export function PriceBadge({ item }: { item: Item }): ReactNode {
  const currency = useCurrency();
  const cents = item.listing?.priceCents ?? item.askingPriceCents;
  if (item.quantity === 0) return <Badge label="Sold" />;
  if (cents === null) return null;
  const icon = item.listing ? (item.listing.type === 'auction' ? 'gavel' : 'cart') : undefined;
  return <Badge strong icon={icon} label={formatMoney(cents, currency)} />;
}

export function ItemTile({ item, onPress }: { item: Item; onPress(): void }): ReactNode {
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
      onPress={onPress}
    >
      <ItemPicture item={item} />
    </Tile>
  );
}
